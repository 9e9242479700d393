import { t } from 'i18next';

import * as clock from '../../src/clock';
import * as coach from '../../src/coach';
import '../../src/i18n';
import english from '../../src/i18n/english';
import * as redux from '../../src/redux';
import { contentOf, memoryStorage } from '../../test/adapters';
import { openStore, recordsShown, testClock } from '../../test/openStore';
import { seed } from '../replay';

// What a player does with each history, and everything that the screens would then read.

function statsOf(history, today, profile) {
  return coach.PERIODS.flatMap((period) =>
    coach.MODES.map((mode) => {
      const filter = { period, mode };
      const summary = coach.summarise(coach.tallyOfPeriod(history, today, period), mode);
      if (summary.shots === 0) return { filter, summary };
      const spreads = coach.COMPARISONS.map((compare) =>
        coach.spreadOf(history, today, { ...filter, compare, foot: profile.foot }),
      );
      return { filter, summary, spreads, trend: coach.trendOf(history, today, filter) };
    }),
  );
}

function datesOf(at, utcOffset) {
  const day = clock.dayOf(at, utcOffset);
  const nextMonth = clock.addMonths(clock.firstDayOfMonth(day), 1);
  const inRegion = (regionCode, uses24hourClock) => {
    clock.setRegion({ regionCode, uses24hourClock });
    const days = ['full', 'headingWithYear'].map((style) => clock.formatDay(day, style));
    return [...days, clock.formatTime(at, utcOffset)];
  };
  const isoDates = [clock.firstDayOfWeek(day), nextMonth].map(clock.isoDate);
  return [...isoDates, ...inRegion('US', false), ...inRegion('GB', true)];
}

function everythingShown(store) {
  const state = store.getState();
  const [history, today] = [redux.selectHistory(state), redux.selectToday(state)];
  const records = recordsShown(store);
  return {
    records,
    stats: statsOf(history, today, redux.selectProfile(state)),
    keeper: coach.keeperView(history),
    streak: redux.selectStreak(state),
    insights: redux.selectInsights(state),
    recommendation: redux.selectRecommendation(state),
    milestones: redux.selectMilestones(state),
    summaries: records.sessions.map(({ id }) => redux.selectSessionSummary(state, id)),
    dates: records.sessions.map(({ startedAt, utcOffset }) => datesOf(startedAt, utcOffset)),
  };
}

const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_(one|other)$/, '')]
      : keysOf(value, `${prefix}${key}.`),
  );

async function play(history) {
  const storage = memoryStorage(await seed(history));
  const steps = {
    strings: keysOf(english).map((key) => [0, 1, 2].map((count) => t(key, { count }))),
  };
  const record = (name, store) =>
    (steps[name] = { shown: everythingShown(store), stored: contentOf(storage) });
  const reopen = () => openStore(storage, { clock: testClock('2027-01-07T00:30:00+05:30') });

  const store = await reopen();
  async function change(thunk) {
    if (!(await store.dispatch(thunk))) throw new Error('A change was not stored');
  }
  record('opened', store);

  await change(redux.endSession());
  await change(redux.startSession({ drillId: null, pressure: false }));
  for (const [index, outcome] of ['goal', 'saved', 'miss', 'goal'].entries()) {
    await change(redux.logShot({ zone: 1 + 2 * index, outcome }));
  }
  await change(redux.undoShot());
  await change(redux.endSession());
  await change(redux.editProfile({ dailyTarget: 35 }));
  record('trained', store);

  const { shots, sessions } = recordsShown(store);
  await change(redux.deleteShot(shots.at(-1).id));
  if (sessions.length > 1) await change(redux.deleteSession(sessions[0].id));
  record('restarted', await reopen());

  await change(redux.resetEverything());
  return { ...steps, storedAfterReset: contentOf(storage) };
}

export default async function playEach(histories) {
  const results = {};
  for (const [name, history] of Object.entries(histories)) results[name] = await play(history);
  return results;
}
