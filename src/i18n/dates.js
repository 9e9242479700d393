import { dateOf, timeOfDay } from '../clock';

// Names and patterns come from the strings file. Each phone's Intl words a date in its own way, and
// slowly, and on iOS Hermes cannot give a date's parts.

const MONTH_FIRST_REGIONS = 'US AS GU MP PR UM VI CA PH FM MH PW CN TW JP KR KP MN HU LT';

let order = 'dayFirst';
let hasHalfDays = false;

/** Sets the order and the clock that formatDay and formatTime use. They start as Britain's. */
export function setRegion({ regionCode, uses24hourClock }) {
  order = MONTH_FIRST_REGIONS.split(' ').includes(regionCode) ? 'monthFirst' : 'dayFirst';
  hasHalfDays = !uses24hourClock;
}

/** `style` is a key under `date.dayFirst` in the strings. */
export function formatDay(t, day, style) {
  const { year, month, dayOfMonth, weekday } = dateOf(day);
  return t(`date.${order}.${style}`, {
    year,
    day: dayOfMonth,
    month: t(`date.months.${month - 1}`),
    mon: t(`date.shortMonths.${month - 1}`),
    weekday: t(`date.weekdays.${weekday - 1}`),
  });
}

const twoDigits = (number) => String(number).padStart(2, '0');

export function formatTime(t, at, utcOffset) {
  const { hour, minute } = timeOfDay(at, utcOffset);
  const [clock, shownHour] = hasHalfDays
    ? [hour < 12 ? 'morning' : 'afternoon', hour % 12 || 12]
    : ['wholeDay', twoDigits(hour)];
  return t(`date.time.${clock}`, { hour: shownHour, minute: twoDigits(minute) });
}
