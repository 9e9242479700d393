import * as fc from 'fast-check';

import { seeded } from '../../test/arbitraries';
import { percent, shares } from './numbers';

test.each([
  [23, 40, 58],
  [1, 8, 13],
  [1, 3, 33],
  [0, 5, 0],
  [0, 0, null],
])('%i of %i is %p percent', (part, whole, expected) => {
  expect(percent(part, whole)).toBe(expected);
});

test('shares go by largest remainder', () => {
  expect(shares([127, 57, 95])).toEqual([46, 20, 34]);
  expect(shares([1, 1, 1])).toEqual([34, 33, 33]);
  expect(shares([0, 0, 0])).toEqual([0, 0, 0]);
});

test('three shares add to 100, each within a point of the truth', () => {
  const counts = fc.tuple(fc.integer({ min: 1, max: 1e5 }), fc.nat(500), fc.nat(9));
  const property = fc.property(counts, (parts) => {
    const whole = parts[0] + parts[1] + parts[2];
    const result = shares(parts);
    expect(result[0] + result[1] + result[2]).toBe(100);
    result.forEach((share, i) =>
      expect(Math.abs(share - (100 * parts[i]) / whole)).toBeLessThan(1),
    );
  });
  fc.assert(property, seeded(300));
});
