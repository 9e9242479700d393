import { simulatePenalty } from '../../bench/penaltySimulation';
import { STRENGTH_CASES, simulateStrength } from '../../bench/strengthSimulation';

// The benchmark measures the targets. So few players can only show a rule that is far off them.
const PLAYERS = 50;
const SEED = 7;

/** Two standard errors of a percent from this many players, or one week for a median. */
const allowanceFor = (measure, target) =>
  measure.endsWith('%') ? 2 * Math.sqrt((target * (100 - target)) / PLAYERS) : 1;

test.each(STRENGTH_CASES)('$player: $measure', (strengthCase) => {
  const { measure, atLeast, atMost } = strengthCase;
  const figure = simulateStrength(strengthCase, PLAYERS, SEED);
  const missedBy = atMost ? figure - atMost : atLeast - figure;
  expect(missedBy).toBeLessThanOrEqual(allowanceFor(measure, atMost ?? atLeast));
});

test('the first choice beats the heatmap’s best cell, and keeps its promise', () => {
  const { coach, percentFewer } = simulatePenalty(1000, SEED);
  expect(percentFewer).toBeGreaterThanOrEqual(25);
  expect(Math.abs(coach.promiseError)).toBeLessThanOrEqual(3);
});
