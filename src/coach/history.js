import { joinRuns } from './digest';
import { scoreOf, sumTallies } from './tally';

/**
 * The player's shots as the rules see them.
 *
 * `older` digests all but the last few hundred shots and rarely changes, so whatever walks every
 * day is worked out once for each `older`. `newest` digests the rest and changes with each shot.
 * `order` reads the shots by their position in logging order:
 * { count, slice(from, to), tally(from, to), positionAfter(shotId) }.
 */
export function createHistory(older, newest, order) {
  const tallyOn = (day) => {
    const [early, late] = [older.days.get(day), newest.days.get(day)];
    return early && late ? sumTallies([early, late]) : (early ?? late);
  };

  return {
    ...order,
    older,
    newest,
    total: sumTallies([older.total, newest.total]),
    bestRun: joinRuns(older.run, newest.run).best,
    trainedOn: (day) => older.days.has(day) || newest.days.has(day),
    scoreOn: (day, mode) => scoreOf(tallyOn(day), mode),
    tallyOfDays: (days) => sumTallies(days.map(tallyOn)),
  };
}

/** The `length` days that end on `lastDay`, oldest first. */
export const daysUpTo = (lastDay, length) =>
  Array.from({ length }, (_, index) => lastDay - length + 1 + index);
