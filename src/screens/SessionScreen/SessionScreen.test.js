import { screen } from '@testing-library/react-native';

import { seed } from '../../../scripts/replay';
import { NEW_PLAYER, shoot } from '../../../test/acceptance';
import { intercepted, memoryStorage, slowStorage } from '../../../test/adapters';
import { historyWith, kicks, session } from '../../../test/histories';
import { launch } from '../../../test/nativePlayer';
import { openStore, recordsShown } from '../../../test/openStore';
import { expectWriteFailures } from '../../../test/quietConsole';
import * as today from '../HomeScreen/Today';

expectWriteFailures();

const SAVE_FAILED = /^Couldn't save shot — try again$/;
const storedShots = async (player) =>
  recordsShown(await openStore(memoryStorage(Object.fromEntries(player.storage.values)))).shots;

async function inSession(options = {}, shots = []) {
  const player = await launch(historyWith([session(shots, { open: true, ...options })]));
  await player.tap('go-resume');
  return player;
}

describe('a free session', () => {
  test('an outcome with no zone saves nothing and says to pick one', async () => {
    const player = await inSession();
    await player.findsEnabled('undo', false);
    await player.tap('outcome-goal');
    await player.sees('advice', /Pick a zone first/);
    expect(await storedShots(player)).toEqual([]);
  });

  test('a doubled tap saves one shot, and undoes one', async () => {
    const player = await inSession({}, kicks(1, 2));
    player.press('zone-3', 'outcome-goal', 'outcome-goal');
    await player.wait(100);
    await player.sees('shot-count', /^3$/);
    player.press('undo');
    await player.wait(150);
    await player.tap('undo');
    await player.sees('shot-count', /^2$/);
    await player.tap('undo', 'undo');
    await player.findsEnabled('undo', false);
  });

  test('shots tapped faster than storage answers are all kept, in order', async () => {
    const player = await launch(null, { storage: slowStorage(await seed(NEW_PLAYER), 40) });
    await player.tap('go-free');
    const zones = [1, 9, 9, 4, 2, 7];
    zones.forEach((zone) => player.press(`zone-${zone}`, 'outcome-goal'));
    player.press('zone-5');
    await player.wait(10);
    await player.sees('shot-count', /^0$/);
    await player.counts('toast', 0);
    await player.wait(1000);
    await player.sees('shot-count', /^6$/);
    expect(player.find('zone-5')).toBeChecked();
    expect((await storedShots(player)).map(({ zone }) => zone)).toEqual(zones);
  });

  test('a failed write keeps the input, and tapping again saves one shot', async () => {
    const player = await inSession();
    player.storage.failing = true;
    await player.tap('zone-3', 'outcome-goal', 'outcome-goal');
    await player.sees('toast', SAVE_FAILED);
    await player.sees('shot-count', /^0$/);
    expect(player.find('zone-3')).toBeChecked();
    player.storage.failing = false;
    await player.tap('outcome-goal');
    await player.counts('unsaved', 0);
    expect(await storedShots(player)).toMatchObject([{ zone: 3, outcome: 'goal' }]);
  });

  test('a shot that fails behind a later one stays on screen to be retried', async () => {
    let writes = 0;
    const values = await seed(historyWith([session([], { open: true })]));
    const storage = intercepted(memoryStorage(values), ({ method }, perform) => {
      if (method === 'setItem' && writes++ === 0) throw new Error('The write failed');
      return perform();
    });
    const player = await launch(null, { storage });
    await player.tap('go-resume');
    player.press('zone-1', 'outcome-saved', 'zone-2', 'outcome-goal', 'zone-3');
    await player.wait(100);
    await player.sees('unsaved', /Not saved: zone 1, Saved/);
    await player.tap('retry');
    expect(player.find('zone-3')).toBeChecked();
    expect((await storedShots(player)).map(({ zone }) => zone)).toEqual([2, 1]);
  });

  test('it resumes after a restart, and with no shots is discarded at End', async () => {
    const player = await inSession({}, kicks(4, 1));
    await player.restart();
    await player.tap('go-resume', 'undo', 'end');
    await player.counts('go-resume', 0);
    await player.tap('go-history');
    await player.counts('session-row', 0);
  });

  test('the screen stays awake only while Session is showing', async () => {
    const { holders } = jest.requireMock('expo-keep-awake');
    const player = await inSession({ pressure: true }, [
      { zone: 1, outcome: 'miss', timedOut: true },
    ]);
    const awake = [holders.count];
    for (const id of ['fix-result', 'back', 'end']) {
      await player.tap(id);
      awake.push(holders.count);
    }
    expect(awake).toEqual([1, 0, 1, 0]);
  });

  test('a shot renders nothing on Home beneath, and reviews no insights', async () => {
    const renders = jest.spyOn(today, 'Today');
    const player = await inSession({}, kicks(7, 19));
    renders.mockClear();
    await shoot(player, kicks(7, 2));
    expect(renders).not.toHaveBeenCalled();
    expect(player.storage.values.get('penalties:root')).not.toContain('predictable');
    await player.tap('back');
    expect(renders).toHaveBeenCalled();
    await player.sees('home-insight-predictable-left', /21 of your last 21/);
    renders.mockRestore();
  });
});

describe('starting a session', () => {
  test('over one with shots offers Resume, a new one, or Cancel', async () => {
    const player = await launch(historyWith([session(kicks(7, 2), { open: true })]));
    await player.tap('go-pressure', 'cancel', 'go-pressure', 'dialog-resume');
    await player.sees('shot-count', /^2$/);
    await player.tap('back', 'go-pressure', 'confirm');
    await player.sees('shot-count', /^0$/);
    await player.tap('back', 'go-free', 'back', 'go-history');
    await player.counts('session-row', 2);
    await player.sees('session-row', /Free session.*0 shots.*Open/s);
  });

  test('twice in a doubled tap starts one, on one screen', async () => {
    const player = await launch(NEW_PLAYER);
    player.press('go-free', 'go-free');
    await player.wait(700);
    await player.tap('zone-1', 'outcome-goal', 'back');
    await player.counts('go-resume', 1);
    expect(await storedShots(player)).toMatchObject([{ sessionId: '1' }]);
  });
});

describe('a pressure session', () => {
  test('outcomes wait for Ready, and the response is timed from it', async () => {
    const player = await inSession({ pressure: true });
    await player.tap('zone-7');
    await player.findsEnabled('outcome-goal', false);
    player.press('ready');
    await player.wait(2300);
    await player.sees('countdown', /^3$/);
    await player.tap('outcome-goal');
    await player.wait(9000);
    expect(await storedShots(player)).toMatchObject([
      { zone: 7, pressure: true, timedOut: false, responseMs: 2300 },
    ]);
  });

  test.each([
    [4999, 'goal'],
    [5001, 'miss'],
  ])('a tap at %i ms, before the timer has fired, saves one %s', async (elapsed, outcome) => {
    const player = await inSession({ pressure: true });
    player.press('zone-7', 'ready');
    const late = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + elapsed);
    player.press('outcome-goal');
    late.mockRestore();
    await player.wait(9000);
    expect(await storedShots(player)).toMatchObject([{ zone: 7, outcome }]);
  });

  test.each([
    ['leaving', (player) => player.tap('back'), 2],
    ['backgrounding', (player) => player.setAppState('background'), 2],
    ['End', (player) => player.tap('end'), 2],
    ['Undo', (player) => player.tap('undo'), 1],
  ])('%s cancels the countdown and saves nothing', async (_name, interrupt, left) => {
    const player = await inSession({ pressure: true }, kicks(7, 2));
    await player.tap('zone-1', 'ready');
    await interrupt(player);
    await player.wait(9000);
    expect(await storedShots(player)).toHaveLength(left);
  });

  test('a timeout can be fixed: its zone alone keeps it timed out, its outcome does not', async () => {
    const player = await inSession({ pressure: true });
    await player.tap('ready');
    await player.wait(20_000);
    await player.tap('fix-result', 'zone-4', 'confirm');
    await player.sees('last-shot', /^Timed out$/);
    await player.tap('fix-result', 'outcome-goal', 'confirm');
    await player.sees('last-shot', /zone 4, Goal/);
    expect(await storedShots(player)).toMatchObject([{ zone: 4, timedOut: false, pressure: true }]);
  });

  test.each(['retry', 'outcome-miss'])(
    'a timeout that fails to save is saved once by %s',
    async (id) => {
      const player = await inSession({ pressure: true });
      player.storage.failing = true;
      await player.tap('ready');
      await player.wait(5000);
      await player.sees('toast', SAVE_FAILED);
      player.storage.failing = false;
      await player.tap(id);
      await player.findsEnabled('outcome-miss', false);
      expect(await storedShots(player)).toMatchObject([
        { zone: null, outcome: 'miss', timedOut: true },
      ]);
    },
  );
});

describe('a drill', () => {
  const DRILL = { drillId: 'weak-top-right' };

  test('one tap logs the hinted zone, a doubled one is ignored, and any zone can be picked', async () => {
    const player = await inSession(DRILL);
    await player.sees('outcome-goal', /zone 3/);
    player.press('outcome-goal');
    await player.wait(590);
    player.press('outcome-goal');
    await player.wait(20);
    await player.sees('shot-count', /^1 \/ 18$/);
    player.press('outcome-saved', 'zone-1', 'outcome-miss');
    await player.wait(20);
    expect((await storedShots(player)).map(({ zone }) => zone)).toEqual([3, 5, 1]);
    await player.tap('undo');
    await player.sees('drill-hint', /^Zone 7 · low left$/);
  });

  test('it is complete at its count, and ends only when told to', async () => {
    const player = await inSession(DRILL, kicks(3, 17));
    await player.tap('outcome-goal');
    await player.sees('drill-complete', /Drill complete/);
    await player.tap('keep-going', 'outcome-goal');
    await player.sees('shot-count', /^19 \/ 18$/);
  });

  test('under pressure, a timeout never takes the hinted zone', async () => {
    const player = await inSession({ drillId: 'composure-one-breath', pressure: true });
    await player.tap('ready', 'outcome-goal', 'ready');
    await player.wait(5000);
    expect((await storedShots(player)).map(({ zone }) => zone)).toEqual([7, null]);
  });

  test('one that no longer exists runs as a plain session', async () => {
    const player = await inSession({ drillId: 'retired' });
    expect(screen.getByRole('heading', { name: 'Drill session' })).toBeOnTheScreen();
    await player.tap('zone-2', 'outcome-goal', 'end');
    await player.sees('summary-count', /^1$/);
  });
});
