import { ZONES } from './zones';

// A tally counts shots by mode, drill or not, zone and result, in one flat array. Tallies add and
// subtract, so every statistic is read from a few of them and never from the shots.

const RESULTS = { goal: 0, saved: 1, miss: 2 };
const TIMED_OUT = 3;
const PER_ZONE = 4;
const PER_GROUP = 10 * PER_ZONE;
// After the four groups come shots, goals and timeouts for each mode, so that a walk over
// thousands of days reads three numbers from each.
const NORMAL_TOTALS = 4 * PER_GROUP;
const PRESSURE_TOTALS = NORMAL_TOTALS + 3;
const SIZE = PRESSURE_TOTALS + 3;

const NO_ZONE = 0;
const EVERY_ZONE = [NO_ZONE, ...ZONES];

export const emptyTally = () => new Int32Array(SIZE);

export function addShot(tally, { zone, outcome, pressure, drill, timedOut }) {
  const group = (pressure ? 2 : 0) + (drill ? 1 : 0);
  const result = timedOut && outcome === 'miss' ? TIMED_OUT : RESULTS[outcome];
  const totals = pressure ? PRESSURE_TOTALS : NORMAL_TOTALS;
  tally[group * PER_GROUP + (zone ?? NO_ZONE) * PER_ZONE + result] += 1;
  tally[totals] += 1;
  if (result === RESULTS.goal) tally[totals + 1] += 1;
  if (result === TIMED_OUT) tally[totals + 2] += 1;
}

export function tallyShots(shots) {
  const tally = emptyTally();
  for (const shot of shots) addShot(tally, shot);
  return tally;
}

export function sumTallies(tallies) {
  const sum = emptyTally();
  for (const tally of tallies) {
    if (tally) for (let cell = 0; cell < SIZE; cell += 1) sum[cell] += tally[cell];
  }
  return sum;
}

export const subtractTally = (whole, part) => whole.map((count, cell) => count - part[cell]);

/** Shots, goals and timeouts in a mode: 'all', 'normal' or 'pressure'. A missing tally is zero. */
export function scoreOf(tally, mode = 'all') {
  const read = (cell) =>
    (mode === 'pressure' ? 0 : tally[NORMAL_TOTALS + cell]) +
    (mode === 'normal' ? 0 : tally[PRESSURE_TOTALS + cell]);
  return tally
    ? { shots: read(0), goals: read(1), timedOut: read(2) }
    : { shots: 0, goals: 0, timedOut: 0 };
}

/** Outcomes of the shots that match. `drill` picks drill shots (true) or free ones (false). */
export function countOf(tally, { zones = EVERY_ZONE, mode = 'all', drill } = {}) {
  const count = { shots: 0, goals: 0, saved: 0, missed: 0 };
  for (let group = 0; group < 4; group += 1) {
    if (mode === (group >= 2 ? 'normal' : 'pressure')) continue;
    if (drill !== undefined && drill !== (group % 2 === 1)) continue;
    for (const zone of zones) {
      const cell = group * PER_GROUP + zone * PER_ZONE;
      count.goals += tally[cell + RESULTS.goal];
      count.saved += tally[cell + RESULTS.saved];
      count.missed += tally[cell + RESULTS.miss] + tally[cell + TIMED_OUT];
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
