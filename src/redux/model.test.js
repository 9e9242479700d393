import { DateTime } from 'luxon';

import * as redux from '.';
import { memoryStorage } from '../../test/adapters';
import { PROFILE, pickFrom, randomFrom } from '../../test/histories';
import * as naive from '../../test/naive';
import { openStore, recordsShown, testClock } from '../../test/openStore';
import { MODES, PERIODS, summarise, tallyOfPeriod } from '../coach';

const STEPS = 260;
const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu'];

/** A player who does things at random, to the real store and to a plain list of shots alike. */
async function createPlayer(seed) {
  const random = randomFrom(seed);
  const any = (items) => pickFrom(random, items);
  const storage = memoryStorage();
  // Before the end of daylight saving, and New Year.
  let time = DateTime.fromISO('2026-10-12T18:00', { zone: ZONES[0] });
  const clock = testClock(time.toISO());
  let store = await openStore(storage, { clock });
  await store.dispatch(redux.createProfile({ ...PROFILE, dailyTarget: 10 }));

  const model = {
    shots: [],
    open: null,
    sessions: 0,
    logged: 0,
    unlocked: new Set(),
    insights: [],
  };
  const targets = [{ from: '', target: 10 }];
  let changedOn = null;
  const today = () => time.toISODate();
  const send = async (thunk) => expect(await store.dispatch(thunk)).toBe(true);
  const targetOn = (date) => targets.findLast(({ from }) => from <= date).target;
  const unlock = () =>
    naive.milestonesMet(model.shots, today(), targetOn).forEach((key) => model.unlocked.add(key));

  function review() {
    const allowed = [
      ...model.insights,
      ...(changedOn ? naive.insightIds(model.shots, changedOn) : []),
    ];
    model.insights = naive.insightIds(model.shots, today()).filter((id) => allowed.includes(id));
    changedOn = null;
  }
  function corrected(shots) {
    [model.shots, changedOn] = [shots, today()];
    unlock();
    review();
  }
  function endSession() {
    if (model.shots.at(-1)?.sessionId === model.open?.id && model.open) changedOn = today();
    model.open = null;
    review();
  }
  function move(next) {
    time = next;
    clock.set(time.toISO());
    store.dispatch(redux.checkDay());
  }

  const moves = {
    async start() {
      const pressure = random() < 0.3;
      await send(redux.startSession({ pressure }));
      if (model.open) endSession();
      model.open = { id: String((model.sessions += 1)), pressure };
    },
    async shoot() {
      if (!model.open) await moves.start();
      const [favourite, chance] = [any([1, 5, 7, 9]), any([0.3, 0.7, 0.95])];
      for (let left = any([1, 3, 8, 20, 45]); left > 0; left -= 1) {
        const { id: sessionId, pressure } = model.open;
        const timedOut = pressure && random() < 0.1;
        const zone = timedOut
          ? null
          : random() < 0.5
            ? favourite
            : any([1, 2, 3, 4, 5, 6, 7, 8, 9]);
        const outcome = timedOut ? 'miss' : random() < chance ? 'goal' : any(['saved', 'miss']);
        await send(redux.logShot({ zone, outcome, timedOut }));
        const when = { takenAt: time.toMillis(), utcOffset: time.offset };
        model.shots.push({
          id: String((model.logged += 1)),
          sessionId,
          zone,
          outcome,
          timedOut,
          pressure,
          ...when,
        });
      }
      changedOn = today();
      unlock();
    },
    async undo() {
      await send(redux.undoShot());
      if (!model.open || model.shots.at(-1)?.sessionId !== model.open.id) return;
      [model.shots, changedOn] = [model.shots.slice(0, -1), today()];
    },
    async end() {
      await send(redux.endSession());
      endSession();
    },
    async edit() {
      const { id } = any(model.shots);
      const edit = any([{ zone: 2 }, { outcome: 'goal' }, { zone: 6, outcome: 'miss' }]);
      await send(redux.editShot({ id, ...edit }));
      const edited = (shot) => ({ ...shot, ...edit, timedOut: shot.timedOut && !edit.outcome });
      corrected(model.shots.map((shot) => (shot.id === id ? edited(shot) : shot)));
    },
    async deleteShot() {
      const { id } = any(model.shots);
      await send(redux.deleteShot(id));
      corrected(model.shots.filter((shot) => shot.id !== id));
    },
    async deleteSession() {
      const { sessionId } = any(model.shots);
      await send(redux.deleteSession(sessionId));
      if (model.open?.id === sessionId) model.open = null;
      corrected(model.shots.filter((shot) => shot.sessionId !== sessionId));
    },
    async retarget() {
      const target = any([5, 12, 30]);
      await send(redux.editProfile({ dailyTarget: target }));
      if (target !== targets.at(-1).target)
        targets.push({ from: [today(), targets.at(-1).from].sort()[1], target });
      unlock();
      review();
    },
    async showHome() {
      await send(redux.reviewInsights());
      review();
    },
    restart: async () => (store = await openStore(storage, { clock })),
    wait: () => move(time.plus({ hours: any([3, 14, 24, 30, 50]) })),
    setClockBack: () => move(time.minus({ hours: any([1, 30]) })),
    fly: () => move(time.setZone(any(ZONES))),
  };
  const menu = [...Object.keys(moves), ...Array(7).fill('shoot'), ...Array(6).fill('wait')];

  return {
    model,
    step: () => moves[model.shots.length === 0 ? 'shoot' : any(menu)](),
    check() {
      const state = store.getState();
      const { shots, sessions, openSession, milestones } = recordsShown(store);
      const row = (shot) =>
        Object.keys(model.shots[0])
          .map((field) => shot[field])
          .join();
      expect(shots.map(row).join('\n')).toBe(model.shots.map(row).join('\n'));
      const finished = new Set(
        model.shots.map(({ sessionId }) => sessionId).filter((id) => id !== model.open?.id),
      );
      expect([sessions.map(({ id }) => id), openSession?.id]).toEqual([
        [...finished],
        model.open?.id,
      ]);
      expect(new Set(milestones.map(({ key }) => key))).toEqual(model.unlocked);
      expect(
        redux
          .selectInsights(state)
          .map(({ id }) => id)
          .sort(),
      ).toEqual(model.insights);
      expect(redux.selectStreak(state)).toEqual(naive.streak(model.shots, today()));

      const [period, mode] = [any(PERIODS), any(MODES)];
      const inPeriod = period === 'all' ? model.shots : naive.inDays(model.shots, today(), period);
      const tally = tallyOfPeriod(redux.selectHistory(state), redux.selectToday(state), period);
      expect(summarise(tally, mode)).toEqual(naive.summary(naive.inMode(inPeriod, mode)));
      const sessionId = any(model.shots)?.sessionId ?? '1';
      const inSession = model.shots.filter((shot) => shot.sessionId === sessionId);
      expect(redux.selectSessionSummary(state, sessionId)).toMatchObject(naive.summary(inSession));
    },
  };
}

test('random training, corrections, restarts and clock changes agree with a naive model', async () => {
  const unlocked = new Set();
  for (const seed of [1, 2, 3, 4]) {
    const player = await createPlayer(seed);
    for (let step = 0; step < STEPS; step += 1) {
      await player.step();
      player.check();
    }
    player.model.unlocked.forEach((key) => unlocked.add(key));
  }
  expect([...unlocked]).toEqual(
    expect.arrayContaining(['shots_500', 'streak_4', 'daily_goal_7', 'goal_run_10']),
  );
});
