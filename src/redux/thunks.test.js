import * as redux from '.';
import { seed } from '../../scripts/replay';
import { contentOf, failingStorage } from '../../test/adapters';
import { DAY_MS, NOW, evenKicks, historyWith, kicks, session } from '../../test/histories';
import { openStore, recordsShown, testClock } from '../../test/openStore';
import { expectWriteFailures } from '../../test/quietConsole';
import { LESSONS } from '../content';
import { selectLastDrillUse as lastUse } from './sessionsSlice';

expectWriteFailures();

const GOAL = { zone: 3, outcome: 'goal' };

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
  return { storage, store, clock, events, send, milestone };
}

test('a failed shot counts and unlocks nothing, and its retry saves one', async () => {
  const { storage, store, send, milestone } = await open([session([], { open: true })]);
  const before = contentOf(storage);
  storage.failing = true;
  await send(redux.logShot(GOAL));
  expect([recordsShown(store).shots, milestone('first_shot').unlock]).toEqual([[], null]);
  expect(contentOf(storage)).toEqual(before);
  storage.failing = false;
  await send(redux.logShot(GOAL));
  expect(recordsShown(await openStore(storage))).toMatchObject({
    shots: [GOAL],
    milestones: [{ key: 'first_shot' }],
  });
});

test('an edit can unlock a milestone, over a page edge and across sessions', async () => {
  const run = [session([...kicks(7, 245, 0), ...kicks(7, 5, 4)]), session(kicks(9, 5))];
  const { send, milestone } = await open(run);
  expect(milestone('goal_run_10')).toMatchObject({ unlock: null, reached: 5 });
  await send(redux.editShot({ id: '250', outcome: 'goal' }));
  expect(milestone('goal_run_10').unlock).not.toBeNull();
});

test('each day is held to the target that was in force on it', async () => {
  const days = [6, 5, 4, 3, 2, 1, 0].map((daysAgo) =>
    session(evenKicks(daysAgo > 3 ? 10 : 6, 3), { daysAgo }),
  );
  const { send, milestone } = await open(days, { dailyTarget: 10 });
  await send(redux.editProfile({ dailyTarget: 200 }), redux.editProfile({ dailyTarget: 5 }));
  expect(milestone('daily_goal_7').reached).toBe(4);
});

test('reading every lesson unlocks its milestone, and reading one twice counts once', async () => {
  const { send, milestone } = await open();
  await send(...[LESSONS[1], ...LESSONS.slice(1)].map(({ id }) => redux.markLessonRead(id)));
  expect(milestone('all_lessons')).toMatchObject({ unlock: null, reached: LESSONS.length - 1 });
  await send(redux.markLessonRead(LESSONS[0].id));
  expect(milestone('all_lessons').unlock).not.toBeNull();
});

test('the 1000th shot unlocks its milestone', async () => {
  const { send, milestone } = await open([session(evenKicks(999, 500), { open: true })]);
  expect(milestone('shots_1000').unlock).toBeNull();
  await send(redux.logShot(GOAL));
  expect(milestone('shots_1000').unlock).not.toBeNull();
});

test('a finished drill moves the recommendation on, wherever in the history it lies', async () => {
  const later = Array.from({ length: 260 }, (_, index) => session(kicks(7 + (index % 3), 1)));
  const { store } = await open([
    session(evenKicks(3, 3), { drillId: 'accuracy-along-the-ground' }),
    ...later,
  ]);
  expect(redux.selectRecommendation(store.getState()).drill.id).toBe('zones-compass');
});

test('a review with no news writes nothing', async () => {
  const { storage, store } = await open([session(kicks(7, 25))]);
  storage.failing = true;
  expect(await store.dispatch(redux.reviewInsights())).toBe(true);
});

describe('analytics', () => {
  const play = () => [
    redux.startSession({ pressure: false }),
    redux.logShot(GOAL),
    redux.endSession(),
  ];

  test('is silent until the player opts in, and again after Reset', async () => {
    const { store, send, events } = await open();
    const { profile } = recordsShown(store);
    await send(...play(), redux.editProfile({ analyticsOptIn: true }), redux.resetEverything());
    await send(
      redux.createProfile({
        foot: profile.foot,
        level: profile.level,
        goal: profile.goal,
        dailyTarget: 9,
      }),
      ...play(),
    );
    expect(events).toEqual([]);
  });

  test('sends counts only, and nothing for a discarded session or a failed write', async () => {
    const { storage, send, events } = await open();
    await send(
      redux.editProfile({ analyticsOptIn: true }),
      redux.startSession({ pressure: true }),
      ...play(),
    );
    await send(...play().slice(0, 2));
    storage.failing = true;
    await send(redux.endSession());
    expect(events).toEqual([
      ['milestone_unlocked', { unlocked: 1 }],
      ['session_finished', { shots: 1, goals: 1 }],
    ]);
  });
});

test('the last use of each drill is found on whichever page it lies', async () => {
  const drillAt = { 3: 'early', 200: 'twice', 240: 'early', 420: 'twice', 600: 'late' };
  const { store, send } = await open(
    Array.from({ length: 760 }, (_, index) => session([GOAL], { drillId: drillAt[index + 1] })),
  );
  const uses = () => ['early', 'twice', 'late'].map((id) => lastUse(store.getState()).get(id));
  expect(uses()).toEqual([240, 420, 600]);
  await send(redux.deleteSession('420'), redux.deleteSession('600'));
  expect(uses()).toEqual([240, 200, undefined]);
});

test('a target changed every day for years keeps the root small and the days on target', async () => {
  const { storage, store, clock, send, milestone } = await open([session([], { open: true })]);
  for (let day = 0; day < 700; day += 1) {
    clock.set(new Date(Date.parse(NOW) + day * DAY_MS).toISOString());
    await send(redux.editProfile({ dailyTarget: day % 2 ? 5 : 6 }));
    // Five shots meet the target on days 1, 3 and 51, and fall short on the others.
    if ([1, 2, 3, 50, 51, 60].includes(day)) await send(...Array(5).fill(redux.logShot(GOAL)));
  }
  expect(milestone('daily_goal_7').reached).toBe(3);
  expect(redux.selectProfile(store.getState()).pastTargets).toHaveLength(100);
  expect(storage.values.get('penalties:root').length).toBeLessThan(20_000);
});
