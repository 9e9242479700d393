import { compareFairly } from '../fairComparison';

/**
 * The gap between the shots in question and the player's usual ones. `margin` is how far the plain
 * percents are past the rule's `points`, and `cause` is what else explains that, if anything does.
 * Null if the rule does not fire.
 */
export function gapBetween(evidence, usual, rule) {
  const { count, otherCount, plainGap, cause } = compareFairly(evidence, usual, rule);
  const margin = -plainGap - rule.points;
  const fires = Math.min(count.shots, otherCount.shots) >= rule.shotsNeeded && margin >= 0;
  return fires ? { evidence, count, usual: otherCount, margin, cause } : null;
}
