import { drillOf, ownZoneOf, shotsPerZone } from './drillPlan';
import { directionOf, isHigher, zonesOf } from './zones';

// A zone that is out of reach is built up to, through the zones beneath it.

export const KICKS_A_STEP = 6;
export const GOALS_TO_MOVE_UP = 4;
const MISSES_TO_MOVE_DOWN = 5;

const aimZoneOf = (drill) => (drill.cures === 'misses' ? ownZoneOf(drill) : null);

/**
 * The step that a drill for the ladder's zone can pass or fail, if any: its own, which the player
 * may choose out of turn, or else the current one if it calls that often enough.
 */
export function stepTestedBy(drill, { steps, step }) {
  if (steps.includes(aimZoneOf(drill))) return aimZoneOf(drill);
  return shotsPerZone(drill)[step] >= KICKS_A_STEP ? step : null;
}

// The current step's own drill counts whatever it was done for.
function stepTriedIn(session, ladder, subjectId) {
  const drill = drillOf(session);
  if (!drill || session.endedAt === null) return null;
  const counts = session.subjectId === subjectId || aimZoneOf(drill) === ladder.step;
  return counts ? stepTestedBy(drill, ladder) : null;
}

function scoreAtStep(session, zone) {
  const kicks = session.shots
    .slice(0, drillOf(session).shotCount)
    .filter((shot) => shot.zone === zone)
    .slice(0, KICKS_A_STEP);
  return { shots: kicks.length, goals: kicks.filter(({ outcome }) => outcome === 'goal').length };
}

function afterTry({ steps, step, passed }, zone, { goals, shots }) {
  const [tried, current] = [zone, step].map((one) => steps.indexOf(one));
  if (goals >= GOALS_TO_MOVE_UP) {
    const next = steps[Math.max(current, tried + 1)] ?? zone;
    return { step: next, passed: [...passed, zone], move: next === step ? 'passed' : 'up' };
  }
  if (shots - goals < MISSES_TO_MOVE_DOWN) {
    // The top step can be passed and then tried again, and its tick follows the latest whole try.
    const isLost = zone === step && shots === KICKS_A_STEP;
    return { move: 'stayed', passed: passed.filter((one) => !isLost || one !== zone) };
  }
  const next = steps[Math.max(0, Math.min(current, tried - 1))];
  const move = tried === 0 ? 'closer' : next === step ? 'stayed' : 'down';
  return { step: next, passed: passed.filter((one) => isHigher(next, one)), move };
}

/**
 * The ladder to `zone` after some `sessions`: its `steps` from the ground up, the current `step`,
 * those `passed`, and the `lastTry`, as { sessionId, zone, goals, shots, move }. A move is 'up',
 * 'down', 'stayed', 'passed' with no step to gain, or 'closer' for a failure at the bottom.
 */
export function climbLadder(zone, subjectId, sessions) {
  const steps = zonesOf(directionOf(zone))
    .filter((other) => !isHigher(other, zone))
    .reverse();
  return sessions.reduce(
    (ladder, session) => {
      const tried = stepTriedIn(session, ladder, subjectId);
      if (tried === null) return ladder;
      const score = scoreAtStep(session, tried);
      const { move, ...changes } = afterTry(ladder, tried, score);
      const lastTry = { sessionId: session.id, zone: tried, ...score, move };
      return score.shots === 0 ? ladder : { ...ladder, ...changes, lastTry };
    },
    { steps, step: zone, passed: [], lastTry: null },
  );
}

/** What there is to do at one of a ladder's steps: 'up', 'pass', 'closer', or nothing once 'passed'. */
export function taskAtStep({ steps, step, passed, lastTry }, zone) {
  if (passed.includes(zone)) return 'passed';
  if (lastTry?.move === 'closer' && lastTry.zone === zone) return 'closer';
  return zone === steps.at(-1) || isHigher(step, zone) ? 'pass' : 'up';
}
