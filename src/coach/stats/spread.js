import { accuracyOf, shares } from './numbers';
import { likelyRange } from './significance';
import { countWithAccuracy, tallyOfPeriod } from './stats';
import { takeawayOf } from './takeaway';
import { countOf, lostTo } from './tally';
import { worldCupScores } from './worldCup';
import { DIRECTIONS, HEIGHTS, ZONES, sideOf, zonesOf } from './zones';

export const COMPARISONS = ['before', 'pressure', 'worldCup'];
export const COMPARISON_NEEDS = 10;
const JUDGING_NEEDS = 5;

function scoresOf(tally, match) {
  const of = (band) => countOf(tally, { ...match, zones: zonesOf(band) });
  return { directions: DIRECTIONS.map(of), heights: HEIGHTS.map(of) };
}

const shotsIn = ({ directions }) => directions.reduce((sum, { shots }) => sum + shots, 0);

function withShares(scores) {
  const percents = shares(scores.map(({ shots }) => shots));
  return scores.map((score, index) => ({
    ...score,
    share: percents[index],
    accuracy: accuracyOf(score),
  }));
}

// For each comparison: the mode that the bars then show, and the scores to outline beside them.
function comparisonSides(history, today, tally, { period, mode, drill, foot }) {
  const earlier = period === 'all' ? null : tallyOfPeriod(history, today - period, period);
  // All shots hold the pressure ones, so under "all" the bars show the normal ones alone.
  const [ownMode, otherMode] =
    mode === 'pressure' ? ['pressure', 'normal'] : ['normal', 'pressure'];
  return {
    before: { mode, against: 'before', other: earlier && scoresOf(earlier, { mode, drill }) },
    pressure: {
      mode: ownMode,
      against: otherMode,
      other: scoresOf(tally, { mode: otherMode, drill }),
    },
    worldCup: { mode, against: 'worldCup', other: worldCupScores(foot) },
  };
}

function obstacleTo({ mode, against, other }, tally, drill) {
  if (!other) return { reason: 'noPeriod' };
  const own = countOf(tally, { zones: ZONES, mode, drill }).shots;
  if (own < COMPARISON_NEEDS) return { reason: 'tooFew', side: mode, shots: own };
  const theirs = shotsIn(other);
  return theirs < COMPARISON_NEEDS ? { reason: 'tooFew', side: against, shots: theirs } : null;
}

function weakestOf(zones) {
  const tried = zones.filter(({ shots }) => shots > 0);
  tried.sort((a, b) => a.accuracy - b.accuracy || b.shots - a.shots);
  return (tried[0] ?? zones[0]).zone;
}

function describeBar(band, score, other, tally, match) {
  const zones = zonesOf(band).map((zone) => ({
    zone,
    ...countWithAccuracy(tally, { ...match, zones: [zone] }),
  }));
  const bothTried = score.shots > 0 && other?.shots > 0;
  return {
    band,
    ...score,
    zones,
    weakestZone: weakestOf(zones),
    range: score.shots < JUDGING_NEEDS ? null : likelyRange(score),
    lostTo: lostTo(score),
    other: other && {
      ...other,
      shareGap: score.share - other.share,
      accuracyGap: bothTried ? score.accuracy - other.accuracy : null,
    },
  };
}

/**
 * How attempts spread over directions and heights, and what came of them.
 * `compare` is one of COMPARISONS or null; one that has an obstacle is left out.
 */
export function spreadOf(history, today, { period, mode, freeOnly, compare, foot }) {
  const drill = freeOnly ? false : undefined;
  const tally = tallyOfPeriod(history, today, period);
  const sides = comparisonSides(history, today, tally, { period, mode, drill, foot });
  const obstacles = Object.fromEntries(
    COMPARISONS.map((name) => [name, obstacleTo(sides[name], tally, drill)]),
  );
  const compared = compare && !obstacles[compare] ? sides[compare] : null;

  const match = { mode: compared?.mode ?? mode, drill };
  const scores = scoresOf(tally, match);
  const barsOf = (axis, bands) => {
    const others = compared && withShares(compared.other[axis]);
    return withShares(scores[axis]).map((score, index) => ({
      ...describeBar(bands[index], score, others?.[index] ?? null, tally, match),
      side: sideOf(bands[index], foot),
    }));
  };
  const directions = barsOf('directions', DIRECTIONS);
  const heights = barsOf('heights', HEIGHTS);
  const zoned = countOf(tally, { ...match, zones: ZONES });

  return {
    directions,
    heights,
    mode: match.mode,
    zonedShots: zoned.shots,
    unzonedShots: countOf(tally, match).shots - zoned.shots,
    takeaway: takeawayOf({ directions, heights, zoned }),
    compare: compared && compare,
    against: compared?.against ?? null,
    obstacles,
  };
}
