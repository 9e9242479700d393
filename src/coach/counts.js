import { splitByConditions } from './conditions';
import { accuracyOf } from './numbers';
import { oncePer } from './oncePer';
import { ZONES } from './zones';

// A count is { shots, goals, saved, missed, wrongZone, timedOut }. `wrongZone` is the part of
// `saved` that was at an empty goal, and `timedOut` the part of `missed` that ran out of time.

const emptyCount = () => ({ shots: 0, goals: 0, saved: 0, missed: 0, wrongZone: 0, timedOut: 0 });

export const NO_ZONE = 0;
const ANY_ZONE = 10;
const EVERYWHERE = [ANY_ZONE];

// A tally holds four numbers for each zone, and then for all of them together.
const [GOAL, SAVED, MISSED, TIMED_OUT, KINDS] = [0, 1, 2, 3, 4];
const EMPTY_TALLY = Array((ANY_ZONE + 1) * KINDS).fill(0);

const tallyOf = oncePer((shots) => {
  const tally = EMPTY_TALLY.slice();
  for (let index = 0; index < shots.length; index += 1) {
    const { zone, outcome, timedOut } = shots[index];
    let kind = GOAL;
    if (outcome === 'saved') kind = SAVED;
    else if (outcome === 'miss') kind = timedOut ? TIMED_OUT : MISSED;
    tally[(zone ?? NO_ZONE) * KINDS + kind] += 1;
    tally[ANY_ZONE * KINDS + kind] += 1;
  }
  return tally;
});

function addZone(count, tally, zone, { keeper }) {
  const at = zone * KINDS;
  const goals = tally[at + GOAL];
  const saved = tally[at + SAVED];
  const missed = tally[at + MISSED] + tally[at + TIMED_OUT];
  count.shots += goals + saved + missed;
  count.goals += goals;
  count.saved += saved;
  count.missed += missed;
  count.timedOut += tally[at + TIMED_OUT];
  if (!keeper) count.wrongZone += saved;
}

const sumOfTallies = oncePer((history) => {
  const total = EMPTY_TALLY.slice();
  for (const { shots } of history) {
    const tally = tallyOf(shots);
    for (let at = 0; at < total.length; at += 1) total[at] += tally[at];
  }
  return total;
});

/** As countOutcomes(), for sessions in the same conditions. Counting them again costs nothing. */
export function countAlike(history, zones = EVERYWHERE) {
  const count = emptyCount();
  if (history.length === 0) return count;
  for (const zone of zones) addZone(count, sumOfTallies(history), zone, history[0].session);
  return count;
}

/** A count for each zone, by its number. The first is for the shots that had no zone. */
export function countByZone(history) {
  const counts = [NO_ZONE, ...ZONES].map(emptyCount);
  for (const alike of Object.values(splitByConditions(history))) {
    const tally = sumOfTallies(alike);
    counts.forEach((count, zone) => addZone(count, tally, zone, alike[0].session));
  }
  return counts;
}

/** The count of a history's shots at some `zones`, or of all its shots. */
export function countOutcomes(history, zones = EVERYWHERE) {
  const count = emptyCount();
  for (let index = 0; index < history.length; index += 1) {
    const { session, shots } = history[index];
    const tally = tallyOf(shots);
    for (let place = 0; place < zones.length; place += 1) {
      addZone(count, tally, zones[place], session);
    }
  }
  return count;
}

const COUNTED = Object.keys(emptyCount());

export function addCounts(counts) {
  const sum = emptyCount();
  for (const count of counts) for (const name of COUNTED) sum[name] += count[name];
  return sum;
}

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
