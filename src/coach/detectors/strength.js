import { compareFairly, countSide, isDownToHeight } from '../fairComparison';
import { withoutFuture } from '../history';
import { recentPartOf } from '../recent';

// The strength of a gap that the rule finds over all shots, however old they are.

const LATEST_ATTEMPTS = 18;
// At 2.6, 8 in 100 players whose zone never mends are told so within a season.
const BETTER_LIMIT = 2.75;

/** A side's history as [earlier, latest], cut within a session if need be. */
function cutBeforeLatest(side) {
  const { history, zones } = side;
  let index = history.length;
  let spare = -LATEST_ATTEMPTS;
  while (index > 0 && spare < 0) spare += countSide(side, [history[(index -= 1)]]).shots;
  if (spare < 0) return [[], history];
  const { shots } = history[index];
  const cut = shots.indexOf(shots.filter(({ zone }) => zones?.includes(zone) ?? true)[spare]);
  const partOf = (from, to) => ({ ...history[index], shots: shots.slice(from, to) });
  return [
    [...history.slice(0, index), partOf(0, cut)],
    [partOf(cut), ...history.slice(index + 1)],
  ];
}

function cutBeforeRecent({ history }, today) {
  const recent = recentPartOf(history, today);
  return [history.slice(0, history.length - recent.length), recent];
}

/** The latest attempts, if they no longer show the gap and beat the earlier ones beyond luck. */
function findRecovery(allAttempts, rest, rule, today) {
  const attempts = { ...allAttempts, history: withoutFuture(allAttempts.history, today) };
  const recentRest = { ...rest, history: recentPartOf(rest.history, today) };
  for (const parts of [cutBeforeLatest(attempts), cutBeforeRecent(attempts, today)]) {
    const [earlier, lately] = parts.map((history) => ({ ...attempts, history }));
    // A player who has lately taken no other shots is set against their older ones.
    const gap =
      compareFairly(lately, recentRest, rule).gap ?? compareFairly(lately, rest, rule).gap;
    if (gap === null || -gap >= rule.points) continue;
    const rise = compareFairly(lately, earlier, { limit: BETTER_LIMIT });
    if (rise.finding !== 'higher' || rise.plainGap <= 0) continue;
    if (isDownToHeight(lately, earlier, rise.gap / 2)) continue;
    return { evidence: lately, count: rise.count, earlier: rise.otherCount };
  }
  return null;
}

/**
 * The pattern for `attempts` that score less than the `rest`. `allTime` is the gap over all shots,
 * and `clear` the recent one if it is beyond luck. A pattern gives the numbers that it rests on, and
 * `isRecent` says that they leave older shots out.
 */
export function gradeGap({ attempts, rest, rule, allTime, clear }, today) {
  const recovery = findRecovery(attempts, rest, rule, today);
  if (recovery) return { ...(allTime ?? clear), ...recovery, strength: 'better', cause: null };
  if (!clear) return { ...allTime, strength: 'early' };
  const isRecent = ['count', 'usual'].some((name) => clear[name].shots !== allTime?.[name].shots);
  return { ...clear, isRecent, strength: 'clear', cause: null };
}
