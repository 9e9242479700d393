import { dayOf } from '../src/clock';
import { historyOf } from '../src/coach/history';
import { createSession, plainShot } from '../src/records';
import { DAY_MS, NOW, kicks } from './histories';

export const TODAY = dayOf(Date.parse(NOW), 0);

const SESSION_FIELDS = ['pressure', 'keeper', 'drillId', 'subjectId', 'statsFilters'];
const USUAL = { utcOffset: 0, timedOut: false, pressure: false, keeper: true };

/**
 * Flat shots, each with its session's fields, from parts of them. `daysAgo` counts back from NOW.
 * This is what test/naive.js reads.
 */
export const recordsFrom = (shots) =>
  shots.map(({ daysAgo = 0, ...shot }, index) => ({
    id: index + 1,
    takenAt: Date.parse(NOW) - daysAgo * DAY_MS,
    drillId: null,
    subjectId: null,
    statsFilters: null,
    ...USUAL,
    ...shot,
  }));

/** Finished sessions from flat shots. A new one starts where the time or a session's field changes. */
export function sessionsFrom(shots) {
  const sessions = [];
  for (const record of recordsFrom(shots)) {
    const { id, takenAt, utcOffset } = record;
    const fields = Object.fromEntries(SESSION_FIELDS.map((name) => [name, record[name]]));
    const latest = sessions.at(-1);
    const continues =
      latest?.startedAt === takenAt &&
      SESSION_FIELDS.every((name) => latest[name] === fields[name]);
    if (!continues) {
      const session = createSession(String(sessions.length + 1), takenAt, utcOffset);
      sessions.push({ ...session, ...fields, endedAt: takenAt });
    }
    sessions.at(-1).shots.push(plainShot(id, takenAt, utcOffset, record));
  }
  return sessions;
}

/** The history that the coach reads, from flat shots. */
export const historyFrom = (shots) => historyOf(sessionsFrom(shots));

export const withAll = (fields, shots) => shots.map((shot) => ({ ...shot, ...fields }));

export const ago = (daysAgo, shots) => withAll({ daysAgo }, shots);
export const pressed = (shots) => withAll({ pressure: true }, shots);
export const emptyGoal = (shots) => withAll({ keeper: false }, shots);
export const timeouts = (count, zone = null) =>
  pressed(withAll({ timedOut: true }, kicks(zone, count, 0)));
