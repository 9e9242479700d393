import { accuracyOf, withoutScore } from './numbers';
import { binomialAtLeast, fisherBelow } from './significance';

// Six bars are looked at, so six one-sided tests share a 5% chance of a false claim (weighted
// Bonferroni). Left and right get the most, since a lean to one side is the common fault.
const LEAN_LEVELS = { left: 0.015, center: 0.005, right: 0.015 };
const HEIGHT_LEVEL = 0.005;

// A side is tested against the other side, never against a third of the shots: good takers avoid
// the center, and that is no lean. The center is tested against the busier side.
function findLean([left, center, right]) {
  const rivals = [right.shots, Math.max(left.shots, right.shots), left.shots];
  const most = Math.max(left.shots, center.shots, right.shots);
  return [left, center, right].find(
    ({ band, shots }, index) =>
      shots === most && binomialAtLeast(shots, shots + rivals[index]) <= LEAN_LEVELS[band],
  );
}

function findCostlyHeight(heights, zoned) {
  return heights
    .map((bar) => ({ bar, rest: withoutScore(zoned, bar) }))
    .map(({ bar, rest }) => ({ bar, rest, p: fisherBelow(bar, rest) }))
    .filter(({ p }) => p <= HEIGHT_LEVEL)
    .sort((a, b) => a.p - b.p)[0];
}

/** The one thing worth saying about the six bars: a 'lean', a 'costlyHeight' or 'noLean'. */
export function takeawayOf({ directions, heights, zoned }) {
  const lean = findLean(directions);
  if (lean) return { kind: 'lean', band: lean.band, count: lean.shots, shots: zoned.shots };
  const costly = findCostlyHeight(heights, zoned);
  if (!costly) return { kind: 'noLean', shots: zoned.shots };
  const { band, accuracy } = costly.bar;
  return { kind: 'costlyHeight', band, accuracy, elsewhere: accuracyOf(costly.rest) };
}
