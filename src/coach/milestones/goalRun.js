import { between, listShots } from '../history';

const NEEDED = 10;

/** The goals, as lists of shots that went in one after another. */
function listRuns(history) {
  const runs = [[]];
  for (const { shot } of listShots(history)) {
    if (shot.outcome === 'goal') runs[runs.length - 1].push(shot);
    else runs.push([]);
  }
  return runs;
}

/** Whole days on both sides of `day`, enough to hold any run of ten that touches it. */
function daysAround(history, day) {
  const firstDay = between(history, -Infinity, day - 1).at(-NEEDED)?.day ?? -Infinity;
  const lastDay = between(history, day + 1, Infinity).at(NEEDED)?.day ?? Infinity;
  return between(history, firstDay, lastDay);
}

export default {
  key: 'goal_run_10',
  icon: 'lightning-bolt',
  needed: NEEDED,
  progress: ({ history }) => listRuns(history).reduce((best, run) => Math.max(best, run.length), 0),
  // A run that deleting or moving shots has made is no achievement, until a shot adds to it.
  canBeUnlockedBy: ({ shot, day }, { history }) =>
    shot.outcome === 'goal' &&
    listRuns(daysAround(history, day)).some((run) => run.length >= NEEDED && run.includes(shot)),
};
