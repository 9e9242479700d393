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

// The groups run: normal free, normal drill, pressure free, pressure drill.
const [DRILL, PRESSURE] = [PER_GROUP, 2 * PER_GROUP];
const CELLS = 4 * PER_GROUP;
const FIRST_CELL = { all: 0, normal: 0, pressure: PRESSURE };
const END_CELL = { all: CELLS, normal: PRESSURE, pressure: CELLS };

const NO_ZONE = 0;
const EVERY_ZONE = [NO_ZONE, ...ZONES];

// A plain array: copying one is several times quicker than allocating a typed one.
const ZEROS = Array.from({ length: CELLS }, () => 0);
export const emptyTally = () => ZEROS.slice();

/** Counts the shots from position `from` up to `to` into a tally. */
export function addShots(tally, shots, from, to) {
  for (let index = from; index < to; index += 1) {
    const { zone, outcome, pressure, drill, timedOut } = shots[index];
    const start = (pressure ? PRESSURE : 0) + (drill ? DRILL : 0);
    tally[start + FIRST_ZONE + (zone ?? NO_ZONE) * PER_ZONE + RESULTS[outcome]] += 1;
    tally[start + SHOTS] += 1;
    if (outcome === 'goal') tally[start + GOALS] += 1;
    else if (timedOut) tally[start + TIMEOUTS] += 1;
  }
  return tally;
}

export const tallyShots = (shots) => addShots(emptyTally(), shots, 0, shots.length);

/** A missing tally counts as an empty one. */
export function sumTallies(tallies) {
  const sum = tallies[0]?.slice() ?? emptyTally();
  for (let index = 1; index < tallies.length; index += 1) {
    const tally = tallies[index];
    for (let start = 0; tally && start < CELLS; start += PER_GROUP) {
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
  for (let start = FIRST_CELL[mode]; tally && start < END_CELL[mode]; start += PER_GROUP) {
    score.shots += tally[start + SHOTS];
    score.goals += tally[start + GOALS];
    score.timedOut += tally[start + TIMEOUTS];
  }
  return score;
}

/** Outcomes of the shots that match. `drill` picks drill shots (true) or free ones (false). */
export function countOf(tally, { zones = EVERY_ZONE, mode = 'all', drill } = {}) {
  const count = { shots: 0, goals: 0, saved: 0, missed: 0 };
  const step = drill === undefined ? PER_GROUP : 2 * PER_GROUP;
  for (let start = FIRST_CELL[mode] + (drill ? DRILL : 0); start < END_CELL[mode]; start += step) {
    for (let index = 0; tally[start + SHOTS] > 0 && index < zones.length; index += 1) {
      const cell = start + FIRST_ZONE + zones[index] * PER_ZONE;
      count.goals += tally[cell + RESULTS.goal];
      count.saved += tally[cell + RESULTS.saved];
      count.missed += tally[cell + RESULTS.miss];
    }
  }
  count.shots = count.goals + count.saved + count.missed;
  return count;
}

/** What the goals that did not come were lost to: 'saves', 'misses', 'both' or 'nothing'. */
export function lostTo({ saved, missed }) {
  if (saved + missed === 0) return 'nothing';
  if (saved === missed) return 'both';
  return saved > missed ? 'saves' : 'misses';
}
