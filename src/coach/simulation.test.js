import { simulatePenalty } from '../../bench/penaltySimulation';
import { SIMULATIONS } from '../../bench/simulation';
import { runs } from '../../test/arbitraries';

// The benchmark measures the targets. So few players can only show a rule that is far off them.
const PLAYERS = runs(6, 100);
const SEED = 7;

/** Two standard errors of a percent from this many players, or one for a median. */
const allowanceFor = (measure, target) =>
  measure.endsWith('%') ? 2 * Math.sqrt((target * (100 - target)) / PLAYERS) : 1;

describe.each(Object.entries(SIMULATIONS))('%s', (_title, [cases, simulate]) => {
  test.each(cases)('$player: $measure', (row) => {
    const { measure, atLeast, atMost } = row;
    const figure = simulate(row, PLAYERS, SEED);
    const missedBy = atMost ? figure - atMost : atLeast - figure;
    expect(missedBy).toBeLessThanOrEqual(allowanceFor(measure, atMost ?? atLeast));
  });
});

test('the first choice beats the heatmap’s best cell, and keeps its promise', () => {
  const { coach, percentFewer } = simulatePenalty(runs(1500, 5000), SEED);
  expect(percentFewer).toBeGreaterThanOrEqual(runs(20, 25));
  expect(Math.abs(coach.promiseError)).toBeLessThanOrEqual(3);
});
