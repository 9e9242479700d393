import binomialCdf from '@stdlib/stats-base-dists-binomial-cdf';
import hypergeometricCdf from '@stdlib/stats-base-dists-hypergeometric-cdf';

const Z_95 = 1.959964;

// Rounding keeps a p-value of exactly 1/20 from landing a hair above 0.05.
const rounded = (p) => Number(p.toPrecision(9));

/** One-sided binomial test: the chance of `hits` or more in `trials` tosses of a fair coin. */
export const binomialAtLeast = (hits, trials) => rounded(binomialCdf(trials - hits, trials, 0.5));

/** One-sided Fisher exact test: the chance that score `a` falls this far below `b` by luck. */
export function fisherBelow(a, b) {
  const goals = a.goals + b.goals;
  const shots = a.shots + b.shots;
  // Far above the mean the library underflows and answers 0, so that side is taken from `b`'s tail.
  return rounded(
    a.goals * shots > goals * a.shots
      ? 1 - hypergeometricCdf(b.goals - 1, shots, goals, b.shots)
      : hypergeometricCdf(a.goals, shots, goals, a.shots),
  );
}

/** By how many standard errors `hits` exceed half of `trials`, with a continuity correction. */
export const leanOf = (hits, trials) =>
  trials === 0 ? 0 : (2 * hits - trials - 1) / Math.sqrt(trials);

/** Wilson's 95% interval for a score, in whole percents. */
export function likelyRange({ goals, shots }) {
  const z2 = Z_95 * Z_95;
  const middle = (goals + z2 / 2) / (shots + z2);
  const reach = (Z_95 * Math.sqrt((goals * (shots - goals)) / shots + z2 / 4)) / (shots + z2);
  return [Math.max(0, middle - reach), middle + reach].map((end) => Math.round(end * 100));
}
