import { parseMoment } from '../src/clock';
import { PROFILE_CHOICES, PROFILE_NUMBERS, parseProfileNumber } from '../src/coach/profile';
import { ZONES } from '../src/coach/zones';
import { OUTCOMES, createSession, createShot } from '../src/records';

// Checks a history from a file. docs/development.md gives its shape.

function check(holds, where, problem) {
  if (!holds) throw new Error(`${where}: ${problem}`);
}

function readTime(iso, where) {
  check(/T.*(Z|[+-]\d\d(:?\d\d)?)$/i.test(iso), where, `"${iso}" needs a time and a UTC offset`);
  return parseMoment(iso);
}

function readFlags(flags, where) {
  for (const [name, value] of Object.entries(flags)) {
    check(typeof value === 'boolean', where, `${name} must be true or false`);
  }
  return flags;
}

// Any field that is not checked here is stored as it is given.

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
  return { ...profile, ...Object.fromEntries([...choices, ...numbers]) };
}

function readShot({ takenAt, zone = null, outcome, timedOut, ...fields }, id, where) {
  check(zone === null || ZONES.includes(zone), where, 'zone must be 1 to 9, or null');
  check(OUTCOMES.includes(outcome), where, `outcome must be ${OUTCOMES.join(', ')}`);
  const { at, utcOffset } = readTime(takenAt, where);
  const kick = { zone, outcome, ...readFlags({ timedOut: timedOut ?? false }, where) };
  return createShot(id, at, utcOffset, { ...fields, ...kick, id });
}

/** { profile, sessions }: the answers of onboarding, and session records, oldest first. */
export function readHistory({ profile, sessions = [] }) {
  let shotsRead = 0;
  function readSession({ startedAt, endedAt = null, shots, ...fields }, index) {
    const where = `sessions[${index}]`;
    check(endedAt !== null || index === sessions.length - 1, where, 'only the last may be open');
    check(Array.isArray(shots), where, 'needs a list of shots');
    const { at, utcOffset } = readTime(startedAt, where);
    return {
      ...createSession(null, at, utcOffset),
      ...fields,
      id: String(index + 1),
      ...readFlags({ pressure: fields.pressure ?? false, keeper: fields.keeper ?? true }, where),
      endedAt: endedAt && readTime(endedAt, where).at,
      shots: shots.map((shot, number) =>
        readShot(shot, (shotsRead += 1), `${where}.shots[${number}]`),
      ),
    };
  }
  return { profile: readProfile(profile), sessions: sessions.map(readSession) };
}
