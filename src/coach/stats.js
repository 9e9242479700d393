import { daysUpTo } from './history';
import { accuracyOf } from './numbers';
import { countOf } from './tally';
import { ZONES } from './zones';

export const PERIODS = [7, 30, 'all'];
export const MODES = ['all', 'normal', 'pressure'];

export function tallyOfPeriod(history, today, period) {
  return period === 'all' ? history.total : history.tallyOfDays(daysUpTo(today, period));
}

export function countWithAccuracy(tally, match) {
  const count = countOf(tally, match);
  return { ...count, accuracy: accuracyOf(count) };
}

/** Totals, and the same for each zone. A shot with no zone is in the totals only. */
export function summarise(tally, mode = 'all') {
  return {
    ...countWithAccuracy(tally, { mode }),
    zones: ZONES.map((zone) => ({ zone, ...countWithAccuracy(tally, { zones: [zone], mode }) })),
  };
}
