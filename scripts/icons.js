import { chromium } from '@playwright/test';

import { launchOptions } from './browser';

// Draws the files in assets/: a goal in nine zones, with the ball in its top right corner.

const BLUE = '#2D569F';

function drawing({ scale, background = 'none', mint = '#33CC9E', radius = 0 }) {
  return `<svg viewBox="0 0 100 100" xmlns="http://www.w3.org/2000/svg" style="display:block">
    <rect width="100" height="100" rx="${radius}" fill="${background}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="M39 27V69M61 27V69M17 41H83M17 55H83" stroke="#fff" stroke-opacity=".4" stroke-width="1.4"/>
      <path d="M61 27H83V41H61Z" fill="${mint}"/>
      <circle cx="71.3" cy="34.6" r="4.6" fill="#fff"/>
      <path d="M15.5 70V25.5H84.5V70" fill="none" stroke="#fff" stroke-width="5" stroke-linejoin="round"/>
      <rect x="8" y="69" width="84" height="8" rx="4" fill="${mint}"/>
    </g>
  </svg>`;
}

const ICONS = {
  icon: [1024, { scale: 0.88, background: BLUE }],
  // Android masks these to a circle about three fifths as wide.
  'adaptive-icon': [1024, { scale: 0.58 }],
  'monochrome-icon': [1024, { scale: 0.58, mint: '#fff7' }],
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
