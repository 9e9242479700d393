import { DateTime, FixedOffsetZone } from 'luxon';

// A moment is { at, utcOffset }: epoch milliseconds, cut to the second, and minutes east of UTC.
// A day is a whole number: the local date, counted from 1 January 1970. A week runs from Monday to
// Sunday, and is counted likewise.

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

function momentOf(dateTime) {
  return { at: dateTime.toUnixInteger() * 1000, utcOffset: Math.round(dateTime.offset) };
}

// With a locale given, luxon does not ask the phone's Intl for one.
function localTime(at, utcOffset = 0) {
  return DateTime.fromMillis(at, { zone: FixedOffsetZone.instance(utcOffset), locale: 'en-US' });
}

// Luxon's named zones need formatToParts, which Hermes gets wrong on iOS, so this reads the text.
function offsetInZone(timeZone, at) {
  const fields = ['year', 'month', 'day', 'hour', 'minute'].map((field) => [field, 'numeric']);
  const text = new Intl.DateTimeFormat('en-US', { timeZone, ...Object.fromEntries(fields) }).format(
    at,
  );
  const [month, day, year, shownHour, minute] = text.match(/\d+/g).map(Number);
  // An iPhone's own 24-hour setting can override the locale's.
  const hour = /[AP]M/i.test(text) ? (shownHour % 12) + (/PM/i.test(text) ? 12 : 0) : shownHour;
  // `| 0` makes it an integer to the engine too: one shot with a float has V8 reshape all the rest.
  return Math.ceil((Date.UTC(year, month - 1, day, hour, minute) - at) / MINUTE_MS) | 0;
}

function currentOffset(timeZone, at) {
  try {
    return offsetInZone(timeZone, at);
  } catch {
    // Hermes on iOS has refused names that the phone itself gives, such as Asia/Kolkata.
    return DateTime.fromMillis(at).offset;
  }
}

/**
 * A clock in the IANA zone that `readTimeZone()` names. Date's own offset will not do: Hermes keeps
 * it until a restart. Intl is slow, and clocks change only on a quarter hour, so it is asked that often.
 */
export function createClock(readTimeZone) {
  let known = {};
  return {
    now() {
      const at = Math.floor(Date.now() / 1000) * 1000;
      const timeZone = readTimeZone();
      const quarterHour = Math.floor(at / (15 * MINUTE_MS));
      if (timeZone !== known.timeZone || quarterHour !== known.quarterHour) {
        known = { timeZone, quarterHour, utcOffset: currentOffset(timeZone, at) };
      }
      return { at, utcOffset: known.utcOffset };
    },
  };
}

/** Milliseconds that only ever run forward, for spans that setting the clock must not disturb. */
export const stopwatch = () => performance.now();

export function parseMoment(iso) {
  const dateTime = DateTime.fromISO(iso, { setZone: true });
  if (!dateTime.isValid) throw new Error(`"${iso}" is not an ISO 8601 time`);
  return momentOf(dateTime);
}

/** Plain arithmetic, because it runs once for every shot in the history. */
export const dayOf = (at, utcOffset) => Math.floor((at + utcOffset * MINUTE_MS) / DAY_MS);

export const dayOfMoment = ({ at, utcOffset }) => dayOf(at, utcOffset);

export const addDays = (at, days) => at + days * DAY_MS;

/** When a day begins. */
export const midnightOf = (day, utcOffset) => day * DAY_MS - utcOffset * MINUTE_MS;

export const msUntilMidnight = (moment) =>
  midnightOf(dayOfMoment(moment) + 1, moment.utcOffset) - moment.at;

// 1 January 1970 was a Thursday.
const FIRST_MONDAY = -3;

export const weekOf = (day) => Math.floor((day - FIRST_MONDAY) / 7);

export const firstDayOfWeek = (day) => FIRST_MONDAY + 7 * weekOf(day);

const dateOfDay = (day) => localTime(day * DAY_MS);

export const firstDayOfMonth = (day) => day - dateOfDay(day).day + 1;

export const addMonths = (firstDay, count) =>
  dateOfDay(firstDay).plus({ months: count }).toMillis() / DAY_MS;

export const isoDate = (day) => dateOfDay(day).toISODate();

/** Months run from 1 to 12, and weekdays from 1, Monday, to 7. */
export function dateOf(day) {
  const { year, month, day: dayOfMonth, weekday } = dateOfDay(day);
  return { year, month, dayOfMonth, weekday };
}

export function timeOfDay(at, utcOffset) {
  const { hour, minute } = localTime(at, utcOffset);
  return { hour, minute };
}
