import { screen } from '@testing-library/react-native';

import { seed } from '../../../scripts/seeding';
import { NEW_PLAYER, shoot } from '../../../test/acceptance';
import { intercepted, memoryStorage, slowStorage } from '../../../test/adapters';
import { historyWith, kicks, session } from '../../../test/histories';
import { launch } from '../../../test/nativePlayer';
import { dataIn, shotsIn } from '../../../test/openStore';
import { expectWriteFailures } from '../../../test/quietConsole';
import * as today from '../HomeScreen/Today';

// What needs a hand on the clock or on storage. test/pitchChecks.js has the rest.

expectWriteFailures();

const SAVE_FAILED = /^Couldn't save shot — try again$/;
const storedShots = async (player) => shotsIn(await player.reopenedStore());
const storedZones = async (player) => (await storedShots(player)).map(({ zone }) => zone);

async function inSession(options = {}, shots = []) {
  const player = await launch(historyWith([session(shots, { open: true, ...options })]));
  await player.tap('go-resume');
  return player;
}

describe('a free session', () => {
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

  test('shots tapped faster than storage answers wait in the strip, and are kept in order', async () => {
    const player = await launch(null, { storage: slowStorage(await seed(NEW_PLAYER), 40) });
    await player.tap('go-free');
    const zones = [1, 9, 9, 4, 2, 7];
    zones.forEach((zone) => player.press(`zone-${zone}`, 'outcome-goal'));
    player.press('zone-5');
    await player.wait(10);
    await player.sees('shot-count', /^0$/);
    await player.counts('toast', 0);
    await player.counts('kick', 6);
    await player.hears('kick', 'Kick 1: Goal, top left, waiting to be stored');
    await player.wait(1000);
    await player.sees('shot-count', /^6$/);
    expect(player.find('zone-5')).toBeChecked();
    expect(await storedZones(player)).toEqual(zones);
  });

  test('starting twice in a doubled tap starts one, on one screen', async () => {
    const player = await launch(NEW_PLAYER);
    player.press('go-free', 'go-free');
    await player.wait(700);
    await player.tap('zone-1', 'outcome-goal', 'back');
    await player.counts('go-resume', 1);
    expect(await storedShots(player)).toMatchObject([{ sessionId: '1' }]);
  });

  test('the screen stays awake only while Session is showing', async () => {
    const { holders } = jest.requireMock('expo-keep-awake');
    const player = await inSession({}, kicks(1, 1));
    const awake = [holders.count];
    for (const id of ['kick', 'back', 'end']) {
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
    expect(player.storage.values.get('penalties:root')).toContain('predictable');
    renders.mockRestore();
  });
});

describe('after a failed write', () => {
  async function withFailedShot() {
    const player = await inSession({}, kicks(9, 1));
    player.storage.failing = true;
    await player.tap('zone-3', 'outcome-goal');
    await player.sees('toast', SAVE_FAILED);
    await player.sees('unsaved', /^Not logged: Goal, top right$/);
    await player.sees('shot-count', /^1$/);
    expect(player.find('zone-3')).toBeChecked();
    return player;
  }

  test.each([
    [['unsaved-retry'], [9, 3]],
    [['outcome-goal'], [9, 3]],
    [
      ['zone-3', 'outcome-miss', 'zone-5', 'outcome-saved', 'unsaved-retry'],
      [9, 3],
    ],
    [
      ['back', 'go-resume', 'unsaved-retry'],
      [9, 3],
    ],
    [['end'], [9, 3]],
    [
      ['back', 'go-pressure', 'confirm'],
      [9, 3],
    ],
    [['unsaved-discard'], [9]],
    [['undo'], [9]],
  ])('once storage works, %j leaves the zones %j', async (taps, zones) => {
    const player = await withFailedShot();
    player.storage.failing = false;
    await player.tap(...taps);
    await player.counts('unsaved', 0);
    expect(screen.queryByText(SAVE_FAILED)).toBeNull();
    expect(await storedZones(player)).toEqual(zones);
  });

  test('the failure stays until it is dealt with, and "End without it" never stores it', async () => {
    const player = await withFailedShot();
    await player.wait(20_000);
    await player.sees('toast', SAVE_FAILED);
    await player.tap('end');
    player.storage.failing = false;
    await player.tap('confirm');
    expect(await storedZones(player)).toEqual([9]);
  });

  test('of an Undo, it stays in view and holds the kick behind it', async () => {
    const player = await inSession({}, kicks(9, 1));
    player.storage.failing = true;
    player.press('undo', 'zone-3', 'outcome-goal');
    await player.wait(10_000);
    await player.sees('toast', /^Couldn't undo/);
    await player.sees('unsaved', /^Not undone\. 1 more kick is waiting\.$/);
    player.storage.failing = false;
    await player.tap('unsaved-retry');
    expect(await storedZones(player)).toEqual([3]);
  });

  test('of a drill’s kick, a doubled tap on its outcome stores one', async () => {
    const player = await inSession({ drillId: 'weak-top-right' });
    player.storage.failing = true;
    await player.tap('outcome-goal');
    player.storage.failing = false;
    player.press('outcome-goal');
    await player.wait(100);
    await player.tap('outcome-goal');
    expect(await storedZones(player)).toEqual([3]);
  });

  test('End asks while it still cannot be stored, and Home says that it is unsaved', async () => {
    const player = await withFailedShot();
    await player.tap('end', 'cancel', 'back');
    await player.sees('open-session', /1 shot is not saved/);
    await player.tap('home-end');
    player.storage.failing = false;
    await player.tap('dialog-retry');
    await player.sees('summary-count', /^2$/);
  });

  test('shots queued behind it wait in order', async () => {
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
    await player.sees('unsaved', /^Not logged: Saved, top left\. 1 more is waiting\.$/);
    await player.tap('unsaved-retry');
    expect(player.find('zone-3')).toBeChecked();
    expect(await storedZones(player)).toEqual([1, 2]);
  });

  test.each([
    [['unsaved-retry'], { zone: null, outcome: 'miss', timedOut: true }],
    [['outcome-miss'], { zone: 7, outcome: 'miss', timedOut: false }],
    [['outcome-goal', 'outcome-miss'], { zone: 7, outcome: 'goal', timedOut: false }],
  ])('a drill’s timeout is one shot after %j', async (taps, shot) => {
    const player = await inSession({ drillId: 'composure-one-breath', pressure: true });
    player.storage.failing = true;
    await player.tap('ready');
    await player.wait(5000);
    await player.sees('toast', SAVE_FAILED);
    await player.tap(...taps);
    player.storage.failing = false;
    await player.tap('unsaved-retry');
    expect(await storedShots(player)).toMatchObject([shot]);
  });
});

describe('a pressure session', () => {
  test('times the response from Ready', async () => {
    const player = await inSession({ pressure: true });
    player.press('zone-7', 'ready');
    await player.wait(2300);
    await player.sees('countdown', /^3$/);
    await player.tap('outcome-goal');
    await player.wait(9000);
    expect(await storedShots(player)).toMatchObject([
      { zone: 7, timedOut: false, responseMs: 2300 },
    ]);
  });

  test.each([4999, 5001])(
    'a tap at %i ms, before the timer has fired, saves one shot',
    async (elapsed) => {
      const player = await inSession({ pressure: true });
      player.press('zone-7', 'ready');
      const late = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + elapsed);
      player.press('outcome-goal');
      late.mockRestore();
      await player.wait(9000);
      expect(await storedShots(player)).toMatchObject([{ zone: 7, outcome: 'goal' }]);
    },
  );

  test.each([
    ['leaving', (player) => player.tap('back')],
    ['editing a kick', (player) => player.tap('kick')],
    ['the keeper’s dialog', (player) => player.tap('keeper-off')],
    ['backgrounding', (player) => player.setAppState('background')],
    ['End', (player) => player.tap('end')],
    ['Undo', (player) => player.tap('undo')],
  ])('%s cancels the countdown and saves nothing', async (_name, interrupt) => {
    const player = await inSession({ pressure: true }, kicks(7, 2));
    await player.tap('zone-1', 'ready');
    await interrupt(player);
    await player.wait(9000);
    expect(await storedShots(player)).toHaveLength(2);
  });
});

describe('a drill', () => {
  test('one tap logs the hinted zone, a doubled one is ignored, and any zone can be picked', async () => {
    const player = await inSession({ drillId: 'weak-top-right' });
    player.press('outcome-goal');
    await player.wait(340);
    player.press('outcome-goal');
    await player.wait(20);
    await player.sees('shot-count', /^1 \/ 18$/);
    player.press('outcome-saved', 'zone-1', 'outcome-miss');
    await player.wait(20);
    expect(await storedZones(player)).toEqual([3, 5, 1]);
  });

  test('on the shortest screen, an earlier kick can still be changed', async () => {
    const open = historyWith([session(kicks(7, 2), { open: true })]);
    const player = await launch(open, { width: 320, height: 400 });
    await player.tap('go-resume', 'shot-count');
    await player.counts('shot-row', 2);
  });

  test('a switch of keeper starts its twin, with all that the first was set up with', async () => {
    const setUp = { drillId: 'weak-top-right', subjectId: 'weak_zone-3', surface: 'turf' };
    const player = await inSession({ ...setUp, note: 'Wet' }, kicks(3, 1));
    await player.tap('keeper-off', 'keeper-new-session');
    expect(dataIn(await player.reopenedStore()).openSession).toMatchObject({
      ...setUp,
      keeper: false,
      note: null,
      shots: [],
    });
  });

  test('one that no longer exists runs as a plain session', async () => {
    const player = await inSession({ drillId: 'retired' });
    await player.sees('page-title', /^Drill session$/);
    await player.tap('zone-2', 'outcome-goal', 'end');
    await player.sees('summary-count', /^1$/);
  });
});

test('on a small screen, a drill whose last kick timed out still asks about it', async () => {
  const timeout = { zone: null, outcome: 'miss', timedOut: true };
  const drill = { open: true, pressure: true, drillId: 'composure-one-breath' };
  const history = historyWith([session([...kicks(7, 9), timeout], drill)]);
  const player = await launch(history, { width: 360, height: 640 });
  await player.tap('go-resume');
  await player.sees('drill-complete', /Drill complete.*Did you kick in time\?$/);
  await player.tap('outcome-goal');
  await player.counts('timed-out', 0);
  await player.sees('shot-goals', /^10$/);
});
