import { withAccuracy } from '../counts';
import { canBeJudged, shares } from '../numbers';
import { likelyRange } from '../significance';
import { DIRECTIONS, HEIGHTS, sideOf, zonesOf } from '../zones';
import { compare, countByBand } from './comparisons';
import { countFiltered } from './filtered';

function withShares(counts) {
  const percents = shares(counts.map(({ shots }) => shots));
  return counts.map((count, index) => ({ ...withAccuracy(count), share: percents[index] }));
}

/**
 * How shots spread over directions and heights, and what came of them. `filtered` is countFiltered()
 * of `history`; shots are counted again only for `freeOnly` or a `comparison`. A comparison that
 * cannot be made leaves the bars as they were, and gives its `obstacle`. `shown` is the
 * countFiltered() of the bars.
 */
export function spreadOf(history, today, filtered, { freeOnly, comparison, foot }) {
  const filters = { ...filtered.filters, aim: freeOnly ? 'free' : 'all' };
  const count = (changedFilters, lastDay = today) =>
    countFiltered(history, { ...filters, ...changedFilters }, lastDay);
  const shown = freeOnly ? count({}) : filtered;
  const sides = comparison ? compare(comparison, { shown, count, today, foot }) : {};
  const { own = shown, other, otherName = null, obstacle = null } = sides;

  const counts = countByBand(own);
  function barsOf(axis, bands) {
    const others = other && withShares(other[axis]);
    return withShares(counts[axis]).map((bar, index) => ({
      ...bar,
      band: bands[index],
      side: sideOf(bands[index], foot),
      zones: zonesOf(bands[index]).map((zone) => own.zones[zone - 1]),
      range: canBeJudged(bar) ? likelyRange(bar) : null,
      other: others?.[index] ?? null,
    }));
  }

  return {
    directions: barsOf('directions', DIRECTIONS),
    heights: barsOf('heights', HEIGHTS),
    zonedShots: own.shots - own.unzonedShots,
    shown: own,
    otherName,
    obstacle,
  };
}
