import { accuracyOf, withoutScore } from '../numbers';
import { fisherBelow } from '../significance';
import { countOf } from '../tally';
import { ZONES } from '../zones';
import { goalsAsHits, lessonForLosses } from './common';

const NEEDS = 5;
const GAP = 20;
const CLEAR_LEVEL = 0.001;

/** The zones with enough attempts to judge, furthest below the overall accuracy first. */
function judgeZones(tally) {
  const overall = countOf(tally);
  return ZONES.map((zone) => ({ subject: zone, score: countOf(tally, { zones: [zone] }), overall }))
    .filter(({ score }) => score.shots >= NEEDS)
    .map((zone) => ({ ...zone, margin: accuracyOf(overall) - accuracyOf(zone.score) - GAP }))
    .sort((a, b) => b.margin - a.margin);
}

export const weakZonesIn = (tally) => judgeZones(tally).filter(({ margin }) => margin >= 0);

export default {
  type: 'weak_zone',

  find: (history) =>
    weakZonesIn(history.total).map((zone) => ({
      ...zone,
      clear: fisherBelow(zone.score, withoutScore(zone.overall, zone.score)) <= CLEAR_LEVEL,
    })),

  watch(history) {
    const most = Math.max(...ZONES.map((zone) => countOf(history.total, { zones: [zone] }).shots));
    return { ...judgeZones(history.total)[0], shotsNeeded: Math.max(0, NEEDS - most) };
  },

  measure: (tally, zone) => goalsAsHits(countOf(tally, { zones: [zone] })),
  evidenceSpan: () => null,

  // A drill with no training goal exists for its first zone alone; its other zones are padding.
  fit({ targetZones, goals }, zone) {
    if (goals.length === 0) return targetZones[0] === zone ? 1 : 0;
    return targetZones.filter((target) => target === zone).length / targetZones.length;
  },

  lessonFor: ({ score, subject }) => lessonForLosses(score, subject),
};
