import { chromium } from '@playwright/test';

import { launchOptions } from './browser';

// Draws the files in assets/: the ball before a goal in nine zones, the top right one lit.

const BLUE = '#2D569F';

function drawing({ scale, background = 'none', mint = '#33CC9E', patches = BLUE, radius = 0 }) {
  return `<svg viewBox="0 0 100 100" xmlns="http://www.w3.org/2000/svg" style="display:block">
    <rect width="100" height="100" rx="${radius}" fill="${background}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="M38 20V62M62 20V62M14 34H86M14 48H86" stroke="#fff" stroke-opacity=".4" stroke-width="1.4"/>
      <path d="M62 20H86V34H62Z" fill="${mint}"/>
      <path d="M13 64V19H87V64" fill="none" stroke="#fff" stroke-width="5" stroke-linejoin="round" stroke-linecap="round"/>
      <mask id="ball">
        <circle r="18" fill="#fff"/>
        <path d="M0-7L6.7-2.2L4.1 5.7H-4.1L-6.7-2.2Z"/>
        ${[0, 72, 144, 216, 288].map((turn) => `<path transform="rotate(${turn})" d="M0-6V-13L-6-18H6L0-13" stroke="#000" stroke-width="1.2"/>`).join('')}
        <circle r="17.3" fill="none" stroke="#fff" stroke-width="1.4"/>
      </mask>
      <g transform="translate(50 67)">
        <circle r="20" fill="${patches}"/>
        <circle r="18" fill="#fff" mask="url(#ball)"/>
      </g>
    </g>
  </svg>`;
}

const ICONS = {
  icon: [1024, { scale: 0.84, background: BLUE }],
  // Android masks these to a circle about three fifths as wide.
  'adaptive-icon': [1024, { scale: 0.56 }],
  'monochrome-icon': [1024, { scale: 0.56, mint: '#fff7', patches: 'none' }],
  'splash-icon': [1024, { scale: 0.64 }],
  favicon: [96, { scale: 1, background: BLUE, radius: 18 }],
};

async function main() {
  const browser = await chromium.launch(launchOptions());
  for (const [name, [size, look]] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${drawing(look)}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

main();
