import { DateTime, FixedOffsetZone } from 'luxon';

// A moment is { at, utcOffset }: epoch milliseconds, cut to the second, and minutes east of UTC.
// A day is a whole number: the local date, counted from 1 January 1970. A week runs from Monday to
// Sunday, and is counted likewise.

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

function momentOf(dateTime) {
  return { at: dateTime.toUnixInteger() * 1000, utcOffset: Math.round(dateTime.offset) };
}

// With this locale luxon uses its own month names and Monday weeks, whatever the phone's region.
function localTime(at, utcOffset = 0) {
  return DateTime.fromMillis(at, { zone: FixedOffsetZone.instance(utcOffset), locale: 'en-US' });
}

export const systemClock = { now: () => momentOf(DateTime.now()) };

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

/** The same local time of day as `at`, on another day. */
export const onDay = (day, at, utcOffset) => at + (day - dayOf(at, utcOffset)) * DAY_MS;

export function msUntilMidnight(moment) {
  return (dayOfMoment(moment) + 1) * DAY_MS - moment.at - moment.utcOffset * MINUTE_MS;
}

const FIRST_MONDAY = localTime(0).startOf('week').toMillis() / DAY_MS;

export const weekOf = (day) => Math.floor((day - FIRST_MONDAY) / 7);

export const formatDay = (day, pattern) => localTime(day * DAY_MS).toFormat(pattern);

export const formatTime = (at, utcOffset, pattern) => localTime(at, utcOffset).toFormat(pattern);
