import { DateTime, FixedOffsetZone } from 'luxon';

import * as redux from '.';
import { memoryStorage } from '../../test/adapters';
import { runs } from '../../test/arbitraries';
import { DAY_MS, PROFILE, pickFrom, randomFrom } from '../../test/histories';
import * as naive from '../../test/naive';
import { dataIn, openStore, shotsIn, testClock } from '../../test/openStore';
import { FILTERS, applyFilters, summarise } from '../coach';

const STEPS = 260;
// Few random players keep up a four-week streak, and the last of these does.
const SEEDS = runs([1], [1, 2, 3, 4, 13]);
const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu'];
const ZONES = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const FIELDS = ['id', 'sessionId', 'zone', 'outcome', 'timedOut', 'pressure', 'keeper'];

const dayNumber = (date) => Date.parse(date) / DAY_MS;

function onDate(date, { takenAt, utcOffset }) {
  const { year, month, day } = DateTime.fromISO(date);
  const time = DateTime.fromMillis(takenAt, { zone: FixedOffsetZone.instance(utcOffset) });
  return { takenAt: time.set({ year, month, day }).toMillis(), utcOffset };
}

/** A player who does things at random, to the real store and to a plain list of shots alike. */
async function createPlayer(seed) {
  const random = randomFrom(seed);
  const any = (items) => pickFrom(random, items);
  const storage = memoryStorage();
  // Before the end of daylight saving, and New Year.
  let time = DateTime.fromISO('2026-10-12T18:00', { zone: TIME_ZONES[0] });
  const clock = testClock(time.toISO());
  let store = await openStore(storage, { clock });
  await store.dispatch(redux.createProfile({ ...PROFILE, dailyTarget: 10 }));

  const model = {
    shots: [],
    open: null,
    sessions: 0,
    logged: 0,
    keeper: true,
    unlocked: new Set(),
    unjudgedIds: [],
  };
  const targets = new Map([['', 10]]);
  let target = 10;
  const today = () => time.toISODate();
  const now = () => ({ takenAt: time.toMillis(), utcOffset: time.offset });
  const pastDate = () => time.minus({ days: any([1, 2, 6, 20]) }).toISODate();
  const send = async (thunk) =>
    expect([true, 'done', undefined]).toContain(await store.dispatch(thunk));
  const targetOn = (date) =>
    targets.get([...targets.keys()].sort().findLast((from) => from <= date));
  function holdToTarget() {
    if (targetOn(today()) !== target) targets.set(today(), target);
  }
  function milestonesMet(setIds) {
    const tomorrow = time.plus({ days: 1 }).toISODate();
    const believable = model.shots.filter((shot) => naive.dateOf(shot) <= tomorrow);
    return naive.milestonesMet(believable, targetOn, [...model.unjudgedIds, ...setIds]);
  }
  function judge(...editedIds) {
    milestonesMet(editedIds).forEach((key) => model.unlocked.add(key));
    model.unjudgedIds = [];
  }
  function beforeRemoving() {
    if (!milestonesMet([]).includes('goal_run_10')) model.unjudgedIds = [];
  }
  const judgeAtEnd = () => shotsOf(model.open?.sessionId).length > 0 && judge();
  const change = (matches, edit) =>
    (model.shots = model.shots.map((shot) => (matches(shot) ? { ...shot, ...edit(shot) } : shot)));
  const shotsOf = (sessionId) => model.shots.filter((shot) => shot.sessionId === sessionId);
  const finishedShot = () =>
    any(model.shots.filter(({ sessionId }) => sessionId !== model.open?.sessionId));
  function add(shot) {
    model.shots.push({ ...shot, id: (model.logged += 1) });
    return model.logged;
  }
  function move(next) {
    clock.set((time = next).toISO());
    store.dispatch(redux.checkDay());
  }

  const moves = {
    async start(date = today()) {
      const pressure = date === today() && random() < 0.3;
      await send(redux.startSession({ pressure, day: dayNumber(date) }));
      judgeAtEnd();
      const when = date === today() ? null : onDate(date, now());
      model.open = {
        sessionId: String((model.sessions += 1)),
        pressure,
        keeper: model.keeper,
        ...when,
      };
    },
    startOnPastDay: () => moves.start(pastDate()),
    async shoot() {
      if (!model.open) await moves.start();
      const [favourite, chance] = [any([1, 5, 7, 9]), any([0.3, 0.7, 0.95])];
      for (let left = any([1, 3, 8, 20, 45]); left > 0; left -= 1) {
        const timedOut = model.open.pressure && random() < 0.1;
        const zone = timedOut ? null : any([favourite, any(ZONES)]);
        const outcome = timedOut ? 'miss' : random() < chance ? 'goal' : any(['saved', 'miss']);
        if (model.open.pressure) await send(redux.startCountdown());
        if (zone) await send(redux.pickZone(zone));
        await send(timedOut ? redux.runOutOfTime() : redux.tapOutcome(outcome));
        model.unjudgedIds.push(add({ ...now(), ...model.open, zone, outcome, timedOut }));
      }
      holdToTarget();
    },
    async undo() {
      await send(redux.undoLast());
      const last = shotsOf(model.open?.sessionId).at(-1);
      model.shots = model.shots.filter((shot) => shot !== last);
    },
    async end() {
      await send(redux.endSession());
      judgeAtEnd();
      model.open = null;
    },
    async goHome() {
      await send(redux.recordFindings());
      judge();
    },
    async edit() {
      const { id, sessionId } = any(model.shots);
      const edit = any([{ zone: 2 }, { zone: 1, outcome: 'goal' }, { zone: 6, outcome: 'miss' }]);
      await send(redux.editShot({ sessionId, shotId: id, ...edit }));
      change(
        (shot) => shot.id === id,
        ({ timedOut }) => ({ ...edit, timedOut: timedOut && !edit.outcome }),
      );
      holdToTarget();
      judge(id);
    },
    async addForgottenShot() {
      const { sessionId } = finishedShot() ?? {};
      if (!sessionId) return;
      const kick = { zone: any(ZONES), outcome: any(['goal', 'saved']) };
      await send(redux.addForgottenShot({ sessionId, ...kick }));
      holdToTarget();
      judge(add({ ...shotsOf(sessionId).at(-1), ...kick, timedOut: false }));
    },
    async moveSession() {
      const [{ sessionId } = {}, date] = [finishedShot(), pastDate()];
      if (!sessionId) return;
      await send(redux.moveSession({ sessionId, day: dayNumber(date) }));
      const days = dayNumber(date) - dayNumber(shotsOf(sessionId).map(naive.dateOf).sort()[0]);
      if (days === 0) return;
      beforeRemoving();
      change(
        (shot) => shot.sessionId === sessionId,
        ({ takenAt }) => ({ takenAt: takenAt + days * DAY_MS }),
      );
      judge();
    },
    async switchKeeper() {
      const { sessionId, keeper } = any(model.shots);
      await send(redux.setKeeper({ sessionId, keeper: !keeper }));
      change(
        (shot) => shot.sessionId === sessionId,
        () => ({ keeper: !keeper }),
      );
      if (sessionId === model.open?.sessionId) model.keeper = model.open.keeper = !keeper;
    },
    async deleteShot() {
      const { id, sessionId } = any(model.shots);
      await send(redux.deleteShot({ sessionId, shotId: id }));
      beforeRemoving();
      if (random() < 0.5) return (model.shots = model.shots.filter((shot) => shot.id !== id));
      await send(redux.restoreDeleted(redux.selectNotice(store.getState()).deleted));
    },
    async deleteSession() {
      const { sessionId } = any(model.shots);
      await send(redux.deleteSession(sessionId));
      beforeRemoving();
      if (model.open?.sessionId === sessionId) model.open = null;
      model.shots = model.shots.filter((shot) => shot.sessionId !== sessionId);
    },
    async retarget() {
      await send(redux.editProfile({ dailyTarget: (target = any([5, 12, 30])) }));
      holdToTarget();
    },
    restart: async () => (store = await openStore(storage, { clock })),
    wait: () => move(time.plus({ hours: any([3, 14, 24, 30, 50]) })),
    setClockBack: () => move(time.minus({ hours: any([1, 30]) })),
    fly: () => move(time.setZone(any(TIME_ZONES))),
  };
  const menu = [
    ...Object.keys(moves),
    ...Array(9).fill('shoot'),
    ...Array(8).fill('wait'),
    'restart',
  ];

  function check() {
    const state = store.getState();
    const rows = (shots) =>
      shots
        .map((shot) => [naive.dateOf(shot), ...FIELDS.map((field) => shot[field])].join())
        .sort();
    expect(rows(shotsIn(store)).join('\n')).toBe(rows(model.shots).join('\n'));
    const { finishedSessions, openSession, milestones } = dataIn(store);
    expect(finishedSessions.filter(({ shots }) => shots.length === 0)).toEqual([]);
    expect(openSession?.id).toBe(model.open?.sessionId);
    expect(new Set(milestones.map(({ key }) => key))).toEqual(model.unlocked);
    expect(redux.selectStreak(state)).toEqual(naive.streak(model.shots, today()));

    // A weak zone may also fire on the last eight weeks alone.
    const byTheRules = naive.insightIds(model.shots, today());
    const shown = redux.selectInsights(state);
    const extra = shown.filter(({ id }) => !byTheRules.includes(id));
    expect(
      extra.filter(({ type, strength }) => type !== 'weak_zone' || strength !== 'clear'),
    ).toEqual([]);
    if (dataIn(store).insights.shotsChangedOn === dayNumber(today())) {
      expect(shown.map(({ id }) => id)).toEqual(expect.arrayContaining(byTheRules));
    }

    const [period, mode, against] = Object.values(FILTERS).map(({ options }) => any(options));
    const inPeriod = period === 'all' ? model.shots : naive.inDays(model.shots, today(), period);
    const filtered = applyFilters(
      redux.selectHistory(state),
      { period, mode, against },
      dayNumber(today()),
    );
    expect(summarise(filtered)).toMatchObject(
      naive.summary(naive.against(naive.inMode(inPeriod, mode), against)),
    );
  }

  return { model, check, step: () => moves[model.shots.length === 0 ? 'shoot' : any(menu)]() };
}

test('random logging, back-dating, moving, deleting and restarts agree with a naive model', async () => {
  const unlocked = new Set();
  for (const seed of SEEDS) {
    const player = await createPlayer(seed);
    for (let step = 0; step < STEPS; step += 1) {
      await player.step();
      player.check();
    }
    player.model.unlocked.forEach((key) => unlocked.add(key));
  }
  expect([...unlocked]).toEqual(
    expect.arrayContaining(['daily_goal_7', 'goal_run_10', ...runs([], ['shots_500', 'streak_4'])]),
  );
});
