import { ascending, least } from 'd3-array';

import { DRILLS } from '../content';
import { lostTo } from './counts';
import { ownZoneOf } from './drillPlan';

function suits(drill, { level, foot }) {
  const footMatches = foot === 'both' || drill.feet.includes('both') || drill.feet.includes(foot);
  return footMatches && drill.levels.includes(level);
}

/** The drills for a player's level and foot. */
export const drillsFor = (profile) => DRILLS.filter((drill) => suits(drill, profile));

const drillsThatFix = (type, profile) =>
  drillsFor(profile).filter(({ fixes }) => fixes.includes(type));

const zoneDrillFor = (loss, zone, profile) =>
  drillsFor(profile).find((drill) => drill.cures === loss && ownZoneOf(drill) === zone);

export const aimDrillFor = (zone, profile) => zoneDrillFor('misses', zone, profile);

/** The one-zone drill for whatever a count of that zone's shots is lost to. */
export const drillForZone = (zone, count, profile) =>
  zoneDrillFor(lostTo(count) === 'saves' ? 'saves' : 'misses', zone, profile);

/** The drills for a type of insight. One written for a single level fits better than one for all. */
export const planForLevel = (type, profile) => ({
  ownDrill: least(drillsThatFix(type, profile), ({ levels }) => levels.length),
  isAddressedBy: ({ fixes }) => fixes.includes(type),
});

/**
 * When each drill was last finished, and each subject last drilled, by its id. The time is a
 * session's id, since those rise with use whatever the clock said.
 */
export function lastUsesIn(history) {
  const uses = { latest: 0, drills: {}, subjects: {} };
  for (const { session } of history) {
    const { id, drillId, subjectId, endedAt } = session;
    if (drillId === null || endedAt === null) continue;
    uses.latest = Math.max(uses.latest, id);
    uses.drills[drillId] = Math.max(uses.drills[drillId] ?? 0, id);
    if (subjectId) uses.subjects[subjectId] = Math.max(uses.subjects[subjectId] ?? 0, id);
  }
  return uses;
}

/** Of the drills that suit a player alone and `qualify`: goal match, least recently used, then id. */
export function chooseDrill(profile, uses, qualifies = () => true) {
  const matchesGoal = ({ goals }) => (goals.includes(profile.goal) ? 1 : 0);
  const lastUseOf = ({ id }) => uses.drills[id] ?? 0;
  return least(
    drillsFor(profile).filter((drill) => !drill.needsKeeper && qualifies(drill)),
    (a, b) =>
      matchesGoal(b) - matchesGoal(a) || lastUseOf(a) - lastUseOf(b) || ascending(a.id, b.id),
  );
}
