import * as fc from 'fast-check';

import { anyShots, seeded } from '../../../test/arbitraries';
import { NOW, kicks } from '../../../test/histories';
import * as naive from '../../../test/naive';
import { TODAY, historyFrom, withAll } from '../../../test/shots';
import { FILTERS, UNFILTERED } from '../filters';
import { COMPARISONS, countFiltered, findBarDrillReason, rankZones, spreadOf } from '.';

const DATE = NOW.slice(0, 10);
const zoned = (shots) => shots.filter(({ zone }) => zone !== null);

function spread(shots, { filters, ...options } = {}) {
  const history = historyFrom(shots);
  const filtered = countFiltered(history, { ...UNFILTERED, ...filters }, TODAY);
  return spreadOf(history, TODAY, filtered, { foot: 'right', ...options });
}

/** The shots that the bars should show, and those of the outline. */
function naiveSides(all, { period, mode, against }, { freeOnly, comparison }) {
  const shots = naive.against(all, against).filter(({ drillId }) => !(freeOnly && drillId));
  const inPeriod = period === 'all' ? shots : naive.inDays(shots, DATE, period);
  const own = naive.inMode(inPeriod, mode);
  const [normal, pressure] = ['normal', 'pressure'].map((one) => naive.inMode(inPeriod, one));
  const earlier = period === 'all' ? [] : naive.inDays(shots, DATE, period, period);
  const sides = {
    before: [own, naive.inMode(earlier, mode)],
    pressure: mode === 'pressure' ? [pressure, normal] : [normal, pressure],
    worldCup: [own],
  }[comparison];
  const compared = sides?.every((side) => zoned(side).length >= 10) ?? false;
  return compared ? { own: sides[0], other: sides[1], compared } : { own, compared };
}

test('every filter, comparison and the drill switch agree with a shot-by-shot count', () => {
  const everyFilter = Object.entries(FILTERS).reduce(
    (partial, [name, { options }]) =>
      partial.flatMap((filters) => options.map((option) => ({ ...filters, [name]: option }))),
    [{}],
  );
  const everyOption = [null, ...COMPARISONS].flatMap((comparison) =>
    [false, true].map((freeOnly) => ({ comparison, freeOnly, foot: 'right' })),
  );
  const property = fc.property(anyShots, (shots) => {
    const history = historyFrom(shots);
    for (const filters of everyFilter) {
      const filtered = countFiltered(history, filters, TODAY);
      expect(filtered).toMatchObject(naive.summary(naiveSides(shots, filters, {}).own));
      for (const options of everyOption) {
        const result = spreadOf(history, TODAY, filtered, options);
        const { own, other, compared } = naiveSides(shots, filters, options);
        const bars = [...result.directions, ...result.heights];
        const countOf = (side, { band }) => naive.count(naive.inZones(side, naive.BANDS[band]));
        expect(result.otherName !== null).toBe(compared);
        expect(result.obstacle !== null).toBe(options.comparison !== null && !compared);
        expect(result.unzonedShots).toBe(own.length - zoned(own).length);
        expect(bars).toMatchObject(bars.map((bar) => countOf(own, bar)));
        if (other) expect(bars).toMatchObject(bars.map((bar) => ({ other: countOf(other, bar) })));
        const shareError = ({ share, shots: attempts }) =>
          Math.abs(share - (100 * attempts) / (zoned(own).length || 1));
        expect(Math.max(...bars.map(shareError))).toBeLessThan(1);
      }
    }
  });
  fc.assert(property, seeded(20));
});

test('the word for a stopped shot follows the sessions in the bars', () => {
  const shots = [...kicks(7, 3), ...withAll({ keeper: false, drillId: 'any' }, kicks(9, 3))];
  expect(spread(shots).against).toBe('both');
  expect(spread(shots, { freeOnly: true }).against).toBe('keeper');
  expect(spread(shots, { filters: { against: 'empty' } }).against).toBe('empty');
});

test('a bar has a likely range from five attempts', () => {
  const [left, center] = spread([...kicks(1, 2, 0), ...kicks(7, 3, 2), ...kicks(5, 4)]).directions;
  expect([left.range, center.range]).toEqual([[12, 77], null]);
});

test.each([
  ['right', [46, 20, 34], ['natural', null, 'open']],
  ['left', [34, 20, 46], ['open', null, 'natural']],
  ['both', [46, 20, 34], [null, null, null]],
])('World Cup takers are matched to the foot: %s', (foot, expected, sides) => {
  const { directions, heights } = spread(kicks(7, 10), { comparison: 'worldCup', foot });
  expect(directions.map(({ other }) => other.share)).toEqual(expected);
  expect(directions.map(({ side }) => side)).toEqual(sides);
  expect(heights.map(({ other }) => other.share)).toEqual([23, 31, 46]);
});

test.each([
  ['before', {}, { kind: 'noPeriod' }],
  ['before', { period: 7 }, { kind: 'before', shots: 0 }],
  ['pressure', {}, { kind: 'pressure', shots: 9 }],
  ['worldCup', { mode: 'pressure' }, { kind: 'pressure', shots: 9 }],
  ['worldCup', {}, null],
])(
  'the comparison %s under the filters %j has the obstacle %j',
  (comparison, filters, obstacle) => {
    const shots = [...kicks(7, 10), ...withAll({ pressure: true }, kicks(9, 9))];
    expect(spread(shots, { comparison, filters }).obstacle).toEqual(obstacle);
  },
);

test.each([
  [[...kicks(4, 4), ...kicks(6, 1, 0)], { kind: 'noneJudged' }],
  [[...kicks(4, 5), ...kicks(6, 1, 0)], { kind: 'oneJudged', only: 4 }],
  [[...kicks(4, 5), ...kicks(5, 9), ...kicks(6, 1, 0)], { kind: 'allEqual' }],
  [
    [...kicks(2, 4), ...kicks(3, 5, 2), ...kicks(6, 4, 0), ...kicks(7, 5, 4), ...kicks(9, 10, 8)],
    { kind: 'ranked', best: 9, weakest: 3 },
  ],
])('only zones with five shots are ranked: case %#', (shots, ranking) => {
  expect(rankZones(countFiltered(historyFrom(shots), UNFILTERED, TODAY).zones)).toEqual(ranking);
});

describe('a bar’s drill', () => {
  const reasonForLeft = (shots, insights = []) =>
    findBarDrillReason(spread(shots).directions[0], insights);
  const insight = (type, subject, strength = 'early') => ({ type, subject, strength });

  test.each([
    ['an empty bar', kicks(9, 5, 0), 'noShots'],
    ['0 of 1', kicks(1, 1, 0), 'noneJudged'],
    ['8 of 8', kicks(4, 8), 'nothingLost'],
    ['8 of 8 beside 0 of 4', [...kicks(4, 8), ...kicks(1, 4, 0)], 'nothingLost'],
  ])('is not offered for %s', (_name, shots, kind) => {
    expect(reasonForLeft(shots).kind).toBe(kind);
  });

  test('is for the zone that loses most goals, and knows what it loses them to', () => {
    const shots = [...kicks(1, 4, 0), ...kicks(4, 5, 3), ...kicks(7, 20, 17, 'saved')];
    expect(reasonForLeft(shots)).toMatchObject({
      kind: 'losingZone',
      zone: { zone: 7, shots: 20, goals: 17 },
      cause: 'saves',
      skipsZones: true,
    });
    expect(reasonForLeft(withAll({ keeper: false }, shots)).cause).toBe('wrongZone');
  });

  test('is the live insight’s, and an overused side comes before a weak zone in it', () => {
    const shots = [...kicks(1, 5, 1), ...kicks(7, 30, 20)];
    const [weak, overused] = [insight('weak_zone', 1), insight('predictable', 'left')];
    expect(reasonForLeft(shots, [weak])).toMatchObject({ insight: weak, zone: { shots: 5 } });
    expect(reasonForLeft(shots, [weak, overused]).insight).toBe(overused);
    const notLiveHere = [insight('weak_zone', 1, 'better'), insight('weak_zone', 3)];
    expect(reasonForLeft(shots, notLiveHere)).toMatchObject({ zone: { zone: 7 } });
  });
});
