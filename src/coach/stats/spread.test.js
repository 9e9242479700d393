import * as fc from 'fast-check';

import { anyShots, runs, seeded } from '../../../test/arbitraries';
import { NOW, kicks } from '../../../test/histories';
import * as naive from '../../../test/naive';
import { TODAY, ago, emptyGoal, historyFrom, withAll } from '../../../test/shots';
import { EVERY_FILTER } from '../../../test/statsShown';
import { UNFILTERED } from '../filters';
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
  const shots = naive.aimed(naive.against(all, against), freeOnly ? 'free' : 'all');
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
  const everyFilter = EVERY_FILTER.filter(({ aim }) => aim === 'all');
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
        expect(result.shown.unzonedShots).toBe(own.length - zoned(own).length);
        expect(bars).toMatchObject(bars.map((bar) => countOf(own, bar)));
        if (other) expect(bars).toMatchObject(bars.map((bar) => ({ other: countOf(other, bar) })));
        const shareError = ({ share, shots: attempts }) =>
          Math.abs(share - (100 * attempts) / (zoned(own).length || 1));
        expect(Math.max(...bars.map(shareError))).toBeLessThan(1);
      }
    }
  });
  fc.assert(property, seeded(runs(6, 20)));
});

test('the word for a stopped shot follows the sessions in the bars', () => {
  const shots = [...kicks(7, 3), ...withAll({ keeper: false, drillId: 'any' }, kicks(9, 3))];
  expect(spread(shots).shown.against).toBe('both');
  expect(spread(shots, { freeOnly: true }).shown.against).toBe('keeper');
  expect(spread(shots, { filters: { against: 'empty' } }).shown.against).toBe('empty');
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

const insight = (type, subject, strength = 'early', more) => ({ type, subject, strength, ...more });
const RANKED = [
  ...kicks(2, 4),
  ...kicks(3, 5, 2),
  ...kicks(6, 4, 0),
  ...kicks(7, 5, 4),
  ...kicks(9, 10, 8),
];

test.each([
  ['one zone with five shots', [...kicks(4, 5), ...kicks(6, 4, 0)], [], { kind: 'tooFew' }],
  ['equal zones', [...kicks(4, 5), ...kicks(5, 9), ...kicks(6, 1, 0)], [], { kind: 'unclear' }],
  [
    'a keeper at one of them',
    [...emptyGoal(kicks(4, 9)), ...kicks(6, 9, 3)],
    [],
    { kind: 'unclear' },
  ],
  ['a real spread', RANKED, [], { kind: 'ranked', best: 9, weakest: 3 }],
  [
    'a weakest that has mended',
    RANKED,
    [insight('weak_zone', 3, 'better')],
    { kind: 'bestOnly', best: 9 },
  ],
  ['a best that has gone weak', RANKED, [insight('weak_zone', 9)], { kind: 'unclear' }],
])('the zones’ ranking, with %s', (_name, shots, insights, ranking) => {
  expect(rankZones(countFiltered(historyFrom(shots), UNFILTERED, TODAY), insights)).toEqual(
    ranking,
  );
});

describe('a bar’s drill', () => {
  function reasonForLeft(shots, insights = [], filters = {}) {
    const { directions, shown } = spread(shots, { filters });
    return findBarDrillReason(directions[0], shown, historyFrom(shots), insights);
  }
  const OTHERS = kicks(9, 50, 40);

  test.each([
    ['an empty bar', kicks(9, 5, 0), 'noShots'],
    ['0 of 1', kicks(1, 1, 0), 'noneJudged'],
    ['8 of 8 beside 0 of 4', [...kicks(4, 8), ...kicks(1, 4, 0)], 'noneShort'],
    [
      'a zone that loses goals, but fewer than the rest',
      [...kicks(4, 40, 36), ...OTHERS],
      'noneShort',
    ],
  ])('is not offered for %s', (_name, shots, kind) => {
    expect(reasonForLeft(shots).kind).toBe(kind);
  });

  test('is for the zone most goals short, and knows what it loses them to', () => {
    const shots = [...kicks(7, 42, 32), ...kicks(1, 14, 5, 'saved'), ...OTHERS];
    expect(reasonForLeft(shots)).toMatchObject({
      kind: 'shortZone',
      zone: { zone: 1 },
      loss: 'saves',
    });
    expect(reasonForLeft(emptyGoal(shots)).loss).toBe('wrongZone');
    expect(reasonForLeft(shots, [insight('weak_zone', 1, 'better')]).kind).toBe('mended');
  });

  test('sets a zone that is all of the period against the other days', () => {
    const shots = [...ago(20, kicks(7, 50)), ...kicks(7, 10, 2)];
    expect(reasonForLeft(shots, [], { period: 7 })).toMatchObject({
      zone: { goals: 2, shots: 10 },
    });
  });

  test('is the open insight’s, and an overused side comes before a weak zone in it', () => {
    const shots = [...kicks(1, 5, 1), ...kicks(7, 30, 20)];
    const [weak, overused] = [insight('weak_zone', 7), insight('predictable', 'left')];
    expect(reasonForLeft(shots, [weak]).insight).toBe(weak);
    expect(reasonForLeft(shots, [weak, overused]).insight).toBe(overused);
    const notOpenHere = [{ ...weak, dismissed: true }, insight('weak_zone', 3)];
    expect(reasonForLeft(shots, notOpenHere)).toMatchObject({ zone: { zone: 1 } });
  });
});
