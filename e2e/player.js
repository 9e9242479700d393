import { test as base, expect } from '@playwright/test';

import { preload, serveExport } from '../scripts/browser';
import { seed } from '../scripts/seeding';
import { NOW } from '../test/histories';

// Drives the web export. test/nativePlayer.js does the same for the native components.

function createPlayer(page) {
  const chartsLoaded = new Promise((resolve) => {
    page.on('requestfinished', (request) => request.url().includes('/plots-') && resolve());
  });
  /** `path` is a test id, or several from the outside in. */
  const findAll = (path) =>
    [path]
      .flat()
      .reduce((outer, id) => outer.getByTestId(id), page)
      .filter({ visible: true });
  const find = (path) => findAll(path).first();

  return {
    page,
    find,
    wait: (ms) => page.waitForTimeout(ms),
    async tap(...paths) {
      for (const path of paths) await find(path).tap();
    },
    tapNth: (path, index) => findAll(path).nth(index).tap(),
    type: (id, text) => find(id).fill(text),
    sees: (path, text) => expect(find(path)).toHaveText(text),
    hears: (path, label) => expect(find(path)).toHaveAccessibleName(label),
    counts: (path, count) => expect(findAll(path)).toHaveCount(count),
    findsEnabled: (path, enabled) => expect(find(path)).toBeEnabled({ enabled }),
    findsRingAt: (percent) => expect(find('ring')).toHaveAttribute('aria-valuenow', `${percent}`),
    findsNothingStored: async () => expect(await page.evaluate(() => localStorage.length)).toBe(0),
    restart: () => page.reload(),

    /** Makes every write fail, until the function that it returns is called. */
    async fillStorage() {
      await page.evaluate(() => {
        const { setItem } = Storage.prototype;
        window.makeRoom = () => (Storage.prototype.setItem = setItem);
        Storage.prototype.setItem = () => {
          throw new DOMException('No room', 'QuotaExceededError');
        };
      });
      return () => page.evaluate(() => window.makeRoom());
    },

    /** Cuts the network once the app has loaded. The function that it returns checks for requests. */
    async goOffline() {
      await chartsLoaded;
      await page.context().setOffline(true);
      const requests = [];
      page.on('request', (request) => requests.push(request.url()));
      return () => expect(requests).toEqual([]);
    },
  };
}

/** Gives each test `launch(history)`, and fails it on any error or any request to another origin. */
export const test = base.extend({
  exportUrl: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await serveExport();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  async launch({ context, exportUrl }, provide) {
    const problems = [];
    context.on('weberror', (error) => problems.push(error.error().message));
    context.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    context.on(
      'request',
      (request) => request.url().startsWith(exportUrl) || problems.push(request.url()),
    );
    await context.clock.setSystemTime(new Date(NOW));
    await provide(async (history, { values } = {}) => {
      const page = await context.newPage();
      if (history || values) await preload(page, values ?? (await seed(history)));
      const player = createPlayer(page);
      await page.goto(exportUrl);
      return player;
    });
    expect(problems).toEqual([]);
  },
});

export { expect };
