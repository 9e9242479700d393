import firstRelease from '../src/storage/samples/version-1.stored.json';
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
  const makeRoom = await player.fillStorage();
  await player.tap('outcome-goal');
  await player.sees('toast', "Couldn't save shot — try again");
  await player.sees('toast-cause', /Storage is full/);
  await expect(player.find('zone-3')).toBeChecked();
  await makeRoom();
  await player.tap('outcome-goal');
  await player.restart();
  await player.sees('today', /^4of/);
});

test('two tabs take turns, and every kick from either is kept', async ({ launch }) => {
  const [first, second] = [await launch(OPEN_SESSION), await launch()];
  await second.tap('go-resume');
  await first.tap('go-resume', 'zone-1', 'outcome-goal');
  await first.sees('shot-count', '4');
  await second.page.waitForFunction(
    (root) => localStorage['penalties:root'] === root,
    await first.page.evaluate(() => localStorage['penalties:root']),
  );
  await second.tap('zone-2', 'outcome-miss');
  await second.sees('shot-count', '5');
  await second.restart();
  await second.sees('today', /^5of/);
});

test('the first release’s log opens, with its open session', async ({ launch }) => {
  const player = await launch(null, { values: firstRelease });
  await player.tap('go-resume');
  await player.sees('shot-count', '2 / 10');
  await player.tap('end');
  await player.restart();
  await player.tap('go-stats');
  await player.sees('stats-count', '257');
});
