import { simulatePenalty } from '../../bench/penaltySimulation';
import { STRENGTH_CASES, simulateStrength } from '../../bench/strengthSimulation';

// The benchmark measures the targets. So few players can only show a rule that is far off them.
const PLAYERS = 40;
const SEED = 7;
const SLACK = 1.5;

test.each(STRENGTH_CASES)('$player: $measure', (strengthCase) => {
  const { atLeast = 0, atMost = Infinity } = strengthCase;
  const figure = simulateStrength(strengthCase, PLAYERS, SEED);
  expect(figure).toBeGreaterThanOrEqual(atLeast / SLACK);
  expect(figure).toBeLessThanOrEqual(atMost * SLACK);
});

test('the first choice beats the heatmap’s best cell, and keeps its promise', () => {
  const { coach, percentFewer } = simulatePenalty(1000, SEED);
  expect(percentFewer).toBeGreaterThanOrEqual(25);
  expect(Math.abs(coach.promiseError)).toBeLessThanOrEqual(3);
});
