import { sum } from 'd3-array';

import { addCounts, countOutcomes } from '../counts';
import { splitByKeeper } from '../likeWithLike';
import { accuracyOf } from '../numbers';

// Three detectors look for a gap between the shots in question and the player's usual shots.

/** The attempts that the last eight weeks need before they can show that a gap has closed. */
const ATTEMPTS_FOR_BETTER = 10;

const gapBetween = (count, usual) => accuracyOf(usual) - accuracyOf(count);

/**
 * Takes each side as two counts, against a keeper and at an empty goal. `margin` is how many points
 * the gap is past `threshold`.
 */
export function compareCounts(counts, usualCounts, threshold) {
  const [count, usual] = [counts, usualCounts].map(addCounts);
  const margin = gapBetween(count, usual) - threshold;
  const cause = margin >= 0 ? findOtherCause(counts, usualCounts, threshold) : null;
  return { count, usual, margin, cause };
}

export const compareHistories = (history, usualHistory, threshold) =>
  compareCounts(
    splitByKeeper(history).map((part) => countOutcomes(part)),
    splitByKeeper(usualHistory).map((part) => countOutcomes(part)),
    threshold,
  );

const withoutTimeouts = ({ goals, shots, timedOut }) => ({ goals, shots: shots - timedOut });

/** The gap with keeper days compared only with keeper days, and empty-goal days with their own. */
function likeWithLikeGap(counts, usualCounts) {
  const gaps = counts
    .map((count, index) => [count, usualCounts[index]])
    .filter(([count, usual]) => count.shots > 0 && usual.shots > 0)
    .map(([count, usual]) => ({
      points: gapBetween(count, usual),
      weight: (count.shots * usual.shots) / (count.shots + usual.shots),
    }));
  const totalWeight = sum(gaps, ({ weight }) => weight);
  return Math.round(sum(gaps, ({ points, weight }) => (points * weight) / totalWeight));
}

/** What the gap would go without: 'timeouts', more shots against a 'keeper' or at an 'emptyGoal'. */
function findOtherCause(counts, usualCounts, threshold) {
  const [count, usual] = [counts, usualCounts].map(addCounts);
  const [kicked, usualKicked] = [count, usual].map(withoutTimeouts);
  if (count.timedOut > 0 && (kicked.shots === 0 || gapBetween(kicked, usualKicked) < threshold)) {
    return 'timeouts';
  }
  const moreKeeper = counts[0].shots * usual.shots - usualCounts[0].shots * count.shots;
  if (moreKeeper === 0 || likeWithLikeGap(counts, usualCounts) >= threshold) return null;
  return moreKeeper > 0 ? 'keeper' : 'emptyGoal';
}

/**
 * The finding for a gap that is looked for both over all shots and lately. A gap that closed only
 * because the player's other shots got worse is not 'better'. A Clear gap gives the numbers that it
 * rests on, and `isRecent` says that they leave older shots out.
 */
export function gradeGap(allTime, lately, isClear) {
  const both = { allTime: allTime.count, lately: lately.count };
  if (isClear) {
    const isRecent =
      lately.count.shots < allTime.count.shots || lately.usual.shots < allTime.usual.shots;
    return { ...lately, ...both, isRecent, strength: 'clear', cause: null };
  }
  const isBetter =
    lately.count.shots >= ATTEMPTS_FOR_BETTER &&
    lately.margin < 0 &&
    accuracyOf(lately.count) > accuracyOf(allTime.count);
  return isBetter
    ? { ...allTime, ...both, strength: 'better', cause: null }
    : { ...allTime, ...both, strength: 'early' };
}
