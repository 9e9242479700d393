import { greatest } from 'd3-array';

import { countByZone, countZones } from '../counts';
import { freeShotsOf } from '../history';
import { keeperView } from '../keeper';
import { percent } from '../numbers';
import { leanOf } from '../significance';
import { DIRECTIONS, ZONES, zonesOf } from '../zones';
import { findCost } from './cost';

// In standard errors: p = 0.011 for a side, since that is the common fault, and 0.004 for the center.
const LEAN_LIMITS = { left: 2.29, center: 2.65, right: 2.29 };
const SMALLEST_LEAN_PERCENT = 55;
const SHOTS_TO_SHOW_A_HABIT = 10;

// A side is tested against the other side, never against a third of the shots: good takers avoid
// the center, and that is no lean. The center is tested against the busier side.
function findLeanIn(history) {
  const byZone = countByZone(history);
  const aimed = DIRECTIONS.map((band) => ({ band, hits: countZones(byZone, zonesOf(band)).shots }));
  const [left, , right] = aimed.map(({ hits }) => hits);
  const { band, hits } = greatest(aimed, (one) => one.hits);
  const both = hits + { left: right, center: Math.max(left, right), right: left }[band];
  const isLean =
    percent(hits, both) >= SMALLEST_LEAN_PERCENT && leanOf(hits, both) >= LEAN_LIMITS[band];
  return isLean ? { band, hits, shots: countZones(byZone, ZONES).shots } : null;
}

/**
 * The way that the chart's free shots lean, if the latest ones still do. A Predictable card speaks
 * for it if there is one: the `kind` is then its strength, and the numbers are its own.
 */
function findLean({ shown, zonedShots }, wholeHistory, today, insights) {
  const lean = findLeanIn(freeShotsOf(shown.history));
  if (!lean) return null;
  const card = insights.find(({ type }) => type === 'predictable');
  if (card) {
    const { goals: hits, shots } = card.detail.count;
    const agrees = card.subject === lean.band && !card.detail.cause;
    return agrees ? { kind: card.strength, band: lean.band, hits, shots } : null;
  }
  if (keeperView(freeShotsOf(wholeHistory), today).direction !== lean.band) return null;
  return { ...lean, kind: lean.shots === zonedShots ? 'chart' : 'freeShots' };
}

/** What is worth saying about a spreadOf(): a `cost` from findCost(), and a `lean`. Either may be null. */
export const takeawayOf = (spread, wholeHistory, today, insights) => ({
  cost: findCost(spread, today, insights),
  lean: findLean(spread, wholeHistory, today, insights),
  isTooSoon: spread.zonedShots < SHOTS_TO_SHOW_A_HABIT,
});

/** What keeperView() amounts to: 'oneWay', 'mixed', 'noZones' or 'tooFew'. */
export function keeperVerdictOf({ isPredictable, directions, hits, shotsNeeded }) {
  if (isPredictable) return 'oneWay';
  if (hits === 0) return 'noZones';
  if (shotsNeeded > 0) return 'tooFew';
  // Shots with no zone can keep a one-sided run under the limit, and that is not a mixed one.
  return hits * 3 < directions.filter(Boolean).length * 2 ? 'mixed' : 'oneWay';
}
