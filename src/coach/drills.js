import { DRILLS } from '../content';
import { DETECTORS } from './detectors';

const byId = (a, b) => (a.id < b.id ? -1 : 1);

function suits(drill, { level, foot }) {
  const footMatches = foot === 'both' || drill.feet.includes('both') || drill.feet.includes(foot);
  return footMatches && drill.levels.includes(level);
}

/** The drills that address a pattern and suit the player, best first. */
export function drillsFor(type, subject, profile) {
  const fit = (drill) => DETECTORS[type].fit(drill, subject);
  return DRILLS.filter(
    (drill) => drill.fixes.includes(type) && suits(drill, profile) && fit(drill) > 0,
  ).sort((a, b) => fit(b) - fit(a) || byId(a, b));
}

/**
 * The drill to do next, and the insight behind it if there is one. Otherwise: a match for the
 * player's goal, then the least recently used, then id. `lastUse` maps a drill's id to a number
 * that is higher for a later use.
 */
export function recommendDrill(profile, insights, lastUse) {
  const insight = insights.find(({ dismissed }) => !dismissed);
  if (insight) return { drill: DRILLS.find(({ id }) => id === insight.drillId), insight };
  const forGoal = (drill) => (drill.goals.includes(profile.goal) ? 1 : 0);
  const used = (drill) => lastUse.get(drill.id) ?? 0;
  const [drill] = DRILLS.filter((candidate) => suits(candidate, profile)).sort(
    (a, b) => forGoal(b) - forGoal(a) || used(a) - used(b) || byId(a, b),
  );
  return { drill, insight: null };
}

/** Where the next shot goes. It follows from the count alone, so Undo and Resume stay right. */
export const hintedZone = ({ targetZones }, shotsSoFar) =>
  targetZones[shotsSoFar % targetZones.length];

/** How many of a drill's shots go to each of its zones. */
export function shotsPerZone(drill) {
  const shots = {};
  for (let shot = 0; shot < drill.shotCount; shot += 1) {
    const zone = hintedZone(drill, shot);
    shots[zone] = (shots[zone] ?? 0) + 1;
  }
  return shots;
}
