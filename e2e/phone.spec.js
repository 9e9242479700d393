import { historyWith, kicks, randomHistory, session } from '../test/histories';
import { expect, test } from './player';

const AT_THREE = historyWith([session(kicks(7, 3), { daysAgo: 1 - 5 / 24 })]);

for (const [locale, written] of [
  ['en-US', /Tue, January 5Free session3:00 PM/],
  ['en-GB', /Tue 5 JanuaryFree session15:00/],
  ['de-DE', /Tue 5 JanuaryFree session15:00/],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('dates are English words in the region’s order and clock', async ({ launch }) => {
      const player = await launch(AT_THREE);
      await player.tap('go-history');
      await expect(player.find('page-body')).toContainText(written);
    });
  });
}

test('the screen lock is held again after the page was hidden', async ({ context, launch }) => {
  await context.addInitScript(() => {
    const locks = new Set();
    const request = async () => {
      const lock = { release: () => locks.delete(lock) };
      locks.add(lock);
      return lock;
    };
    Object.defineProperty(navigator, 'wakeLock', { value: { request } });
    window.countLocks = () => locks.size;
    window.setVisibility = (value) => {
      if (value === 'hidden') locks.clear();
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
  });
  const { page, tap } = await launch(AT_THREE);
  const expectLocks = (count) =>
    expect.poll(() => page.evaluate(() => window.countLocks())).toBe(count);
  await tap('go-free');
  await expectLocks(1);
  await page.evaluate(() => window.setVisibility('hidden'));
  await page.evaluate(() => window.setVisibility('visible'));
  await expectLocks(1);
  await tap('back');
  await expectLocks(0);
});

test('visits to Stats leave no DOM nodes behind', async ({ context, launch }) => {
  const { page, tap, counts } = await launch(randomHistory({ shots: 200 }));
  const devTools = await context.newCDPSession(page);
  async function visitStats(visits) {
    for (let visit = 0; visit < visits; visit += 1) {
      await tap('go-stats');
      await expect(page.locator('canvas').first()).toBeAttached();
      await page.waitForTimeout(400);
      await tap('back');
      await counts('stats-accuracy', 0);
      await page.waitForTimeout(400);
    }
  }
  async function countNodes() {
    await devTools.send('HeapProfiler.collectGarbage');
    return (await devTools.send('Memory.getDOMCounters')).nodes;
  }
  await visitStats(1);
  const afterOneVisit = await countNodes();
  await visitStats(8);
  // Stats is about 430 nodes. Freeing the latest visits can take more than one collection.
  await expect.poll(countNodes).toBeLessThan(afterOneVisit + 200);
});
