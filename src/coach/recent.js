import { between, lastBelievableDay } from './history';

export const RECENT_DAYS = 56;

/** The last eight weeks, or fewer `days`, which stand for the player as they are now. */
export const recentPartOf = (history, today, days = RECENT_DAYS) =>
  between(history, today - days + 1, lastBelievableDay(today));
