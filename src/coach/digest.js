import { weakMapMemoize } from 'reselect';

import { dayOf, weekOf } from '../clock';
import { addShots, emptyTally, sumTallies } from './tally';

// A digest is all that the rules need from a stretch of shots: its tally, its runs of goals, and a
// tally for each day. Digests of neighbouring stretches combine without a second look at the shots.
//
// Days are kept by the quarter: `quarters` maps a quarter's number to a map from day to tally.
// Combining keeps each quarter that only one side has, so what was worked out from it still holds.

export const WEEKS_A_QUARTER = 13;
export const quarterOfWeek = (week) => Math.floor(week / WEEKS_A_QUARTER);
export const quarterOf = (day) => quarterOfWeek(weekOf(day));

function tallyFor(quarters, day) {
  const number = quarterOf(day);
  if (!quarters.has(number)) quarters.set(number, new Map());
  const quarter = quarters.get(number);
  if (!quarter.has(day)) quarter.set(day, emptyTally());
  return quarter.get(day);
}

function runsIn(shots) {
  let [opening, best, closing] = [null, 0, 0];
  for (let index = 0; index < shots.length; index += 1) {
    if (shots[index].outcome !== 'goal') {
      opening ??= closing;
      closing = 0;
    } else if ((closing += 1) > best) best = closing;
  }
  return { opening: opening ?? closing, best, closing, unbroken: opening === null };
}

/** Given the `days` that they were taken on, the shots need no times. */
export function digestShots(shots, days = shots.map((one) => dayOf(one.takenAt, one.utcOffset))) {
  const quarters = new Map();
  for (let from = 0, to = 0; from < days.length; from = to) {
    const day = days[from];
    while (days[to] === day) to += 1;
    addShots(tallyFor(quarters, day), shots, from, to);
  }
  const total = sumTallies([...quarters.values()].flatMap((quarter) => [...quarter.values()]));
  return { total, run: runsIn(shots), quarters };
}

function joinRuns(a, b) {
  return {
    opening: a.unbroken ? a.opening + b.opening : a.opening,
    best: Math.max(a.best, b.best, a.closing + b.opening),
    closing: b.unbroken ? a.closing + b.closing : b.closing,
    unbroken: a.unbroken && b.unbroken,
  };
}

const joinQuarters = weakMapMemoize((early, late) => {
  const joined = new Map(early);
  late.forEach((tally, day) => {
    joined.set(day, early.has(day) ? sumTallies([early.get(day), tally]) : tally);
  });
  return joined;
});

const NOTHING = digestShots([]);

/** Also gives `before`: for each of the digests, and then the end, the tally of all before it. */
export function combineDigests([first = NOTHING, ...rest]) {
  let { total, run } = first;
  const quarters = new Map(first.quarters);
  const before = [NOTHING.total, total];
  for (const digest of rest) {
    total = sumTallies([total, digest.total]);
    before.push(total);
    run = joinRuns(run, digest.run);
    digest.quarters.forEach((late, number) => {
      const early = quarters.get(number);
      quarters.set(number, early ? joinQuarters(early, late) : late);
    });
  }
  return { total, run, quarters, before };
}
