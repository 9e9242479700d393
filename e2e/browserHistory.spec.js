import { historyWith, kicks, session } from '../test/histories';
import { expect, test } from './player';

const ONE_SESSION = historyWith([session(kicks(7, 3))]);

/** The app answers a move through the history a moment after the browser has made it. */
async function travel(player, steps) {
  await player.page.evaluate((delta) => history.go(delta), steps);
  await player.wait(400);
}

test('Back and Forward go through the screens, and Back leaves only from Home', async ({
  launch,
}) => {
  const player = await launch(ONE_SESSION);
  await player.tap('go-stats', 'stats-insights');
  await travel(player, -1);
  await player.sees('page-title', 'Stats');
  await travel(player, 1);
  await player.sees('page-title', 'Insights');
  await travel(player, -2);
  await player.counts('today', 1);
  await player.tap('go-history', 'back');
  await player.wait(400);
  await player.page.goBack();
  expect(player.page.url()).toBe('about:blank');
});

test('Back closes a dialog first, and asks before it drops an edit', async ({ launch }) => {
  const player = await launch(ONE_SESSION);
  await player.tap('go-history', 'session-row', 'session-delete');
  await travel(player, -1);
  await player.counts('confirm', 0);
  await player.tap('shot-row', 'zone-2');
  await travel(player, -1);
  await player.tap('shot-discard');
  await player.counts('shot-row', 3);
  await travel(player, -1);
  await player.counts('session-row', 1);
});

test('Forward does not reopen an ended session or a deleted one', async ({ launch }) => {
  const player = await launch(ONE_SESSION);
  await player.tap('go-history', 'session-row', 'session-delete', 'confirm');
  await player.sees('page-title', 'History');
  await travel(player, 1);
  await player.sees('page-title', 'History');
  await player.tap('back', 'go-free', 'end');
  await player.counts('today', 1);
  await travel(player, 1);
  await player.counts('today', 1);
});

test('after a reload deep in the app, Back still follows the screens', async ({ launch }) => {
  const player = await launch(ONE_SESSION);
  await player.tap('go-history', 'session-row');
  await player.restart();
  await player.wait(400);
  await player.tap('go-stats');
  await travel(player, -1);
  await player.counts('today', 1);
});
