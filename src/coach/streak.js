import { mondayOf } from '../clock';
import { daysUpTo } from './history';
import { targetOn } from './profile';
import { scoreOf } from './tally';

export const DAYS_A_WEEK = 3;

// Every shot asks for the streak, and the answer from luxon holds all day.
let lastWeek = { today: null, sunday: null };

/**
 * Weeks in a row, Monday to Sunday, with shots on three days or more. The current week counts once
 * it has its three days, and breaks nothing before that.
 */
export function streakOf(history, today) {
  if (lastWeek.today !== today) lastWeek = { today, sunday: mondayOf(today) + 6 };
  const { sunday } = lastWeek;
  const daysTrained = (weeksAgo) =>
    daysUpTo(sunday - 7 * weeksAgo, 7).filter(history.trainedOn).length;

  let earlierWeeks = 0;
  while (daysTrained(earlierWeeks + 1) >= DAYS_A_WEEK) earlierWeeks += 1;
  const daysThisWeek = daysTrained(0);
  return { weeks: earlierWeeks + (daysThisWeek >= DAYS_A_WEEK ? 1 : 0), daysThisWeek };
}

const counted = new WeakMap();

/** How many days reached the daily target that was in force on them. */
export function daysOnTarget(history, profile) {
  const { older, newest } = history;
  const met = (day, { shots }) => (shots >= targetOn(profile, day) ? 1 : 0);
  if (counted.get(older)?.profile !== profile) {
    let days = 0;
    older.days.forEach((tally, day) => (days += met(day, scoreOf(tally))));
    counted.set(older, { profile, days });
  }
  let { days } = counted.get(older);
  for (const day of newest.days.keys()) {
    days += met(day, history.scoreOn(day)) - met(day, scoreOf(older.days.get(day)));
  }
  return days;
}
