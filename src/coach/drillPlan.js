import { findDrill } from '../content';

/** The drill that a session runs, with the zones that it calls. Null for a session with none. */
export function drillOf({ drillId, targetZones }) {
  const drill = findDrill(drillId);
  if (drill && targetZones) return { ...drill, targetZones };
  return drill?.targetZones ? drill : null;
}

/** The zone that a one-zone drill is for. Null for any other drill. */
export const ownZoneOf = ({ cures, targetZones }) => (cures ? targetZones[0] : null);

/** Where the next shot goes. It follows from the count alone, so Undo and Resume stay right. */
export const hintedZone = ({ targetZones }, shotsSoFar) =>
  targetZones[shotsSoFar % targetZones.length];

/** The part of a drill that the next shot is in, as { name, from, to }, if it has parts. */
export const phaseOf = ({ phases = [] }, shotsSoFar) =>
  phases.find(({ from, to }) => shotsSoFar + 1 >= from && shotsSoFar + 1 <= to) ?? null;

/** How many of a drill's shots go to each of its zones. */
export function shotsPerZone(drill) {
  const shots = {};
  for (let shot = 0; shot < drill.shotCount; shot += 1) {
    const zone = hintedZone(drill, shot);
    shots[zone] = (shots[zone] ?? 0) + 1;
  }
  return shots;
}
