import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };

/** Playwright's launch options for the Chromium in CHROMIUM, or else the one on PATH. */
export function launchOptions() {
  return {
    executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium']).toString().trim(),
    args: ['--disable-quic', '--enable-unsafe-swiftshader'],
  };
}

/** Serves the web export on a free loopback port. Returns { url, close }. */
export async function serveExport() {
  const server = createServer(sirv('dist')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${server.address().port}/`, close };
}

/** Puts stored values into a page's storage before the app first starts. A reload keeps changes. */
export function preload(page, values) {
  return page.addInitScript((entries) => {
    if (location.protocol === 'about:' || sessionStorage.getItem('preloaded')) return;
    sessionStorage.setItem('preloaded', 'yes');
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, Object.entries(values));
}
