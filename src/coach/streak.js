import { weakMapMemoize } from 'reselect';

import { weekOf } from '../clock';
import { WEEKS_A_QUARTER, quarterOfWeek } from './digest';

export const DAYS_A_WEEK = 3;

const placeOf = (week) => week - quarterOfWeek(week) * WEEKS_A_QUARTER;

/** For each week of a quarter, how many days had shots, and whether that is enough. */
const weeksIn = weakMapMemoize((quarter) => {
  const days = Array(WEEKS_A_QUARTER).fill(0);
  quarter?.forEach((_, day) => (days[placeOf(weekOf(day))] += 1));
  return { days, kept: days.map((count) => count >= DAYS_A_WEEK) };
});

/**
 * Weeks in a row, Monday to Sunday, with shots on three days or more. The current week counts once
 * it has its three days, and breaks nothing before that.
 */
export function streakOf({ quarters }, today) {
  const weeksAround = (week) => weeksIn(quarters.get(quarterOfWeek(week)));
  const thisWeek = weekOf(today);
  const daysThisWeek = weeksAround(thisWeek).days[placeOf(thisWeek)];
  const lastWeek = daysThisWeek >= DAYS_A_WEEK ? thisWeek : thisWeek - 1;
  // Back a quarter at a time, to the first week that broke it.
  for (let week = lastWeek; ; week -= placeOf(week) + 1) {
    const broken = weeksAround(week).kept.lastIndexOf(false, placeOf(week));
    if (broken >= 0) return { weeks: lastWeek - week + placeOf(week) - broken, daysThisWeek };
  }
}
