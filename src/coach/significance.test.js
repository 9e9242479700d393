import { leanOf, likelyRange } from './significance';

const score = (goals, shots) => ({ goals, shots });

test('a lean is in standard errors from a half, less half a shot', () => {
  expect([leanOf(60, 100), leanOf(50, 100), leanOf(0, 0)]).toEqual([1.9, -0.1, 0]);
});

test('the likely range is the Wilson interval', () => {
  expect(likelyRange(score(10, 18))).toEqual([34, 75]);
  expect(likelyRange(score(0, 5))).toEqual([0, 43]);
  expect(likelyRange(score(5, 5))).toEqual([57, 100]);
});
