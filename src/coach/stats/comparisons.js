import { addCounts } from '../counts';
import { DIRECTIONS, HEIGHTS, zonesOf } from '../zones';
import { worldCupScores } from './worldCup';

export const SHOTS_TO_COMPARE = 10;

/** The count of each direction and each height, from a summary's zones. */
export function countByBand({ zones }) {
  const countOf = (band) => addCounts(zonesOf(band).map((zone) => zones[zone - 1]));
  return { directions: DIRECTIONS.map(countOf), heights: HEIGHTS.map(countOf) };
}

// Each gives what the bars show (`own`) and what is outlined beside them (`other`), with a name for
// each side. `count(changedFilters, lastDay)` counts other shots than the filters now choose.
const SIDES = {
  before({ shown, count, today }) {
    const { period } = shown.filters;
    if (period === 'all') return null;
    return { own: shown, otherName: 'before', other: countByBand(count({}, today - period)) };
  },

  // All shots include the pressure ones, so under "all" the bars show the normal ones alone.
  pressure({ shown, count }) {
    const { mode } = shown.filters;
    const otherName = mode === 'pressure' ? 'normal' : 'pressure';
    return {
      own: mode === 'all' ? count({ mode: 'normal' }) : shown,
      otherName,
      other: countByBand(count({ mode: otherName })),
    };
  },

  worldCup: ({ shown, foot }) => ({
    own: shown,
    otherName: 'worldCup',
    other: worldCupScores(foot),
  }),
};

export const COMPARISONS = Object.keys(SIDES);

/** A comparison's two sides, or else the `obstacle` to it: a side with too few shots, or no period. */
export function compare(comparison, context) {
  const sides = SIDES[comparison](context);
  if (!sides) return { obstacle: { kind: 'noPeriod' } };
  const { own, other, otherName } = sides;
  const tooFew = [
    { kind: own.filters.mode, shots: own.shots - own.unzonedShots },
    { kind: otherName, shots: other.directions.reduce((sum, { shots }) => sum + shots, 0) },
  ].find(({ shots }) => shots < SHOTS_TO_COMPARE);
  return tooFew ? { obstacle: tooFew } : sides;
}
