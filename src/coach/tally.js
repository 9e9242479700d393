import { ZONES } from './zones';

// A tally counts shots by mode, drill or not, zone and result, in one flat array. Tallies add and
// subtract, so every statistic is read from a few of them and never from the shots.
//
// There is a group of cells for each mode and drill-or-not. A group opens with its shots, goals and
// timeouts, so an empty one is skipped and a walk over thousands of days reads little from each.

const [SHOTS, GOALS, TIMEOUTS] = [0, 1, 2];
const FIRST_ZONE = 3;
const RESULTS = { goal: 0, saved: 1, miss: 2 };
const PER_ZONE = 3;
const PER_GROUP = FIRST_ZONE + 10 * PER_ZONE;

const GROUPS = [false, true].flatMap((pressure) =>
  [false, true].map((drill) => ({ drill, start: groupStart(pressure, drill) })),
);
const GROUPS_IN = { all: GROUPS, normal: GROUPS.slice(0, 2), pressure: GROUPS.slice(2) };

const NO_ZONE = 0;
const EVERY_ZONE = [NO_ZONE, ...ZONES];

function groupStart(pressure, drill) {
  return ((pressure ? 2 : 0) + (drill ? 1 : 0)) * PER_GROUP;
}

// A plain array: copying one is several times quicker than allocating a typed one.
const ZEROS = Array.from({ length: GROUPS.length * PER_GROUP }, () => 0);
export const emptyTally = () => ZEROS.slice();

export function addShot(tally, { zone, outcome, pressure, drill, timedOut }) {
  const start = groupStart(pressure, drill);
  tally[start + FIRST_ZONE + (zone ?? NO_ZONE) * PER_ZONE + RESULTS[outcome]] += 1;
  tally[start + SHOTS] += 1;
  if (outcome === 'goal') tally[start + GOALS] += 1;
  else if (timedOut) tally[start + TIMEOUTS] += 1;
}

export function tallyShots(shots) {
  const tally = emptyTally();
  for (const shot of shots) addShot(tally, shot);
  return tally;
}

/** A missing tally counts as an empty one. */
export function sumTallies([first, ...rest]) {
  const sum = first?.slice() ?? emptyTally();
  for (const tally of rest) {
    for (let start = 0; tally && start < sum.length; start += PER_GROUP) {
      const end = tally[start + SHOTS] > 0 ? start + PER_GROUP : start;
      for (let cell = start; cell < end; cell += 1) sum[cell] += tally[cell];
    }
  }
  return sum;
}

export const subtractTally = (whole, part) => whole.map((count, cell) => count - part[cell]);

/** Shots, goals and timeouts in a mode: 'all', 'normal' or 'pressure'. A missing tally is zero. */
export function scoreOf(tally, mode = 'all') {
  const score = { shots: 0, goals: 0, timedOut: 0 };
  if (!tally) return score;
  for (const { start } of GROUPS_IN[mode]) {
    score.shots += tally[start + SHOTS];
    score.goals += tally[start + GOALS];
    score.timedOut += tally[start + TIMEOUTS];
  }
  return score;
}

/** Outcomes of the shots that match. `drill` picks drill shots (true) or free ones (false). */
export function countOf(tally, { zones = EVERY_ZONE, mode = 'all', drill } = {}) {
  let [goals, saved, missed] = [0, 0, 0];
  for (const group of GROUPS_IN[mode]) {
    if (tally[group.start + SHOTS] === 0 || group.drill !== (drill ?? group.drill)) continue;
    for (const zone of zones) {
      const cell = group.start + FIRST_ZONE + zone * PER_ZONE;
      goals += tally[cell + RESULTS.goal];
      saved += tally[cell + RESULTS.saved];
      missed += tally[cell + RESULTS.miss];
    }
  }
  return { shots: goals + saved + missed, goals, saved, missed };
}

/** What the goals that did not come were lost to: 'saves', 'misses', 'both' or 'nothing'. */
export function lostTo({ saved, missed }) {
  if (saved + missed === 0) return 'nothing';
  if (saved === missed) return 'both';
  return saved > missed ? 'saves' : 'misses';
}
