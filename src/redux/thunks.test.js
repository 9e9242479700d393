import * as redux from '.';
import { seed } from '../../scripts/seeding';
import { contentOf, failingStorage, intercepted } from '../../test/adapters';
import { DAY_MS, NOW, PROFILE, evenKicks, historyWith, kicks, session } from '../../test/histories';
import { dataIn, openStore, shotsIn, storeShot, testClock } from '../../test/openStore';
import { expectWriteFailures } from '../../test/quietConsole';
import { TODAY } from '../../test/shots';
import { LESSONS } from '../content';

expectWriteFailures();

const GOAL = { zone: 3, outcome: 'goal' };
const kick = ({ zone, outcome } = GOAL) => [redux.pickZone(zone), redux.tapOutcome(outcome)];
const daysFromNow = (days) => new Date(Date.parse(NOW) + days * DAY_MS).toISOString();

async function open(sessions = [], profile) {
  const storage = failingStorage(await seed(historyWith(sessions, profile)));
  const events = [];
  const clock = testClock();
  const store = await openStore(storage, { clock, track: (...event) => events.push(event) });
  const send = async (...thunks) => {
    for (const thunk of thunks) await store.dispatch(thunk);
  };
  const milestone = (key) =>
    redux.selectMilestones(store.getState()).find((one) => one.key === key);
  const notice = () => redux.selectNotice(store.getState());
  const days = () => redux.selectHistory(store.getState()).map(({ day }) => TODAY - day);
  return { storage, store, clock, events, send, milestone, notice, days };
}

describe('an unsaved shot', () => {
  async function withFailedShot() {
    const player = await open([session(kicks(9, 1, 0), { open: true })]);
    player.storage.failing = true;
    await player.send(...kick());
    return player;
  }

  test('counts and unlocks nothing, and its retry saves one', async () => {
    const { storage, store, send, milestone } = await open([session([], { open: true })]);
    const before = contentOf(storage);
    storage.failing = true;
    await send(...kick());
    expect([shotsIn(store), milestone('first_shot').unlockedOn]).toEqual([[], null]);
    expect(contentOf(storage)).toEqual(before);
    storage.failing = false;
    await send(redux.retryUnsaved(), redux.retryUnsaved());
    expect(shotsIn(await openStore(storage))).toMatchObject([GOAL]);
    await send(redux.endSession());
    expect(dataIn(store).milestones).toMatchObject([{ key: 'first_shot', sessionId: '1' }]);
  });

  test.each([
    ['End', redux.endSession],
    ['a new session', redux.startSession],
  ])('is stored before %s, or else the player is asked', async (_name, ending) => {
    const { storage, store } = await withFailedShot();
    expect(await store.dispatch(ending({}))).toBe('unsaved');
    storage.failing = false;
    expect(await store.dispatch(ending({}))).toBe('done');
    expect(shotsIn(store)).toMatchObject([{ zone: 9 }, { ...GOAL, sessionId: '1' }]);
  });

  test('is kept if End fails too, even when the player chose to go on without it', async () => {
    const { store } = await withFailedShot();
    expect(await store.dispatch(redux.endSession({}, { discardsUnsaved: true }))).toBe('failed');
    expect(redux.selectPad(store.getState()).failedStep).toMatchObject(GOAL);
  });

  test('that hangs is kept through End, and kicks after End are not taken', async () => {
    let release;
    const hang = new Promise((resolve) => (release = resolve));
    const { storage } = await open([session([], { open: true })]);
    const store = await openStore(
      intercepted(
        storage,
        async ({ method }, perform) => (method === 'setItem' && (await hang), perform()),
      ),
    );
    const pending = [...kick(), redux.endSession(), ...kick(), ...kick()].map(store.dispatch);
    expect(redux.selectPad(store.getState())).toMatchObject({ kickCount: 1, takesOutcome: false });
    release();
    await Promise.all(pending);
    expect(dataIn(store)).toMatchObject({
      openSession: null,
      finishedSessions: [{ shots: [GOAL] }],
    });
  });
});

describe('milestones', () => {
  const brokenRun = [session(kicks(7, 5)), session(kicks(8, 2, 0)), session(kicks(9, 5))];

  test('an edit in a run unlocks it across sessions, and is announced at the edit', async () => {
    const { send, milestone, notice } = await open([
      session([...kicks(7, 245, 0), ...kicks(7, 5, 4)]),
      session(kicks(9, 5)),
      session(kicks(9, 1, 0), { open: true }),
    ]);
    expect(milestone('goal_run_10')).toMatchObject({ unlockedOn: null, reached: 5 });
    await send(redux.editShot({ sessionId: '1', shotId: 250, outcome: 'goal' }));
    expect(milestone('goal_run_10').unlockedOn).toBe(TODAY);
    expect(notice().unlocked).toEqual(['goal_run_10']);
  });

  test('the pad unlocks nothing, so a slip that is undone earns nothing', async () => {
    const runAfter = async (...steps) => {
      const { send, milestone } = await open([session(kicks(7, 9), { open: true })]);
      await send(...kick(), redux.editProfile({ pressureSeconds: 10 }), ...steps);
      return milestone('goal_run_10').unlockedOn;
    };
    expect(await runAfter()).toBeNull();
    expect(await runAfter(redux.undoLast(), redux.endSession())).toBeNull();
    expect(
      await runAfter(redux.deleteShot({ sessionId: '1', shotId: 10 }), redux.endSession()),
    ).toBeNull();
    expect(await runAfter(redux.endSession())).toBe(TODAY);
    expect(await runAfter(redux.recordFindings())).toBe(TODAY);
    expect(
      await runAfter(
        ...kick({ zone: 1, outcome: 'miss' }),
        redux.deleteShot({ sessionId: '1', shotId: 11 }),
        redux.endSession(),
      ),
    ).toBe(TODAY);
  });

  test('deleting a miss between kicks that are not judged yet earns no run', async () => {
    const { send, milestone } = await open([session([], { open: true })]);
    await send(...[...kicks(7, 6, 5), ...kicks(9, 5)].flatMap(kick));
    await send(redux.deleteShot({ sessionId: '1', shotId: 6 }), redux.endSession());
    expect(milestone('goal_run_10').unlockedOn).toBeNull();
  });

  test('deleting a goal and undoing that earns no run', async () => {
    const { send, milestone, notice } = await open(brokenRun);
    await send(redux.deleteSession('2'), redux.deleteShot({ sessionId: '1', shotId: 2 }));
    await send(redux.restoreDeleted(notice().deleted), redux.recordFindings());
    expect(milestone('goal_run_10').unlockedOn).toBeNull();
  });

  test('kicks logged afterwards unlock on their own day', async () => {
    const { send, milestone } = await open();
    await send(redux.startSession({ day: TODAY - 4 }), ...kick(), redux.endSession());
    expect(milestone('first_shot').unlockedOn).toBe(TODAY - 4);
  });

  test('a run made by a deletion unlocks nothing until a goal adds to it', async () => {
    const unlockAfter = async (...shots) => {
      const { send, milestone } = await open(brokenRun);
      await send(
        redux.deleteSession('2'),
        redux.editProfile({ foot: 'left' }),
        redux.startSession({}),
      );
      await send(...shots.flatMap(kick), redux.endSession());
      return milestone('goal_run_10');
    };
    expect(await unlockAfter()).toMatchObject({ unlockedOn: null, reached: 9 });
    expect((await unlockAfter({ zone: 1, outcome: 'miss' }, GOAL)).unlockedOn).toBeNull();
    expect((await unlockAfter(GOAL)).unlockedOn).toBe(TODAY);
  });

  test('those of a session that gets no summary are announced as the next one starts', async () => {
    const { send, notice } = await open([session([], { open: true })]);
    await send(...kick(), redux.startSession({}));
    expect(notice().unlocked).toEqual(['first_shot']);
  });

  test('reading every lesson unlocks one, and reading a lesson twice counts once', async () => {
    const { send, milestone, notice } = await open();
    await send(...[LESSONS[1], ...LESSONS.slice(1)].map(({ id }) => redux.markLessonRead(id)));
    expect(milestone('all_lessons')).toMatchObject({
      unlockedOn: null,
      reached: LESSONS.length - 1,
    });
    await send(redux.markLessonRead(LESSONS[0].id));
    expect(notice().unlocked).toEqual(['all_lessons']);
  });

  test('the 1000th shot unlocks one', async () => {
    const { send, milestone } = await open([session(evenKicks(999, 500), { open: true })]);
    expect(milestone('shots_1000').unlockedOn).toBeNull();
    await send(...kick(), redux.endSession());
    expect(milestone('shots_1000').unlockedOn).toBe(TODAY);
  });
});

describe('the daily target', () => {
  async function trainOn({ clock, send }, day, shots) {
    clock.set(daysFromNow(day));
    await send(redux.startSession({}), ...Array(shots).fill(storeShot(GOAL)));
  }

  test('holds each day to the one that was in force on it', async () => {
    const days = [6, 5, 4, 3, 2, 1, 0].map((daysAgo) =>
      session(evenKicks(daysAgo > 3 ? 10 : 6, 3), { daysAgo }),
    );
    const { send, milestone } = await open(days, { dailyTarget: 10 });
    await send(redux.editProfile({ dailyTarget: 200 }), redux.editProfile({ dailyTarget: 5 }));
    expect(milestone('daily_goal_7').reached).toBe(4);
  });

  test.each([365, -20_000])(
    'changed with the clock %i days out, still counts, as do later changes',
    async (out) => {
      const player = await open([session(evenKicks(10, 5), { daysAgo: 2 })]);
      player.clock.set(daysFromNow(out));
      await player.send(redux.editProfile({ dailyTarget: 10 }));
      await trainOn(player, 0, 10);
      player.clock.set(daysFromNow(1));
      await player.send(redux.editProfile({ dailyTarget: 5 }));
      await trainOn(player, 1, 5);
      await trainOn(player, 366, 5);
      expect(player.milestone('daily_goal_7').reached).toBe(3);
    },
  );

  test('changed every day for years keeps the root small and the days on target', async () => {
    const player = await open([session([], { open: true })]);
    for (let day = 0; day < 700; day += 1) {
      player.clock.set(daysFromNow(day));
      await player.send(redux.editProfile({ dailyTarget: day % 2 ? 5 : 6 }));
      // Five shots meet the target on days 1, 3 and 51, and fall short on the others.
      if ([1, 2, 3, 50, 51, 60].includes(day)) await trainOn(player, day, 5);
    }
    expect(player.milestone('daily_goal_7').reached).toBe(3);
    expect(player.storage.values.get('penalties:root').length).toBeLessThan(12_000);
  });
});

describe('logging afterwards', () => {
  test('a session on a past day keeps its shots on that day, through midnight and a restart', async () => {
    const { storage, clock, send, days } = await open([session(kicks(7, 1))]);
    await send(redux.startSession({ day: TODAY - 3 }), ...kick());
    clock.set(daysFromNow(1));
    await send(...kick(), redux.endSession());
    expect(days()).toEqual([3, 0]);
    expect(redux.selectHistory((await openStore(storage)).getState())[0].shots).toHaveLength(2);
  });

  test('a session that crossed midnight is on both days, and moves with both', async () => {
    const { send, days } = await open([session(kicks(7, 1), { daysAgo: 2, open: true })]);
    await send(...kick(), redux.endSession());
    expect(days()).toEqual([2, 0]);
    await send(redux.moveSession({ sessionId: '1', day: TODAY - 2 }));
    expect(days()).toEqual([2, 0]);
    await send(redux.moveSession({ sessionId: '1', day: TODAY - 9 }));
    await send(redux.addForgottenShot({ sessionId: '1', ...GOAL }));
    expect(days()).toEqual([9, 7]);
  });

  test('an open session takes its kicks where it is moved to, and in real time once moved back', async () => {
    const { clock, send, days } = await open([session(kicks(7, 1), { open: true })]);
    await send(redux.moveSession({ sessionId: '1', day: TODAY - 1 }), ...kick());
    expect(days()).toEqual([1]);
    await send(redux.moveSession({ sessionId: '1', day: TODAY }));
    clock.set(daysFromNow(2));
    await send(...kick());
    expect(days()).toEqual([0, -2]);
  });

  test('a deleted session comes back whole, and open if it was and no other is', async () => {
    const { store, send, notice } = await open([
      session(kicks(1, 2), { note: 'Wet' }),
      session(kicks(7, 1), { open: true }),
    ]);
    const { finishedSessions, openSession } = dataIn(store);
    for (const id of ['1', '2']) {
      await send(redux.deleteSession(id));
      await send(redux.restoreDeleted(notice().deleted));
      expect(dataIn(store)).toMatchObject({ finishedSessions, openSession });
    }
    await send(redux.deleteSession('2'), redux.startSession({}));
    await send(redux.restoreDeleted(notice().deleted));
    expect(dataIn(store)).toMatchObject({
      finishedSessions: [{}, { id: '2' }],
      openSession: { id: '3' },
    });
  });

  test('a deleted shot comes back in its place, and brings back a session that went with it', async () => {
    const { store, send, notice } = await open([session(kicks(1, 1)), session(evenKicks(3, 2))]);
    const before = dataIn(store).finishedSessions;
    for (const shot of [
      { sessionId: '1', shotId: 1 },
      { sessionId: '2', shotId: 3 },
    ]) {
      await send(redux.deleteShot(shot));
      expect(shotsIn(store)).toHaveLength(3);
      await send(redux.restoreDeleted(notice().deleted));
      expect(dataIn(store).finishedSessions).toEqual(before);
    }
  });
});

test('a new session takes the last choice of keeper, which a change in History is not', async () => {
  const { store, send } = await open([session(kicks(7, 1))]);
  const keeperOfNext = async () => (
    await send(redux.startSession({})),
    dataIn(store).openSession.keeper
  );
  await send(redux.setKeeper({ sessionId: '1', keeper: false }));
  expect(await keeperOfNext()).toBe(true);
  await send(redux.setKeeper({ sessionId: '2', keeper: false }), redux.endSession());
  expect(await keeperOfNext()).toBe(false);
  await send(redux.startSession({ drillId: 'friend-pick-and-stick' }));
  expect(dataIn(store).openSession.keeper).toBe(true);
  expect(await keeperOfNext()).toBe(false);
});

test('Home under a wrong clock forgets no insight', async () => {
  const { store, clock, send } = await open([
    session(evenKicks(30, 27), { daysAgo: 8 }),
    session(evenKicks(30, 9)),
  ]);
  const idsOn = async (day) => {
    clock.set(daysFromNow(day));
    await send(redux.checkDay(), redux.recordFindings());
    return redux.selectInsights(store.getState()).map(({ id }) => id);
  };
  expect([await idsOn(10), await idsOn(0)]).toEqual([[], ['declining_form']]);
});

describe('a second tab', () => {
  async function openTwo() {
    const first = await open([session(kicks(9, 1)), session(kicks(7, 1), { open: true })]);
    const second = await openStore(first.storage);
    const inSecond = async (...thunks) => {
      for (const thunk of thunks) await second.dispatch(thunk);
    };
    const stored = async () => dataIn(await openStore(first.storage));
    return { ...first, second, inSecond, stored };
  }
  const MISS = { zone: 1, outcome: 'miss' };

  test('reads again and carries on, so that neither tab loses a kick', async () => {
    const { send, inSecond, store, stored } = await openTwo();
    await inSecond(...kick(MISS));
    await send(...kick(), redux.undoLast(), ...kick());
    expect(dataIn(store).openSession.shots).toMatchObject([{ zone: 7 }, MISS, GOAL]);
    expect(await stored()).toEqual(dataIn(store));
  });

  test('that has ended the session does not take the other’s kick with it', async () => {
    const { send, inSecond, stored } = await openTwo();
    await inSecond(redux.startSession({}), ...kick(MISS));
    await send(...kick());
    expect(await stored()).toMatchObject({
      openSession: { id: '2', shots: [{ zone: 7 }, GOAL] },
      finishedSessions: [{ id: '1' }, { id: '3', shots: [MISS] }],
    });
  });

  test('that has deleted a session leaves the other’s edit of it undone, and shown so', async () => {
    const { store, inSecond, notice } = await openTwo();
    await inSecond(redux.deleteSession('1'));
    expect(await store.dispatch(redux.editShot({ sessionId: '1', shotId: 1, zone: 2 }))).toBe(
      false,
    );
    expect([dataIn(store).finishedSessions, notice().tone]).toEqual([[], 'failure']);
  });

  test('can reset, and nothing comes back', async () => {
    const { storage, store, send, inSecond } = await openTwo();
    await send(...kick());
    await inSecond(redux.resetEverything());
    await send(...kick());
    expect([dataIn(store).profile, contentOf(storage)]).toEqual([null, {}]);
  });
});

test('an insight keeps its date and stays hidden while it holds, and a review with no news writes nothing', async () => {
  const { storage, store, clock, send } = await open([session(kicks(7, 25), { open: true })]);
  const [{ id, createdAt }] = redux.selectInsights(store.getState());
  clock.set(daysFromNow(1));
  await send(redux.setInsightHidden({ id, hidden: true }), ...kick(), redux.endSession());
  expect(redux.selectInsights(store.getState())).toMatchObject([
    { id, createdAt, dismissed: true },
  ]);
  const write = jest.spyOn(storage, 'setItem');
  await send(redux.recordFindings());
  expect(write).not.toHaveBeenCalled();
});

describe('analytics', () => {
  const play = () => [redux.startSession({}), ...kick(), redux.endSession()];

  test('is silent until the player opts in, and again after Reset', async () => {
    const { send, events } = await open();
    await send(...play(), redux.editProfile({ analyticsOptIn: true }), redux.resetEverything());
    await send(redux.createProfile(PROFILE), ...play());
    expect(events).toEqual([]);
  });

  test('sends counts only, and nothing for a discarded session or a failed write', async () => {
    const { storage, send, events } = await open();
    await send(redux.editProfile({ analyticsOptIn: true }), redux.startSession({}), ...play());
    await send(...play().slice(0, -1));
    storage.failing = true;
    await send(redux.endSession());
    expect(events).toEqual([
      ['session_finished', { shots: 1, goals: 1 }],
      ['milestone_unlocked', { unlocked: 1 }],
    ]);
  });
});
