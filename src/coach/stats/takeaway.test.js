import { runs } from '../../../test/arbitraries';
import { kicks, pickFrom, randomFrom } from '../../../test/histories';
import { BANDS } from '../../../test/naive';
import { TODAY, ago, emptyGoal, historyFrom, timeouts, withAll } from '../../../test/shots';
import { UNFILTERED } from '../filters';
import { findPatterns } from '../insights';
import { keeperView } from '../keeper';
import { countFiltered, keeperVerdictOf, spreadOf, takeawayOf } from '.';

function takeaway(shots) {
  const history = historyFrom(shots);
  const spread = spreadOf(history, TODAY, countFiltered(history, UNFILTERED, TODAY), {});
  return takeawayOf(spread, history, TODAY, findPatterns(history, TODAY));
}

const aimed = (left, center, right) => [...kicks(7, left), ...kicks(8, center), ...kicks(9, right)];
/** So many shots at each zone of a band, of which `goals` go in. */
const inBand = (band, shots, goals, otherwise) =>
  BANDS[band].flatMap((zone) => kicks(zone, shots, goals, otherwise));

describe('simulated players who score 70% everywhere', () => {
  const PLAYERS = runs(200, 1000);
  function percentTold(isTold, shots, [left, center]) {
    const random = randomFrom(shots);
    const shot = () => {
      const roll = random();
      const band = roll < left ? 'left' : roll < left + center ? 'center' : 'right';
      return { zone: pickFrom(random, BANDS[band]), outcome: random() < 0.7 ? 'goal' : 'miss' };
    };
    const told = Array.from({ length: PLAYERS }, () =>
      takeaway(Array.from({ length: shots }, shot)),
    );
    return (100 * told.filter(isTold).length) / PLAYERS;
  }

  test.each([
    [20, [0.4, 0.2]],
    [60, [1 / 3, 1 / 3]],
    [60, [0.4, 0.2]],
    [60, [0.5, 0]],
    [300, [0.4, 0.2]],
  ])('at most 5%% hear of a lean or a cost: %i shots, left and center %j', (shots, aim) => {
    const hearsAClaim = ({ lean, cost }) => lean || cost?.goalsLost;
    expect(percentTold(hearsAClaim, shots, aim)).toBeLessThanOrEqual(5);
  });

  test.each([0.175, 0.13])('80%% with 65%% left in 60 shots hear of it: center %p', (center) => {
    const leansLeft = ({ lean }) => lean?.band === 'left';
    expect(percentTold(leansLeft, 60, [0.65, center])).toBeGreaterThanOrEqual(80);
  });
});

describe('a cost', () => {
  const SOUND_SIDES = [...inBand('center', 20, 16), ...inBand('right', 20, 16)];

  test('is a side’s or a height’s if all its zones share it', () => {
    expect(takeaway([...inBand('left', 20, 8, 'saved'), ...SOUND_SIDES]).cost).toMatchObject({
      band: 'left',
      accuracy: 40,
      elsewhere: 80,
      loss: 'saves',
    });
    const high = [...inBand('high', 10, 2), ...inBand('low', 15, 13)];
    expect(takeaway(high).cost).toMatchObject({
      band: 'high',
      accuracy: 20,
      elsewhere: 87,
      loss: 'misses',
    });
  });

  test('is one zone’s if that explains it', () => {
    const left = [...kicks(1, 20, 16), ...kicks(4, 20, 19), ...kicks(7, 40, 8)];
    expect(takeaway([...left, ...SOUND_SIDES]).cost).toMatchObject({
      zone: 7,
      goalsLost: 25,
      isEarly: false,
    });
  });

  test('is no side’s when the best zone is on it', () => {
    const left = [...kicks(1, 30, 9), ...kicks(4, 10, 10), ...kicks(7, 30, 8)];
    expect(takeaway([...left, ...SOUND_SIDES]).cost).toMatchObject({ zone: 7 });
  });

  test('is put down to the keeper when each side does as well in the same conditions', () => {
    const keeper = [...inBand('left', 20, 10), ...inBand('right', 4, 2)];
    const alone = emptyGoal([...inBand('left', 4, 4), ...inBand('right', 25, 23)]);
    expect(takeaway([...keeper, ...alone]).cost).toEqual({ cause: 'keeper' });
  });

  test('is no side’s when that side is only aimed higher', () => {
    const left = [...kicks(1, 60, 18), ...kicks(7, 10, 8)];
    const right = [...kicks(3, 10, 3), ...kicks(9, 60, 48)];
    expect(takeaway([...left, ...right]).cost.band).not.toBe('left');
  });

  test.each([
    ['a zone that is better lately', kicks(1, 55, 11), kicks(1, 30)],
    ['a side that has mended', inBand('left', 40, 20), inBand('left', 10, 8)],
  ])('is not told of %s', (_name, old, lately) => {
    expect(
      takeaway([...ago(70, [...old, ...SOUND_SIDES]), ...lately, ...SOUND_SIDES]).cost,
    ).toBeNull();
  });

  test('too small to matter is not told, however sure', () => {
    const shots = [...kicks(7, 10_600, 7420), ...kicks(9, 9400, 6860), ...aimed(15, 0, 15)];
    expect(takeaway(shots)).toMatchObject({ lean: null, cost: null });
  });
});

const drilled = (shots) => withAll({ drillId: 'unreadable-right' }, shots);

test.each([
  ['an even spread', aimed(12, 6, 12), null],
  ['what could be luck', aimed(19, 0, 11), null],
  [
    'the chart’s, with no card',
    [...aimed(60, 0, 0), ...aimed(14, 6, 10)],
    { kind: 'chart', hits: 74, shots: 90 },
  ],
  ['its card’s numbers', aimed(3, 20, 3), { kind: 'early', band: 'center', hits: 20, shots: 26 }],
  ['its card’s strength', aimed(0, 10, 90), { kind: 'clear', band: 'right', hits: 30, shots: 30 }],
  ['one that has turned', aimed(90, 0, 25), null],
  ['one that has gone', [...aimed(60, 0, 0), ...aimed(8, 8, 14)], null],
  ['drills', drilled(aimed(60, 0, 0)), null],
  [
    'the free shots alone',
    [...aimed(30, 0, 0), ...drilled(aimed(0, 15, 15))],
    { kind: 'freeShots', hits: 30, shots: 30 },
  ],
])('the lean, for %s', (_name, shots, lean) => {
  expect(takeaway(shots)).toMatchObject({ lean });
});

test.each([
  ['oneWay', aimed(19, 0, 11)],
  ['mixed', aimed(18, 0, 12)],
  ['tooFew', aimed(19, 0, 0)],
  ['noZones', timeouts(30)],
  ['oneWay', [...aimed(12, 0, 0), ...timeouts(18)]],
])('the last shots amount to %s', (verdict, shots) => {
  expect(keeperVerdictOf(keeperView(historyFrom(shots), TODAY))).toBe(verdict);
});
