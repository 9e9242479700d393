import { evenKicks, kicks } from '../../test/histories';
import { ago, emptyGoal, historyFrom, pressed, timeouts } from '../../test/shots';
import { compareFairly } from './fairComparison';

const compare = (own, other, options) =>
  compareFairly(
    { history: historyFrom(own) },
    { history: historyFrom(other) },
    { limit: 2, points: 15, ...options },
  );
const [HIGH, LOW] = [evenKicks(60, 54), evenKicks(60, 30)];
const [FEW_HIGH, FEW_LOW] = [evenKicks(10, 9), evenKicks(10, 5)];

test('in one set of conditions, the fair gap is the plain one', () => {
  const result = compare(evenKicks(18, 13), evenKicks(30, 12), { limit: 1.8 });
  expect(result).toMatchObject({ plainGap: 32, gap: 32, finding: 'higher', cause: null });
  // (13 − 18 × 25/48 − ½) ÷ √(18 × 30 × 25 × 23 ÷ (48² × 47))
  expect(result.z).toBeCloseTo(1.845, 3);
  expect(compare(evenKicks(30, 12), evenKicks(18, 13)).z).toBeCloseTo(-1.845, 3);
});

test('a finding takes both the standard errors and the points', () => {
  expect(compare(FEW_LOW, FEW_HIGH).finding).toBeNull();
  expect(compare(LOW, HIGH, { points: 40 }).finding).toBe('lower');
  expect(compare(LOW, HIGH, { points: 41 }).finding).toBeNull();
});

test.each([
  ['keeper', [...LOW, ...emptyGoal(FEW_HIGH)], [...FEW_LOW, ...emptyGoal(HIGH)], 0],
  ['emptyGoal', emptyGoal(HIGH), LOW, null],
  ['countdown', pressed(LOW), [...HIGH, ...pressed(FEW_LOW)], 0],
  ['noCountdown', HIGH, pressed(LOW), null],
  ['timeouts', [...pressed(HIGH), ...timeouts(30)], pressed(HIGH), 0],
  ['countdown', [...pressed(LOW), ...evenKicks(4, 0)], HIGH, null],
])('a gap that is only %s is put down to that', (cause, own, other, gap) => {
  expect(compare(own, other)).toMatchObject({ cause, gap, finding: null });
});

test('height by height, aiming lower is no gain', () => {
  const lower = [...kicks(1, 10, 3), ...kicks(7, 90, 72)];
  const higher = [...kicks(1, 90, 27), ...kicks(7, 10, 8)];
  const by = ['keeper', 'pressure', 'height'];
  expect(compare(lower, higher).finding).toBe('higher');
  expect(compare(lower, higher, { by })).toMatchObject({ finding: null, cause: 'lowerAim' });
});

test('a gap that the mix hides is found', () => {
  const own = [...evenKicks(20, 4), ...emptyGoal(evenKicks(100, 70))];
  const other = [...evenKicks(100, 50), ...emptyGoal(evenKicks(30, 30))];
  expect(compare(own, other)).toMatchObject({
    plainGap: 0,
    gap: -30,
    finding: 'lower',
  });
});

describe('allowing for good and bad days', () => {
  const days = (goals) => goals.flatMap((scored, day) => ago(day, evenKicks(20, scored)));
  const widening = (own, other) =>
    (compare(own, other).z / compare(own, other, { allowsForDays: true }).z) ** 2;

  test.each([
    ['starts from double', [8], [14], 2],
    ['grows with uneven sessions', [2, 18], [14], (12 + 25.6) / 7],
    ['learns nothing from perfect sessions', [20, 20, 20], [14], 2],
    ['never narrows', Array(10).fill(8), Array(10).fill(14), 1],
  ])('%s', (_name, own, other, expected) => {
    expect(widening(days(own), days(other))).toBeCloseTo(expected, 6);
  });

  test('passes over a session of timeouts', () => {
    const own = [...pressed(days([2, 18])), ...ago(5, timeouts(4))];
    expect(widening(own, pressed(days([14])))).toBeCloseTo((12 + 25.6) / 7, 6);
  });
});
