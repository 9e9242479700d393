import { weekOf } from '../clock';
import { withoutFuture } from './history';

export const TRAINING_DAYS_NEEDED_A_WEEK = 3;

/** For each week that has shots, earliest first, how many of its days do. */
function countDaysByWeek(history) {
  const daysByWeek = new Map();
  history.forEach(({ day }, index) => {
    if (day === history[index - 1]?.day) return;
    daysByWeek.set(weekOf(day), (daysByWeek.get(weekOf(day)) ?? 0) + 1);
  });
  return daysByWeek;
}

/** For each week with enough days, the length of the streak that ends with it. */
function streakLengths(daysByWeek) {
  const lengths = new Map();
  daysByWeek.forEach((days, week) => {
    if (days >= TRAINING_DAYS_NEEDED_A_WEEK) lengths.set(week, (lengths.get(week - 1) ?? 0) + 1);
  });
  return lengths;
}

/**
 * Weeks in a row, Monday to Sunday, with shots on three days or more. The current week counts once
 * it has its three days, and breaks nothing before that.
 */
export function streakOf(history, today) {
  const daysByWeek = countDaysByWeek(withoutFuture(history, today));
  const lengths = streakLengths(daysByWeek);
  const thisWeek = weekOf(today);
  return {
    weeks: lengths.get(thisWeek) ?? lengths.get(thisWeek - 1) ?? 0,
    daysThisWeek: daysByWeek.get(thisWeek) ?? 0,
  };
}

export const longestStreak = (history) =>
  Math.max(0, ...streakLengths(countDaysByWeek(history)).values());
