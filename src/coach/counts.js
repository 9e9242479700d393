import { accuracyOf } from './numbers';
import { ZONES } from './zones';

// A count is { shots, goals, saved, missed, wrongZone, timedOut }. `wrongZone` is the part of
// `saved` that was at an empty goal, and `timedOut` the part of `missed` that ran out of time.

const emptyCount = () => ({ shots: 0, goals: 0, saved: 0, missed: 0, wrongZone: 0, timedOut: 0 });

const NO_ZONE = 0;

/** A count for each zone, by its number. The first is for the shots that had no zone. */
export function countByZone(history) {
  const counts = [NO_ZONE, ...ZONES].map(emptyCount);
  for (const { session, shots } of history) {
    for (let index = 0; index < shots.length; index += 1) {
      const { zone, outcome, timedOut } = shots[index];
      const count = counts[zone ?? NO_ZONE];
      count.shots += 1;
      if (outcome === 'goal') {
        count.goals += 1;
      } else if (outcome === 'saved') {
        count.saved += 1;
        if (!session.keeper) count.wrongZone += 1;
      } else {
        count.missed += 1;
        if (timedOut) count.timedOut += 1;
      }
    }
  }
  return counts;
}

const COUNTED = Object.keys(emptyCount());

export function addCounts(counts) {
  const sum = emptyCount();
  for (const count of counts) for (const name of COUNTED) sum[name] += count[name];
  return sum;
}

export const countOutcomes = (history) => addCounts(countByZone(history));

/** The count of some zones together, from countByZone(). */
export const countZones = (byZone, zones) => addCounts(zones.map((zone) => byZone[zone]));

/** Just { shots, goals }, for the many small groups where a whole count would be wasted. */
export function scoreOf(history) {
  const score = { shots: 0, goals: 0 };
  for (const { shots } of history) {
    score.shots += shots.length;
    for (let index = 0; index < shots.length; index += 1) {
      if (shots[index].outcome === 'goal') score.goals += 1;
    }
  }
  return score;
}

export const withAccuracy = (count) => ({ ...count, accuracy: accuracyOf(count) });

/** The totals, and the same for each zone. A shot with no zone is in the totals only. */
export function summarise(history) {
  const byZone = countByZone(history);
  return {
    ...withAccuracy(addCounts(byZone)),
    unzonedShots: byZone[NO_ZONE].shots,
    zones: ZONES.map((zone) => ({ zone, ...withAccuracy(byZone[zone]) })),
  };
}

/** What a history was shot against: 'keeper', 'empty' or 'both'. With no shots, 'keeper'. */
export function againstOf(history) {
  if (history.every(({ session }) => session.keeper)) return 'keeper';
  return history.some(({ session }) => session.keeper) ? 'both' : 'empty';
}

/**
 * What more than half of a count's lost goals went to: 'saves' (by a keeper), 'wrongZone', 'misses'
 * or 'timeouts'. Otherwise 'mixed', or 'nothing' if every shot went in.
 */
export function lostTo({ saved, missed, wrongZone, timedOut }) {
  const losses = {
    saves: saved - wrongZone,
    wrongZone,
    misses: missed - timedOut,
    timeouts: timedOut,
  };
  if (saved + missed === 0) return 'nothing';
  return Object.keys(losses).find((cause) => losses[cause] * 2 > saved + missed) ?? 'mixed';
}
