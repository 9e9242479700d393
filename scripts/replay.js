import { parseMoment } from '../src/clock';
import { PROFILE_CHOICES, PROFILE_NUMBERS, parseProfileNumber } from '../src/coach';
import { closeSession, createProfile, logShot, review, startSession } from '../src/redux/changes';
import { EMPTY_DATA, createEngine } from '../src/storage';
import { contentOf, memoryStorage } from '../test/adapters';

// Plays a history file through the app's own changes. docs/development.md gives the file's shape.

// Reviewing insights after every one of 100,000 sessions would take most of the run. Skipping the
// older reviews changes only the date on which a long-standing insight is said to have appeared.
const SESSIONS_REVIEWED = 5000;

function check(holds, where, problem) {
  if (!holds) throw new Error(`${where}: ${problem}`);
}

function readTime(iso, where) {
  check(/T.*(Z|[+-]\d\d(:?\d\d)?)$/i.test(iso), where, `"${iso}" needs a time and a UTC offset`);
  return parseMoment(iso);
}

function readProfile(profile = {}) {
  const choices = Object.entries(PROFILE_CHOICES).map(([field, values]) => {
    check(values.includes(profile[field]), `profile.${field}`, `must be ${values.join(', ')}`);
    return [field, profile[field]];
  });
  const numbers = Object.entries(PROFILE_NUMBERS).map(([field, { min, max, initial }]) => {
    const value = parseProfileNumber(field, String(profile[field] ?? initial));
    check(value !== null, `profile.${field}`, `must be a whole number from ${min} to ${max}`);
    return [field, value];
  });
  return Object.fromEntries([...choices, ...numbers]);
}

function readShot({ zone = null, outcome, timedOut = false, responseMs = null }, where) {
  const zoned = Number.isInteger(zone) && zone >= 1 && zone <= 9;
  check(zone === null || zoned, where, 'zone must be 1 to 9, or null');
  check(['goal', 'saved', 'miss'].includes(outcome), where, 'outcome must be goal, saved or miss');
  return { zone, outcome, timedOut, responseMs };
}

/** The app's data after a history, with its insights as of the last shot. */
export function replay({ profile, sessions = [] }) {
  let now = readTime(sessions[0]?.startedAt ?? new Date().toISOString(), 'sessions[0]');
  let data = createProfile(EMPTY_DATA, now, readProfile(profile));
  sessions.forEach(({ startedAt, endedAt = null, drillId, pressure = false, shots }, index) => {
    const where = `sessions[${index}]`;
    check(endedAt !== null || index === sessions.length - 1, where, 'only the last may be open');
    now = readTime(startedAt, where);
    data = startSession(data, now, { drillId, pressure });
    shots.forEach((shot, number) => {
      now = readTime(shot.takenAt, `${where}.shots[${number}]`);
      data = logShot(data, now, readShot(shot, `${where}.shots[${number}]`));
    });
    if (endedAt !== null) data = closeSession(data, (now = readTime(endedAt, where)));
    if (sessions.length - index <= SESSIONS_REVIEWED) data = review(data, now);
  });
  return data;
}

/** Storage key to value, as the app stores `data`. */
export async function valuesFor(data) {
  const storage = memoryStorage();
  const engine = createEngine(storage);
  await engine.getItem();
  await engine.setItem(null, { data });
  return contentOf(storage);
}

export const seed = (history) => valuesFor(replay(history));
