import { sum } from 'd3-array';

import { inConditions } from './conditions';
import { addCounts, countByZone } from './counts';
import { compareFairly } from './fairComparison';
import { between } from './history';
import { RECENT_DAYS } from './recent';
import { ZONES, directionOf, heightOf, zonesOf } from './zones';

/** The center only beats a keeper who dives, which a log cannot show. */
export const SIDE_ZONES = ZONES.filter((zone) => directionOf(zone) !== 'center');

// What a shot counts for until it is so many days old. For a player who trains steadily, all the
// older shots together count for less than the last eight weeks.
const SPELLS = [
  { days: RECENT_DAYS, weight: 1 },
  { days: 84, weight: 0.5 },
  { days: 112, weight: 0.25 },
  { days: 182, weight: 0.1 },
  { days: 364, weight: 0.04 },
  { days: Infinity, weight: 0.005 },
];

/** The standard errors by which a zone's recent shots differ from its older ones, to replace them. */
const CHANGE_LIMIT = 2;

// The shots at which a row's or a column's own score counts for half, and a zone's.
const BAND_WEIGHT = 40;
const ZONE_WEIGHT = 60;

function findChangedZones(history, today) {
  const recent = between(history, today - RECENT_DAYS + 1, Infinity);
  const older = between(history, -Infinity, today - RECENT_DAYS);
  return SIDE_ZONES.filter((zone) => {
    const [now, before] = [recent, older].map((part) => ({ history: part, zones: [zone] }));
    return compareFairly(now, before, { limit: CHANGE_LIMIT }).finding !== null;
  });
}

/** A count for each spell, mode and zone, with the `weight` of its shots. */
const listCounts = (history, today, changedZones) =>
  SPELLS.flatMap(({ days, weight }, index) => {
    const isRecent = index === 0;
    const lastDay = isRecent ? Infinity : today - SPELLS[index - 1].days;
    const spell = between(history, today - days + 1, lastDay);
    return [false, true].flatMap((pressure) =>
      countByZone(inConditions(spell, { pressure }))
        .map((count, zone) => ({ ...count, zone, pressure, weight }))
        .filter(({ zone, shots }) => shots > 0 && (isRecent || !changedZones.includes(zone))),
    );
  });

const fadedSum = (counts, valueOf) => sum(counts, (count) => count.weight * valueOf(count));
const fadedShots = (counts) => fadedSum(counts, ({ shots }) => shots);
const fadedGoals = (counts) => fadedSum(counts, ({ goals }) => goals);
const atZones = (counts, zones) => counts.filter(({ zone }) => zones.includes(zone));
const inMode = (counts, pressure) => counts.filter((count) => count.pressure === pressure);

/**
 * A zone's `edge` over the player's usual rate, pulled towards its row's and its column's, and its
 * `chance` of a goal. The countdown has a usual rate of its own, so rehearsing a zone costs it nothing.
 */
function rateZone(zone, counts) {
  const [normalRate, countdownRate] = [false, true]
    .map((pressure) => inMode(counts, pressure))
    .map((alike) => fadedGoals(alike) / fadedShots(alike));
  const usualGoals = (some) =>
    fadedSum(some, ({ shots, pressure }) => shots * (pressure ? countdownRate : normalRate));
  const edgeOf = (some, likelyEdge, weight) =>
    (fadedGoals(some) - usualGoals(some) + likelyEdge * weight) / (fadedShots(some) + weight);

  const edgeOfBands = sum([heightOf(zone), directionOf(zone)], (band) =>
    edgeOf(atZones(counts, zonesOf(band)), 0, BAND_WEIGHT),
  );
  const own = atZones(counts, [zone]);
  const edge = edgeOf(own, edgeOfBands, ZONE_WEIGHT);
  return { edge, chance: usualGoals(own) / fadedShots(own) + edge };
}

const totalsOf = (counts) => ({ ...addCounts(counts), countdown: addCounts(inMode(counts, true)) });

/**
 * What one kind of session says about the sides: its count, the part of it under the `countdown`,
 * and the same for each of its `zones`. A zone that `isRecent` has clearly changed, and so leaves
 * out its older shots.
 */
export function readPenaltyRecord(history, today) {
  const changedZones = findChangedZones(history, today);
  const counts = listCounts(history, today, changedZones);
  return {
    ...totalsOf(counts),
    fadedShots: fadedShots(counts),
    zones: SIDE_ZONES.map((zone) => ({
      zone,
      isRecent: changedZones.includes(zone),
      ...totalsOf(atZones(counts, [zone])),
      ...rateZone(zone, counts),
    })),
  };
}
