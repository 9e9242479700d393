import { DateTime, FixedOffsetZone } from 'luxon';

// The rules read straight off the specification, shot by shot, sharing no code with src/coach.

const dates = new Map();

/** A shot's local date, as luxon gives it. */
export function dateOf({ takenAt, utcOffset }) {
  const key = `${takenAt} ${utcOffset}`;
  const zone = FixedOffsetZone.instance(utcOffset);
  if (!dates.has(key)) dates.set(key, DateTime.fromMillis(takenAt, { zone }).toISODate());
  return dates.get(key);
}

const utc = (date) => DateTime.fromISO(date, { zone: 'utc' });
const daysBefore = (date, days) => utc(date).minus({ days }).toISODate();

/** The shots of the `length` days that end `back` days before `today`. */
export function inDays(shots, today, length, back = 0) {
  const [first, last] = [daysBefore(today, back + length - 1), daysBefore(today, back)];
  return shots.filter((shot) => dateOf(shot) >= first && dateOf(shot) <= last);
}

export const inMode = (shots, mode) =>
  shots.filter(({ pressure }) => mode === 'all' || pressure === (mode === 'pressure'));

export const against = (shots, option) =>
  shots.filter(({ keeper }) => option === 'all' || keeper === (option === 'keeper'));

export const aimed = (shots, option) => shots.filter(({ drillId }) => option === 'all' || !drillId);

export const BANDS = {
  left: [1, 4, 7],
  center: [2, 5, 8],
  right: [3, 6, 9],
  high: [1, 2, 3],
  mid: [4, 5, 6],
  low: [7, 8, 9],
};
export const inZones = (shots, zones) => shots.filter(({ zone }) => zones.includes(zone));

export function count(shots) {
  const [goals, saved, missed] = ['goal', 'saved', 'miss'].map(
    (outcome) => shots.filter((shot) => shot.outcome === outcome).length,
  );
  const accuracy = shots.length === 0 ? null : Math.round((100 * goals) / shots.length);
  return { shots: shots.length, goals, saved, missed, accuracy };
}

const ZONES = [1, 2, 3, 4, 5, 6, 7, 8, 9];

export const summary = (shots) => ({
  ...count(shots),
  zones: ZONES.map((zone) => ({ zone, ...count(inZones(shots, [zone])) })),
});

/** By day, then in logging order. */
const inOrder = (shots) =>
  [...shots].sort((a, b) => dateOf(a).localeCompare(dateOf(b)) || a.id - b.id);

/** The ids that the specification's four rules give. */
export function insightIds(shots, today) {
  const last = inOrder(shots)
    .filter((shot) => dateOf(shot) <= daysBefore(today, -1))
    .slice(-30);
  const drops = (worse, better) =>
    worse.length >= 10 &&
    better.length >= 10 &&
    count(better).accuracy - count(worse).accuracy >= 15;
  const weak = ({ shots: attempts, accuracy }) =>
    attempts >= 5 && count(shots).accuracy - accuracy >= 20;
  return [
    ...['left', 'center', 'right']
      .filter((band) => last.length >= 20 && inZones(last, BANDS[band]).length / last.length > 0.6)
      .map((band) => `predictable-${band}`),
    ...summary(shots)
      .zones.filter(weak)
      .map(({ zone }) => `weak_zone-${zone}`),
    ...(drops(inMode(shots, 'pressure'), inMode(shots, 'normal')) ? ['pressure_drop'] : []),
    ...(drops(inDays(shots, today, 7), inDays(shots, today, 7, 7)) ? ['declining_form'] : []),
  ].sort();
}

export function streak(all, today) {
  const shots = all.filter((shot) => dateOf(shot) <= daysBefore(today, -1));
  const sunday = utc(today).endOf('week').toISODate();
  const days = (weeksAgo) => new Set(inDays(shots, sunday, 7, 7 * weeksAgo).map(dateOf)).size;
  const first = days(0) >= 3 ? 0 : 1;
  let weeks = 0;
  while (days(first + weeks) >= 3) weeks += 1;
  return { weeks, daysThisWeek: days(0) };
}

function hasStreakOfFour(dates) {
  const mondays = dates.map((date) => utc(date).startOf('week').toISODate());
  const isKept = (monday) => mondays.filter((other) => other === monday).length >= 3;
  return mondays.some((monday) => [0, 7, 14, 21].every((back) => isKept(daysBefore(monday, back))));
}

/**
 * The milestones that hold for these shots. `targetOn(date)` is that day's daily target, and
 * `setIds` are the shots that were just logged or edited.
 */
export function milestonesMet(shots, targetOn, setIds = []) {
  const goals = shots.filter(({ outcome }) => outcome === 'goal');
  const perDay = {};
  shots.forEach((shot) => (perDay[dateOf(shot)] = (perDay[dateOf(shot)] ?? 0) + 1));
  const marks = inOrder(shots).map(({ id, outcome }) =>
    outcome === 'goal' ? (setIds.includes(id) ? 'G' : 'g') : ' ',
  );
  const met = {
    first_shot: shots.length >= 1,
    shots_100: shots.length >= 100,
    shots_500: shots.length >= 500,
    shots_1000: shots.length >= 1000,
    goal_run_10: marks
      .join('')
      .split(' ')
      .some((run) => run.length >= 10 && run.includes('G')),
    daily_goal_7:
      Object.entries(perDay).filter(([date, taken]) => taken >= targetOn(date)).length >= 7,
    streak_4: hasStreakOfFour(Object.keys(perDay)),
    all_zones: ZONES.every((zone) => inZones(goals, [zone]).length > 0),
    pressure_goals_10: inMode(goals, 'pressure').length >= 10,
  };
  return Object.keys(met).filter((key) => met[key]);
}
