const Z_95 = 1.959964;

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
