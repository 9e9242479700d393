import { kicks, pickFrom, randomFrom } from '../../../test/histories';
import { BANDS } from '../../../test/naive';
import { TODAY, historyFrom } from '../../../test/shots';
import { UNFILTERED } from '../filters';
import { keeperView } from '../keeper';
import { countFiltered, keeperVerdictOf, spreadOf, takeawayOf } from '.';

function takeaway(shots) {
  const history = historyFrom(shots);
  const spread = spreadOf(history, TODAY, countFiltered(history, UNFILTERED, TODAY), {});
  return takeawayOf(spread, keeperView(history, TODAY));
}

const aimed = (left, center, right) => [...kicks(7, left), ...kicks(8, center), ...kicks(9, right)];
const timeouts = (count) => Array(count).fill({ zone: null, outcome: 'miss', timedOut: true });

describe('simulated players who score 70% everywhere', () => {
  function percentTold(isTold, shots, [left, center]) {
    const random = randomFrom(shots);
    const shot = () => {
      const roll = random();
      const band = roll < left ? 'left' : roll < left + center ? 'center' : 'right';
      return { zone: pickFrom(random, BANDS[band]), outcome: random() < 0.7 ? 'goal' : 'miss' };
    };
    const told = Array.from({ length: 1000 }, () => takeaway(Array.from({ length: shots }, shot)));
    return told.filter(isTold).length / 10;
  }

  test.each([
    [20, [0.4, 0.2]],
    [60, [1 / 3, 1 / 3]],
    [60, [0.4, 0.2]],
    [60, [0.5, 0]],
    [300, [0.4, 0.2]],
  ])('at most 5%% hear of a lean or a cost: %i shots, left and center %j', (shots, aim) => {
    const hearsAClaim = ({ habit, costs }) => costs.length > 0 || habit.band !== null;
    expect(percentTold(hearsAClaim, shots, aim)).toBeLessThanOrEqual(5);
  });

  test.each([0.175, 0.13])('80%% with 65%% left in 60 shots hear of it: center %p', (center) => {
    const leansLeft = ({ habit }) => habit?.band === 'left';
    expect(percentTold(leansLeft, 60, [0.65, center])).toBeGreaterThanOrEqual(80);
  });
});

test('a lean says what it costs', () => {
  expect(takeaway([...kicks(8, 15), ...kicks(9, 15), ...kicks(7, 50, 15, 'saved')])).toMatchObject({
    habit: { kind: 'lean', band: 'left', hits: 50, shots: 80, accuracies: null },
    costs: [{ band: 'left', accuracy: 30, elsewhere: 100, cause: 'saves' }],
  });
  expect(takeaway([...kicks(9, 10, 7), ...kicks(7, 40, 30)])).toMatchObject({
    habit: { kind: 'lean', accuracies: { accuracy: 75, elsewhere: 70 } },
    costs: [],
  });
});

test('a costly height is told with a lean, and without one', () => {
  const side = (zone, times) => [
    ...kicks(zone, 10 * times, 2 * times),
    ...kicks(zone + 6, 15 * times, 13 * times),
  ];
  const cost = { band: 'high', accuracy: 20, elsewhere: 87, cause: 'misses' };
  const sides = [side(1, 1), side(3, 1)];
  const byTurns = sides[0].flatMap((shot, index) => [shot, sides[1][index]]);
  expect(takeaway(byTurns)).toEqual({ habit: null, costs: [cost] });
  expect(takeaway([...side(3, 1), ...side(1, 3)])).toMatchObject({
    habit: { kind: 'lean', band: 'left' },
    costs: [cost],
  });
});

test.each([
  ['tooFew', aimed(1, 0, 0)],
  ['noLean', aimed(12, 6, 12)],
  ['lean', aimed(3, 20, 3)],
  ['predictableButMaybeLuck', aimed(19, 0, 11)],
  ['noLeanButPredictableLately', [...aimed(20, 10, 30), ...aimed(19, 0, 11)]],
  ['leanButOtherWayLately', aimed(90, 0, 25)],
  ['leanButMixedLately', [...aimed(60, 0, 0), ...aimed(12, 6, 12)]],
  ['leanButNotPredictable', aimed(18, 8, 4)],
])('the chart is squared with the last 30 shots: %s', (kind, shots) => {
  expect(takeaway(shots).habit.kind).toBe(kind);
});

test.each([
  ['predictable', aimed(19, 0, 11)],
  ['mixed', aimed(18, 0, 12)],
  ['tooFew', aimed(19, 0, 0)],
  ['noZones', timeouts(30)],
  ['fewZones', [...aimed(12, 0, 0), ...timeouts(18)]],
])('the last shots amount to %s', (verdict, shots) => {
  expect(keeperVerdictOf(keeperView(historyFrom(shots), TODAY))).toBe(verdict);
});

test('a difference too small to matter is not told, however sure', () => {
  const shots = [...kicks(7, 10_600, 7420), ...kicks(9, 9400, 6860), ...aimed(15, 0, 15)];
  expect(takeaway(shots)).toMatchObject({ habit: { kind: 'noLean' }, costs: [] });
});
