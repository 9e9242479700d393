import * as fc from 'fast-check';

import { anyShots, runs, seeded } from '../../../test/arbitraries';
import { DAY_MS, NOW, kicks } from '../../../test/histories';
import * as naive from '../../../test/naive';
import { TODAY, historyFrom, withAll } from '../../../test/shots';
import { FILTERS, UNFILTERED } from '../filters';
import { countFiltered, trendOf } from '.';

function trend(shots, filters) {
  const history = historyFrom(shots);
  return trendOf(countFiltered(history, { ...UNFILTERED, ...filters }, TODAY), history, TODAY);
}
const dateOf = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
const onDays = (daysAgo) => daysAgo.flatMap((ago) => withAll({ daysAgo: ago }, kicks(7, 2, 1)));
const everyThirdDay = (count, endingDaysAgo = 0) =>
  Array.from({ length: count }, (_, index) => endingDaysAgo + 3 * (count - 1 - index));

test('a rest day has no point, and the axis covers the whole period', () => {
  const shots = [...withAll({ daysAgo: 5 }, kicks(7, 4, 1)), ...kicks(7, 2)];
  const { points, ticks } = trend(shots, { period: 7 });
  expect(points.map(({ day, accuracy }) => [TODAY - day, accuracy])).toEqual([
    [5, 25],
    [0, 100],
  ]);
  expect(ticks.map((day) => TODAY - day)).toEqual([6, 4, 2, 0]);
});

test('the average pools the shots of the last five points', () => {
  const shots = [...withAll({ daysAgo: 9 }, kicks(7, 10, 0)), ...onDays([8, 6, 4, 2, 0])];
  expect(trend(shots).points.map(({ average }) => average)).toEqual([0, 8, 14, 19, 22, 50]);
});

test('a day’s average is the same whatever the period', () => {
  const goals = { 14: 9, 12: 9, 10: 9, 8: 9, 5: 2, 3: 4, 0: 6 };
  const shots = Object.entries(goals).flatMap(([daysAgo, scored]) =>
    withAll({ daysAgo: Number(daysAgo) }, kicks(7, 10, scored)),
  );
  for (const period of FILTERS.period.options) {
    expect(
      trend(shots, { period })
        .points.slice(-3)
        .map(({ average }) => average),
    ).toEqual([76, 66, 60]);
  }
});

test.each([
  ['1970', TODAY, 'before'],
  ['three years back', 1100, 'before'],
  ['2099', -26_400, 'after'],
])('a shot dated %s leaves the real months as they were', (_name, daysAgo, side) => {
  for (const days of [2, 55, 70]) {
    const real = onDays(everyThirdDay(days));
    const stray = { day: TODAY - daysAgo, shots: 1, goals: 1, accuracy: 100 };
    const { points, ticks } = trend(real);
    expect(trend([...real, ...withAll({ daysAgo }, kicks(7, 1))])).toMatchObject({
      points: points.map(({ average, ...point }) => point),
      ticks,
      [side]: [stray],
    });
  }
});

test.each([1, 3, 10])('a real break after %i days of training stays in the chart', (days) => {
  const { points, before } = trend(onDays([...everyThirdDay(days, 400), ...everyThirdDay(12)]));
  expect([points.length, before.length]).toEqual([days + 12, 0]);
});

test('shots that are all dated in the future are drawn', () => {
  expect(trend(onDays([-400, -401])).points).toHaveLength(2);
});

test('the points hold every shot once, a day each until there are over 60 days', () => {
  const anyFilters = fc.record(
    Object.fromEntries(
      Object.entries(FILTERS).map(([name, { options }]) => [name, fc.constantFrom(...options)]),
    ),
  );
  const property = fc.property(anyShots, anyFilters, (all, filters) => {
    const { period, mode, against, aim } = filters;
    const inPeriod = period === 'all' ? all : naive.inDays(all, NOW.slice(0, 10), period);
    const shots = naive.against(naive.inMode(naive.aimed(inPeriod, aim), mode), against);
    fc.pre(shots.length > 0);
    const { points, before, after, weeksPerPoint, ticks } = trend(all, filters);
    const everyPoint = [...before, ...points, ...after];
    const daysDrawn = new Set(shots.map(naive.dateOf)).size - before.length - after.length;
    expect(weeksPerPoint !== null).toBe(daysDrawn > 60);
    expect(points.length).toBeLessThanOrEqual(60);
    expect(everyPoint.reduce((sum, point) => sum + point.shots, 0)).toBe(shots.length);
    expect(points.filter(({ day }) => day < ticks[0] || day > ticks.at(-1))).toEqual([]);
    for (const { firstDay, day, average, ...score } of everyPoint) {
      const covered = naive.inDays(shots, dateOf(day), day - firstDay + 1);
      expect(naive.count(covered)).toMatchObject(score);
    }
  });
  fc.assert(property, seeded(runs(60, 150)));
});
