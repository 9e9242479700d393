import { DRILLS } from '../content';
import { ownZoneOf } from './drillPlan';
import { drillsFor } from './drills';

const GROUPS = ['countdown', 'withFriend', 'predictable', 'other'];

function groupOf({ needsKeeper, pressure, fixes }) {
  if (needsKeeper) return 'withFriend';
  if (pressure) return 'countdown';
  return fixes.includes('predictable') ? 'predictable' : 'other';
}

/**
 * Every drill, once: { forGoal, oneZone, more }. `more` is a list of { name, drills }, each of
 * which starts with the drills that suit the player.
 */
export function groupDrills(profile) {
  const suited = drillsFor(profile);
  const forGoal = suited.filter(({ goals }) => goals.includes(profile.goal));
  const rest = [...new Set([...suited, ...DRILLS])].filter(
    (drill) => !forGoal.includes(drill) && !ownZoneOf(drill),
  );
  return {
    forGoal,
    oneZone: DRILLS.filter(ownZoneOf),
    more: GROUPS.map((name) => ({ name, drills: rest.filter((drill) => groupOf(drill) === name) })),
  };
}
