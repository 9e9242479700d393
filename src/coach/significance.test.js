import * as fc from 'fast-check';

import { seeded } from '../../test/arbitraries';
import { binomialAtLeast, fisherBelow, likelyRange } from './significance';

function choose(n, k) {
  let ways = k < 0 || k > n ? 0n : 1n;
  for (let i = 1; i <= k; i += 1) ways = (ways * BigInt(n - k + i)) / BigInt(i);
  return ways;
}
const sum = (last, term) =>
  Array.from({ length: last + 1 }, (_, x) => term(x)).reduce((a, b) => a + b);
const score = (goals, shots) => ({ goals, shots });
const anyScore = fc.nat(120).chain((shots) => fc.nat(shots).map((goals) => score(goals, shots)));

test('both tests agree with exact whole-number arithmetic', () => {
  const property = fc.property(anyScore, anyScore, (a, b) => {
    const tosses = sum(a.shots - a.goals, (x) => choose(a.shots, x));
    expect(binomialAtLeast(a.goals, a.shots) / (Number(tosses) / 2 ** a.shots)).toBeCloseTo(1, 6);
    const goals = a.goals + b.goals;
    const tables = sum(a.goals, (x) => choose(a.shots, x) * choose(b.shots, goals - x));
    const exact = Number(tables) / Number(choose(a.shots + b.shots, goals));
    expect(fisherBelow(a, b) / exact).toBeCloseTo(1, 6);
  });
  fc.assert(property, seeded(300));
});

test('neither underflows to the wrong end on a huge history', () => {
  expect(fisherBelow(score(45_000, 50_000), score(10_000, 50_000))).toBe(1);
  expect(fisherBelow(score(10_000, 50_000), score(45_000, 50_000))).toBe(0);
  expect(fisherBelow(score(35_000, 50_000), score(35_000, 50_000))).toBeCloseTo(0.5, 1);
  expect(binomialAtLeast(10_000, 100_000)).toBe(1);
});

test('the likely range is the Wilson interval', () => {
  expect(likelyRange(score(10, 18))).toEqual([34, 75]);
  expect(likelyRange(score(0, 5))).toEqual([0, 43]);
  expect(likelyRange(score(5, 5))).toEqual([57, 100]);
});
