import { NEW_PLAYER } from '../test/acceptance';
import { historyWith, kicks, session } from '../test/histories';
import { expect, test } from './player';

const OPEN_SESSION = historyWith([session(kicks(7, 3), { open: true })]);

/** Two touches on one spot, whatever lies there by the second. */
async function doubleTap({ page, find, wait }, id) {
  await find(id).tap({ trial: true });
  const { x, y, width, height } = await find(id).boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await wait(700);
}

test('a doubled tap acts once, even when the screen changes beneath it', async ({ launch }) => {
  const player = await launch(NEW_PLAYER);
  await player.tap('go-drill');
  await doubleTap(player, 'drill-start');
  await player.sees('shot-count', '0 / 12');
  for (const count of [1, 2]) {
    await doubleTap(player, 'outcome-goal');
    await player.sees('shot-count', `${count} / 12`);
  }
  await doubleTap(player, 'undo');
  await player.sees('shot-count', '1 / 12');
  await player.tap('end');
  await doubleTap(player, 'done');
  await player.tap('go-history', 'session-row');
  await doubleTap(player, 'back');
  await player.counts('session-row', 1);
});

test('a failed write keeps the input, and its retry saves one shot', async ({ launch }) => {
  const player = await launch(OPEN_SESSION);
  await player.tap('go-resume', 'zone-3');
  await player.page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.heal = () => (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await player.tap('outcome-goal');
  await player.sees('toast', "Couldn't save shot — try again");
  await player.sees('toast-cause', /Storage is full/);
  await expect(player.find('zone-3')).toBeChecked();
  await player.page.evaluate(() => window.heal());
  await player.tap('outcome-goal');
  await player.restart();
  await player.sees('today', /^4of/);
});

test('a second tab is refused and told to reload, and loses nothing', async ({ launch }) => {
  const [first, second] = [await launch(OPEN_SESSION), await launch()];
  await second.tap('go-resume');
  await first.tap('go-resume', 'zone-1', 'outcome-goal');
  await first.sees('shot-count', '4');
  await second.page.waitForFunction(
    (root) => localStorage['penalties:root'] === root,
    await first.page.evaluate(() => localStorage['penalties:root']),
  );
  await second.tap('zone-2', 'outcome-miss');
  await second.sees('toast-cause', /another window/);
  await second.restart();
  await second.tap('go-resume');
  await second.sees('last-shot', 'Last: zone 1, Goal');
});

const CONTROLS = [
  'back',
  'end',
  'undo',
  'zone-1',
  'zone-5',
  'zone-9',
  'outcome-goal',
  'outcome-miss',
];
const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

for (const [width, height] of [
  [320, 568],
  [360, 720],
  [390, 844],
  [820, 1180],
]) {
  test(`at ${width}×${height} a pressure drill fits, stays still and is never covered`, async ({
    launch,
  }) => {
    const drill = { open: true, pressure: true, drillId: 'composure-one-breath' };
    const player = await launch(historyWith([session(kicks(7, 8), drill)]));
    await player.page.setViewportSize({ width, height });
    await player.tap('go-resume');
    const boxesOf = (ids) => Promise.all(ids.map((id) => player.find(id).boundingBox()));
    const start = await boxesOf(CONTROLS);

    async function expectLayout(others) {
      expect(await boxesOf(CONTROLS)).toEqual(start);
      const boxes = [...start, ...(await boxesOf(others))];
      const toast = await player.page
        .getByRole('alert')
        .filter({ has: player.page.getByTestId('toast') })
        .locator('..')
        .boundingBox();
      for (const box of boxes) {
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(48);
        expect(box.y + box.height).toBeLessThanOrEqual(height);
        expect(box.x + box.width).toBeLessThanOrEqual(width);
        expect(overlap(box, toast)).toBe(false);
      }
    }
    await player.tap('ready');
    await player.sees('last-shot', 'Timed out');
    await expectLayout(['ready', 'fix-result']);
    await player.tap('ready', 'outcome-goal');
    await player.sees('shot-count', '10 / 10');
    await expectLayout(['keep-going', 'drill-finish']);
    const column = await player.find('page-body').boundingBox();
    expect([column.width, column.x]).toEqual([
      Math.min(width, 560),
      Math.max(0, (width - 560) / 2),
    ]);
  });
}
