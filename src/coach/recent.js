import { between, lastBelievableDay } from './history';

export const RECENT_DAYS = 56;

/** The last eight weeks, which stand for the player as they are now. */
export const recentPartOf = (history, today) =>
  between(history, today - RECENT_DAYS + 1, lastBelievableDay(today));
