import * as clock from '../../src/clock';
import * as coach from '../../src/coach';
import { LANGUAGES, formatDay, formatTime, setRegion, switchLanguage } from '../../src/i18n';
import english from '../../src/i18n/english';
import * as redux from '../../src/redux';
import { contentOf, memoryStorage } from '../../test/adapters';
import { PROFILE } from '../../test/histories';
import { dataIn, openStore, sessionsIn, testClock } from '../../test/openStore';
import { EVERY_FILTER, statsShown } from '../../test/statsShown';
import { t } from '../../test/translation';
import { seed } from '../seeding';

// What a player does with each history, and everything that the screens would then read.

const inEachLanguage = (word) =>
  Object.keys(LANGUAGES).map((code) => {
    switchLanguage(code);
    return word();
  });

function datesOf(at, utcOffset) {
  const day = clock.dayOf(at, utcOffset);
  const nextMonth = clock.addMonths(clock.firstDayOfMonth(day), 1);
  const inRegion = (regionCode, uses24hourClock) => {
    setRegion({ regionCode, uses24hourClock });
    const days = ['full', 'headingWithYear'].map((style) => formatDay(t, day, style));
    return [...days, formatTime(t, at, utcOffset)];
  };
  const isoDates = [clock.firstDayOfWeek(day), nextMonth].map(clock.isoDate);
  return [...isoDates, ...inRegion('US', false), ...inRegion('GB', true)];
}

function everythingShown(store) {
  const state = store.getState();
  const [history, today] = [redux.selectHistory(state), redux.selectToday(state)];
  const sessions = sessionsIn(dataIn(store));
  const insights = redux.selectInsights(state);
  const comparisonAt = (index) => coach.COMPARISONS[index % coach.COMPARISONS.length];
  return {
    data: dataIn(store),
    stats: EVERY_FILTER.map((filters, index) =>
      statsShown({ history, today, insights }, filters, comparisonAt(index)),
    ),
    streak: redux.selectStreak(state),
    insights,
    progress: redux.selectProgress(state),
    records: redux.selectRecords(state),
    followUps: redux.selectFollowUps(state),
    penalty: redux.selectPenalty(state),
    recommendation: redux.selectRecommendation(state),
    milestones: redux.selectMilestones(state),
    days: coach.listTrainingDays(history, redux.selectProfile(state)),
    stars: [...redux.selectBestDrillResults(state)],
    goodNews: sessions
      .filter(({ shots }) => shots.length > 0)
      .slice(-9)
      .map((session) => coach.goodNewsOf(history, session, today)),
    dates: inEachLanguage(() =>
      sessions.map(({ startedAt, utcOffset }) => datesOf(startedAt, utcOffset)),
    ),
  };
}

const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_(one|other)$/, '')]
      : keysOf(value, `${prefix}${key}.`),
  );

const COUNTS = [0, 1, 2, 100_000];
const everyString = () =>
  keysOf(english).map((key) => COUNTS.map((count) => t(key, { count, skipInterpolation: true })));

/** `start` is a history, or the `values` that a release stored. */
async function play(start) {
  const storage = memoryStorage(start.values ?? (await seed(start)));
  const steps = {
    strings: inEachLanguage(everyString),
    typed: [' 020 ', '၂၅', '𝟛𝟘', '2.5'].map((text) =>
      coach.parseProfileNumber('dailyTarget', text),
    ),
  };
  const record = (name, store) =>
    (steps[name] = { shown: everythingShown(store), stored: contentOf(storage) });
  const reopen = () => openStore(storage, { clock: testClock('2027-01-07T00:30:00+05:30') });

  let store = await reopen();
  async function change(...thunks) {
    for (const thunk of thunks) await store.dispatch(thunk);
    const notice = redux.selectNotice(store.getState());
    if (notice?.tone === 'failure') throw new Error('A change was not stored');
  }
  record('opened', store);

  const today = redux.selectToday(store.getState());
  await change(redux.startSession({ drillId: 'weak-top-right', subjectId: 'weak_zone-3' }));
  for (const [index, outcome] of ['goal', 'saved', 'miss', 'goal'].entries()) {
    await change(redux.pickZone(1 + 2 * index), redux.tapOutcome(outcome));
  }
  await change(redux.undoLast(), redux.startSession({ day: today - 3, keeper: false }));
  await change(redux.pickZone(9), redux.tapOutcome('saved'), redux.endSession());
  await change(redux.editProfile({ dailyTarget: 35 }));
  record('trained', store);

  const { finishedSessions } = dataIn(store);
  const { id: sessionId, shots } = finishedSessions.at(-2);
  await change(
    redux.deleteShot({ sessionId, shotId: shots[0].id }),
    redux.addForgottenShot({ sessionId, zone: 3, outcome: 'goal' }),
    redux.setNote({ sessionId, note: ' “Césped” mojado ⚽👨‍👩‍👧\n{{count}} ' }),
    redux.moveSession({ sessionId, day: today - 1 }),
    redux.deleteSession(finishedSessions.at(-1).id),
  );
  record('restarted', await reopen());

  storage.values.set('penalties:root', 'damaged');
  store = await reopen();
  await change(redux.reopenStorage({ carryOn: true }), redux.createProfile(PROFILE));
  record('rebuilt', store);

  await change(redux.resetEverything());
  return { ...steps, storedAfterReset: contentOf(storage) };
}

export default async function playEach(starts) {
  const results = {};
  for (const [name, start] of Object.entries(starts)) results[name] = await play(start);
  return results;
}
