import * as coach from '../src/coach';

/** Every combination of the filters' options. */
export const EVERY_FILTER = Object.entries(coach.FILTERS).reduce(
  (combinations, [name, { options }]) =>
    combinations.flatMap((chosen) => options.map((option) => ({ ...chosen, [name]: option }))),
  [{}],
);

/** What Stats works out for some filters, without drawing it. */
export function statsShown({ history, today, insights }, filters, comparison = null) {
  const filtered = coach.countFiltered(history, filters, today);
  const { history: _, ...totals } = filtered;
  if (totals.shots === 0) return { totals };
  const spread = coach.spreadOf(history, today, filtered, { comparison, foot: 'right' });
  const { directions, heights, zonedShots, obstacle } = spread;
  return {
    totals,
    spread: { directions, heights, zonedShots, obstacle },
    takeaway: zonedShots > 0 && coach.takeawayOf(spread, history, today, insights),
    ranking: coach.rankZones(filtered, insights),
    trend: coach.trendOf(filtered, history, today),
  };
}
