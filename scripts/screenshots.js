import { chromium } from '@playwright/test';

import { NOW, kicks, randomHistory, session } from '../test/histories';
import { PHONE, launchOptions, preload, serveExport } from './browser';
import { seed } from './seeding';

// Makes the README's strip from the web export, with a made-up history. Run build:web first.

const history = randomHistory({ shots: 240, seed: 5, now: '2027-01-05T19:00:00Z' });
history.sessions.push(
  session([...kicks(7, 5, 4, 'saved'), ...kicks(4, 3), ...kicks(3, 3, 1)], { open: true }),
);

const SCENES = [
  { taps: [] },
  { taps: ['go-resume', 'zone-9', 'outcome-goal', 'zone-6'] },
  { taps: ['go-stats'] },
  { taps: ['go-stats'], scrollTo: 'Direction and height' },
  { taps: ['go-insights'] },
  { taps: ['go-insights', 'do-drill'] },
];

async function photograph(browser, url, { taps, scrollTo }) {
  const page = await browser.newPage({ ...PHONE, timezoneId: 'UTC' });
  await page.clock.setSystemTime(new Date(NOW));
  await preload(page, await seed(history));
  await page.goto(url);
  for (const id of taps) await page.getByTestId(id).filter({ visible: true }).first().tap();
  if (scrollTo) {
    const heading = page.getByRole('heading', { name: scrollTo });
    await heading.evaluate((element) => element.parentElement.scrollIntoView());
  }
  await page.waitForTimeout(1500);
  const picture = await page.screenshot();
  await page.close();
  return `<img src="data:image/png;base64,${picture.toString('base64')}" style="border-radius:16px">`;
}

async function main() {
  const [browser, server] = await Promise.all([chromium.launch(launchOptions()), serveExport()]);
  const pictures = [];
  for (const scene of SCENES) pictures.push(await photograph(browser, server.url, scene));
  const page = await browser.newPage();
  const frame = 'display:flex;gap:16px;padding:16px;width:max-content;background:#8a93a3';
  await page.setContent(`<div id="strip" style="${frame}">${pictures.join('')}</div>`);
  await page.locator('#strip').screenshot({ path: 'docs/screenshots.png' });
  await browser.close();
  server.close();
}

main();
