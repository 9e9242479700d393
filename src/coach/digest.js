import { dayOf } from '../clock';
import { addShot, emptyTally, sumTallies } from './tally';

// A digest is all that the rules need from a stretch of shots: its tally, a tally for each day, and
// its runs of goals. Digests of neighbouring stretches combine without a second look at the shots.

export function digestShots(shots) {
  const days = new Map();
  const run = { opening: 0, best: 0, closing: 0, unbroken: true };
  for (const shot of shots) {
    const day = dayOf(shot.takenAt, shot.utcOffset);
    let tally = days.get(day);
    if (!tally) days.set(day, (tally = emptyTally()));
    addShot(tally, shot);
    if (shot.outcome === 'goal') {
      run.closing += 1;
      if (run.closing > run.best) run.best = run.closing;
      if (run.unbroken) run.opening += 1;
    } else {
      run.closing = 0;
      run.unbroken = false;
    }
  }
  return { total: sumTallies(days.values()), days, run };
}

export function joinRuns(a, b) {
  return {
    opening: a.unbroken ? a.opening + b.opening : a.opening,
    best: Math.max(a.best, b.best, a.closing + b.opening),
    closing: b.unbroken ? a.closing + b.closing : b.closing,
    unbroken: a.unbroken && b.unbroken,
  };
}

/** Also gives `before`: for each of the digests, and then the end, the tally of all before it. */
export function combineDigests(digests) {
  let { total, days, run } = digestShots([]);
  const before = [total];
  for (const digest of digests) {
    total = sumTallies([total, digest.total]);
    before.push(total);
    run = joinRuns(run, digest.run);
    digest.days.forEach((tally, day) => {
      days.set(day, days.has(day) ? sumTallies([days.get(day), tally]) : tally);
    });
  }
  return { total, days, run, before };
}
