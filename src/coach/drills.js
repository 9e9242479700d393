import { ascending, least } from 'd3-array';

import { DRILLS } from '../content';
import { lostTo, scoreOf } from './counts';
import { directionOf } from './zones';

function suits(drill, { level, foot }) {
  const footMatches = foot === 'both' || drill.feet.includes('both') || drill.feet.includes(foot);
  return footMatches && drill.levels.includes(level);
}

/** The drills for a player's level and foot. */
export const drillsFor = (profile) => DRILLS.filter((drill) => suits(drill, profile));

const drillsThatFix = (type, profile) =>
  drillsFor(profile).filter(({ fixes }) => fixes.includes(type));

/** The one-zone drill for whatever a count of that zone's shots is lost to. */
export function drillForZone(zone, count, profile) {
  const loss = lostTo(count) === 'saves' ? 'saves' : 'misses';
  return drillsThatFix('weak_zone', profile).find(
    ({ cures, targetZones }) => cures === loss && targetZones[0] === zone,
  );
}

export const drillAwayFrom = (direction, profile) =>
  drillsThatFix('predictable', profile).find(({ targetZones }) =>
    targetZones.every((zone) => directionOf(zone) !== direction),
  );

/** A drill written for one level fits better than one written for all. */
export const drillForLevel = (type, profile) =>
  least(
    drillsThatFix(type, profile),
    (a, b) => a.levels.length - b.levels.length || ascending(a.id, b.id),
  );

/** The { goals, shots } of each drill's latest finished session, by the drill's id. */
export function lastScoresByDrill(history) {
  const latest = new Map();
  for (const { session } of history) {
    if (session.drillId !== null && session.endedAt !== null) latest.set(session.drillId, session);
  }
  return new Map(Array.from(latest, ([drillId, session]) => [drillId, scoreOf([session])]));
}
