import { quarterOf } from './digest';
import { scoreOf, sumTallies } from './tally';

/**
 * The player's shots as the rules see them, from the digest of them all. `order` reads the shots by
 * their position in logging order: { count, slice(from, to), tally(from, to), positionAfter(shotId) }.
 *
 * A rule that looks at every day works each of `quarters` out once, and keeps the answer with it.
 */
export function createHistory({ total, run, quarters }, order) {
  const tallyOn = (day) => quarters.get(quarterOf(day))?.get(day);
  return {
    ...order,
    total,
    quarters,
    bestRun: run.best,
    scoreOn: (day, mode) => scoreOf(tallyOn(day), mode),
    tallyOfDays: (days) => sumTallies(days.map(tallyOn)),
  };
}

/** The `length` days that end on `lastDay`, oldest first. */
export function daysUpTo(lastDay, length) {
  const days = [];
  for (let day = lastDay - length + 1; day <= lastDay; day += 1) days.push(day);
  return days;
}
