import gammaln from '@stdlib/math-base-special-gammaln';

import { withoutScore } from './numbers';

const Z_95 = 1.959964;

const lnChoose = (n, k) => gammaln(n + 1) - gammaln(k + 1) - gammaln(n - k + 1);

// Sums a distribution from k downwards. Callers start at or below the mean, so the terms shrink and
// the sum can stop early: its cost follows the square root of the shots, not the shots.
function sumDownwards(k, lnTerm, nextOverThis) {
  let sum = 0;
  for (let x = k, term = Math.exp(lnTerm); term > sum * 1e-15; x -= 1) {
    sum += term;
    term *= nextOverThis(x);
  }
  return sum;
}

// Rounding keeps a p-value of exactly 1/20 from landing a hair above 0.05.
const tidy = (p) => Number(p.toPrecision(9));

/** One-sided binomial test: the chance of `hits` or more in `trials` tosses of a fair coin. */
export function binomialAtLeast(hits, trials) {
  if (hits <= 0) return 1;
  if (hits * 2 < trials) return tidy(1 - binomialAtLeast(trials - hits + 1, trials));
  const lnTerm = lnChoose(trials, hits) - trials * Math.LN2;
  return tidy(sumDownwards(trials - hits, lnTerm, (x) => x / (trials - x + 1)));
}

/** One-sided Fisher exact test: the chance that score `a` falls this far below `b` by luck. */
export function fisherBelow(a, b) {
  const goals = a.goals + b.goals;
  const shots = a.shots + b.shots;
  if (a.goals === a.shots || b.goals === 0) return 1;
  if (a.goals * shots > goals * a.shots) {
    const oneFewer = { goals: b.goals - 1, shots: b.shots };
    return tidy(1 - fisherBelow(oneFewer, { goals: a.goals + 1, shots: a.shots }));
  }
  const lnTerm = lnChoose(a.shots, a.goals) + lnChoose(b.shots, b.goals) - lnChoose(shots, goals);
  const nextOverThis = (x) => (x * (b.shots - goals + x)) / ((a.shots - x + 1) * (goals - x + 1));
  return tidy(sumDownwards(a.goals, lnTerm, nextOverThis));
}

/**
 * The score without its worst day, so that one bad afternoon cannot make a pattern. The worst day
 * is the most goals short of what the other group's rate predicts; on a tie, the latest.
 * Each of `days` is { day, shots, goals }.
 */
export function withoutWorstDay(score, days, other) {
  let [worst, most] = [{ goals: 0, shots: 0 }, -Infinity];
  for (const one of days) {
    const shortfall = one.shots * other.goals - one.goals * other.shots;
    const worse = shortfall > most || (shortfall === most && one.day > worst.day);
    if (worse && one.shots > 0) [worst, most] = [one, shortfall];
  }
  return withoutScore(score, worst);
}

/** Wilson's 95% interval for a score, in whole percents. */
export function likelyRange({ goals, shots }) {
  const z2 = Z_95 * Z_95;
  const middle = (goals + z2 / 2) / (shots + z2);
  const reach = (Z_95 * Math.sqrt((goals * (shots - goals)) / shots + z2 / 4)) / (shots + z2);
  return [Math.max(0, middle - reach), middle + reach].map((end) => Math.round(end * 100));
}
