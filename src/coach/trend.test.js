import * as fc from 'fast-check';

import { anyShots, seeded } from '../../test/arbitraries';
import { NOW, kicks } from '../../test/histories';
import * as naive from '../../test/naive';
import { TODAY, historyFrom, withAll } from '../../test/shots';
import { isoDate } from '../clock';
import { MODES, PERIODS } from './stats';
import { trendOf } from './trend';

test('a rest day has no point', () => {
  const shots = [...withAll({ daysAgo: 5 }, kicks(7, 4, 1)), ...kicks(7, 2)];
  const { points } = trendOf(historyFrom(shots), TODAY, { period: 7, mode: 'all' });
  expect(points.map(({ day, accuracy }) => [TODAY - day, accuracy])).toEqual([
    [5, 25],
    [0, 100],
  ]);
});

test('the points hold every shot once, a day each until there are over 60 days', () => {
  const filters = fc.record({
    period: fc.constantFrom(...PERIODS),
    mode: fc.constantFrom(...MODES),
  });
  const property = fc.property(anyShots, filters, (all, filter) => {
    const inPeriod =
      filter.period === 'all' ? all : naive.inDays(all, NOW.slice(0, 10), filter.period);
    const shots = naive.inMode(inPeriod, filter.mode);
    const { points, weeksPerPoint } = trendOf(historyFrom(all), TODAY, filter);
    expect(weeksPerPoint !== null).toBe(new Set(shots.map(naive.dateOf)).size > 60);
    expect(points.length).toBeLessThanOrEqual(60);
    expect(points.reduce((sum, point) => sum + point.shots, 0)).toBe(shots.length);
    for (const { day, ...point } of points) {
      const covered = naive.inDays(shots, isoDate(day), weeksPerPoint * 7 || 1);
      expect(naive.count(covered)).toMatchObject(point);
    }
  });
  fc.assert(property, seeded(120));
});
