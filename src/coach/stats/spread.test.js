import * as fc from 'fast-check';

import { anyShots, seeded } from '../../test/arbitraries';
import { NOW, kicks, pickFrom, randomFrom } from '../../test/histories';
import * as naive from '../../test/naive';
import { TODAY, historyFrom, withAll } from '../../test/shots';
import { COMPARISONS, spreadOf } from './spread';
import { MODES, PERIODS, summarise, tallyOfPeriod } from './stats';

const DATE = NOW.slice(0, 10);
const PLAIN = { period: 'all', mode: 'all', freeOnly: false, compare: null, foot: 'right' };
const spread = (shots, options) => spreadOf(historyFrom(shots), TODAY, { ...PLAIN, ...options });
const zoned = (shots) => shots.filter(({ zone }) => zone !== null);

/** The shots that the bars should show, and those of the outline. */
function naiveSides(all, { period, mode, freeOnly, compare }) {
  const shots = all.filter(({ drill }) => !(freeOnly && drill));
  const inPeriod = period === 'all' ? shots : naive.inDays(shots, DATE, period);
  const own = naive.inMode(inPeriod, mode);
  const [normal, pressure] = ['normal', 'pressure'].map((one) => naive.inMode(inPeriod, one));
  const sides = {
    before: [
      own,
      period === 'all' ? [] : naive.inMode(naive.inDays(shots, DATE, period, period), mode),
    ],
    pressure: mode === 'pressure' ? [pressure, normal] : [normal, pressure],
    worldCup: [own],
  }[compare];
  const allowed = sides?.every((side) => zoned(side).length >= 10) ?? false;
  return allowed ? { own: sides[0], other: sides[1], compare } : { own, compare: null };
}

test('every filter, comparison and the drill switch agree with a shot-by-shot count', () => {
  const cases = PERIODS.flatMap((period) => MODES.map((mode) => ({ period, mode })))
    .flatMap((filter) => [null, ...COMPARISONS].map((compare) => ({ ...filter, compare })))
    .flatMap((filter) => [false, true].map((freeOnly) => ({ ...PLAIN, ...filter, freeOnly })));
  const property = fc.property(anyShots, (shots) => {
    const history = historyFrom(shots);
    for (const options of cases) {
      const result = spreadOf(history, TODAY, options);
      const { own, other, compare } = naiveSides(shots, options);
      expect(result.compare).toBe(compare);
      expect(result.unzonedShots).toBe(own.length - zoned(own).length);
      for (const bar of [...result.directions, ...result.heights]) {
        const zones = naive.BANDS[bar.band];
        expect(bar).toMatchObject(naive.count(naive.inZones(own, zones)));
        expect(Math.abs(bar.share - (100 * bar.shots) / (zoned(own).length || 1))).toBeLessThan(1);
        if (other) expect(bar.other).toMatchObject(naive.count(naive.inZones(other, zones)));
      }
      if (options.compare === null && !options.freeOnly) {
        expect(summarise(tallyOfPeriod(history, TODAY, options.period), options.mode)).toEqual(
          naive.summary(own),
        );
      }
    }
  });
  fc.assert(property, seeded(25));
});

describe('the takeaway', () => {
  function percentTold(kinds, shots, [left, center]) {
    const random = randomFrom(shots);
    const shot = () => {
      const roll = random();
      const band = roll < left ? 'left' : roll < left + center ? 'center' : 'right';
      return {
        zone: pickFrom(random, naive.BANDS[band]),
        outcome: random() < 0.7 ? 'goal' : 'miss',
      };
    };
    const players = Array.from({ length: 500 }, () => spread(Array.from({ length: shots }, shot)));
    return players.filter(({ takeaway }) => kinds(takeaway)).length / 5;
  }

  test.each([
    [60, [1 / 3, 1 / 3]],
    [60, [0.4, 0.2]],
    [60, [0.5, 0]],
    [300, [0.4, 0.2]],
  ])('misleads at most 5%% of players with no lean: %i shots, left and center %j', (shots, aim) => {
    expect(percentTold(({ kind }) => kind !== 'noLean', shots, aim)).toBeLessThanOrEqual(5);
  });

  test.each([0.175, 0.13])(
    'finds 65%% left in 60 shots at least 80%% of the time, center %p',
    (center) => {
      const leansLeft = ({ kind, band }) => kind === 'lean' && band === 'left';
      expect(percentTold(leansLeft, 60, [0.65, center])).toBeGreaterThanOrEqual(80);
    },
  );

  test('names a costly height, and a lean to the center', () => {
    const costly = [1, 3].flatMap((zone) => [...kicks(zone, 10, 2), ...kicks(zone + 6, 15, 13)]);
    expect(spread(costly).takeaway).toEqual({
      kind: 'costlyHeight',
      band: 'high',
      accuracy: 20,
      elsewhere: 87,
    });
    expect(spread([...kicks(8, 20), ...kicks(7, 3), ...kicks(9, 3)]).takeaway).toMatchObject({
      kind: 'lean',
      band: 'center',
    });
  });
});

test('a bar is judged from five attempts, and knows its weakest zone', () => {
  const [left, center] = spread([
    ...kicks(1, 2, 0),
    ...kicks(7, 3, 2, 'saved'),
    ...kicks(5, 4),
  ]).directions;
  expect(left).toMatchObject({
    range: [12, 77],
    lostTo: 'misses',
    weakestZone: 1,
    side: 'natural',
  });
  expect(center).toMatchObject({ range: null, weakestZone: 5, side: null });
});

test.each([
  ['right', [46, 20, 34], ['natural', null, 'open']],
  ['left', [34, 20, 46], ['open', null, 'natural']],
  ['both', [46, 20, 34], [null, null, null]],
])('World Cup takers are matched to the foot: %s', (foot, expected, sides) => {
  const { directions, heights } = spread(kicks(7, 10), { compare: 'worldCup', foot });
  expect(directions.map(({ other }) => other.share)).toEqual(expected);
  expect(directions.map(({ side }) => side)).toEqual(sides);
  expect(heights.map(({ other }) => other.share)).toEqual([23, 31, 46]);
});

test('a comparison that cannot be made says why', () => {
  const shots = [...kicks(7, 10), ...withAll({ pressure: true }, kicks(9, 9))];
  expect(spread(shots).obstacles).toEqual({
    before: { reason: 'noPeriod' },
    pressure: { reason: 'tooFew', side: 'pressure', shots: 9 },
    worldCup: null,
  });
});
