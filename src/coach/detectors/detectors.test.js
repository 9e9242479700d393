import * as fc from 'fast-check';

import { anyShots, runs, seeded } from '../../../test/arbitraries';
import { NOW, evenKicks, kicks } from '../../../test/histories';
import * as naive from '../../../test/naive';
import {
  TODAY,
  ago,
  emptyGoal,
  historyFrom,
  pressed,
  timeouts,
  withAll,
} from '../../../test/shots';
import { findPatterns } from '../insights';

const found = (shots, id) => findPatterns(historyFrom(shots), TODAY).find((one) => one.id === id);
const strengthOf = (shots, id) => found(shots, id)?.strength ?? 'none';
const drilled = (shots) => withAll({ drillId: 'zones-four-corners' }, shots);
/** The same session on each of some days. */
const onDays = (days, shots) => days.flatMap((daysAgo) => ago(daysAgo, shots));

describe('predictable', () => {
  const leftOf = (left, shots) => [...kicks(7, left), ...kicks(9, shots - left)];
  test.each([
    ['19 of 19', leftOf(19, 19), 'none'],
    ['12 of 20', leftOf(12, 20), 'none'],
    ['13 of 20', leftOf(13, 20), 'early'],
    ['18 of 30', leftOf(18, 30), 'none'],
    ['19 of 30', leftOf(19, 30), 'early'],
    ['25 of 30', leftOf(25, 30), 'early'],
    ['26 of 30', leftOf(26, 30), 'clear'],
    ['21 of 30, four times', onDays([3, 2, 1, 0], leftOf(21, 30)), 'clear'],
    ['30 of 30 in a drill', drilled(leftOf(30, 30)), 'early'],
    ['30 of 30 nine weeks ago', ago(63, leftOf(30, 30)), 'early'],
    ['a long habit, then 12 with no zone', [...kicks(7, 100), ...timeouts(12)], 'none'],
    ['30 of 30 under a wrong clock', ago(-2, leftOf(30, 30)), 'none'],
  ])('%s', (_name, shots, strength) =>
    expect(strengthOf(shots, 'predictable-left')).toBe(strength),
  );
});

describe('weak zone', () => {
  const session = (goals, otherGoals) => [...kicks(5, 10, goals), ...evenKicks(30, otherGoals)];
  const long = (goals, otherGoals) => onDays([90, 80, 70, 60], session(goals, otherGoals));
  test.each([
    ['4 attempts', [...kicks(5, 4, 0), ...evenKicks(30, 30)], 'none'],
    ['5 attempts', [...kicks(5, 5, 0), ...evenKicks(30, 18)], 'early'],
    ['19 points below', [...kicks(5, 10, 5), ...evenKicks(90, 64)], 'none'],
    ['20 points below once rounded', [...kicks(5, 10, 5), ...evenKicks(190, 134)], 'early'],
    ['weak in session after session', onDays([2, 1, 0], session(3, 24)), 'clear'],
    ['tried only on one bad day', [...ago(1, evenKicks(90, 80)), ...session(1, 4)], 'early'],
    ['weak long ago, and not tried since', long(3, 24), 'early'],
    ['mended, on 3 attempts', [...long(2, 24), ...kicks(5, 3)], 'early'],
    [
      'Clear, then 21 goals in a row',
      [...onDays([9, 7, 5, 3, 2], session(1, 24)), ...kicks(5, 21)],
      'better',
    ],
    [
      'higher lately, but still well below the rest',
      [...long(0, 27), ...onDays([1, 0], session(5, 27))],
      'early',
    ],
    [
      'level with the rest lately, but only as they fell',
      [...long(3, 27), ...onDays([1, 0], session(4, 12))],
      'early',
    ],
    [
      'no better against a keeper, who comes less often',
      [
        ...long(2, 24),
        ...ago(9, session(0, 24)),
        ...emptyGoal([...ago(65, session(8, 24)), ...onDays([4, 2], session(8, 24))]),
      ],
      'early',
    ],
    ['mended, on 10 attempts', [...long(2, 24), ...session(8, 24)], 'better'],
    ['worse, while all else fell too', [...long(4, 27), ...session(2, 8)], 'early'],
    ['weak only lately', [...long(10, 24), ...onDays([2, 1, 0], session(3, 24))], 'clear'],
  ])('%s', (_name, shots, strength) => expect(strengthOf(shots, 'weak_zone-5')).toBe(strength));

  test('a Clear pattern gives the recent numbers that it rests on', () => {
    const shots = [...long(10, 24), ...onDays([2, 1, 0], session(3, 24))];
    expect(found(shots, 'weak_zone-5').detail).toMatchObject({
      count: { goals: 9, shots: 30 },
      isRecent: true,
    });
  });
});

describe('pressure drop', () => {
  const normal = evenKicks(100, 80);
  const week = (pressureGoals) => [...evenKicks(20, 16), ...pressed(evenKicks(20, pressureGoals))];
  const long = onDays([90, 80, 70], week(6));
  test.each([
    ['9 pressure shots', [...normal, ...pressed(evenKicks(9, 0))], 'none'],
    ['9 normal shots', [...evenKicks(9, 9), ...pressed(evenKicks(10, 0))], 'none'],
    ['10 of each', [...evenKicks(10, 8), ...pressed(evenKicks(10, 4))], 'early'],
    ['14 points', [...normal, ...pressed(evenKicks(100, 66))], 'none'],
    ['15 points', [...normal, ...pressed(evenKicks(100, 65))], 'early'],
    ['lower week after week', onDays([14, 7, 0], week(8)), 'clear'],
    ['lower long ago', long, 'early'],
    ['level lately', [...long, ...week(16)], 'better'],
    ['level lately, but only at an empty goal', [...long, ...emptyGoal(week(16))], 'early'],
    [
      'lower over all days, and level lately by too little to tell',
      [...onDays([90, 80, 70], week(11)), ...week(14)],
      'early',
    ],
    [
      'hardly higher lately, with no normal shots',
      [...long, ...pressed(evenKicks(20, 8))],
      'early',
    ],
  ])('%s', (_name, shots, strength) => expect(strengthOf(shots, 'pressure_drop')).toBe(strength));
});

describe('declining form', () => {
  const earlier = ago(7, evenKicks(100, 80));
  const weeksOf = (goals) =>
    goals.flatMap((scored, index) => ago(40 - 3 * index, evenKicks(20, scored)));
  const slump = onDays([4, 2, 0], evenKicks(20, 8));
  test.each([
    ['9 recent shots', [...earlier, ...evenKicks(9, 0)], 'none'],
    ['9 earlier shots', [...ago(7, evenKicks(9, 9)), ...evenKicks(10, 0)], 'none'],
    ['days 13 and 6', [...ago(13, evenKicks(10, 9)), ...ago(6, evenKicks(10, 4))], 'early'],
    ['day 14', [...ago(14, evenKicks(10, 10)), ...evenKicks(10, 0)], 'none'],
    ['14 points', [...earlier, ...evenKicks(100, 66)], 'none'],
    ['15 points', [...earlier, ...evenKicks(100, 65)], 'early'],
    ['a steady player', [...weeksOf(Array(12).fill(14)), ...slump], 'clear'],
    [
      'one who is always up and down',
      [...weeksOf(Array(6).fill([9, 19]).flat()), ...slump],
      'early',
    ],
  ])('%s', (_name, shots, strength) => expect(strengthOf(shots, 'declining_form')).toBe(strength));
});

describe('another cause', () => {
  const [high, low] = [evenKicks(60, 54), evenKicks(60, 30)];
  test.each([
    ['pressure_drop', 'timeouts', [...high, ...pressed(high), ...timeouts(40)]],
    ['pressure_drop', 'keeper', [...emptyGoal(high), ...pressed(low)]],
    ['pressure_drop', 'keeper', [...emptyGoal(high), ...low, ...pressed(low)]],
    ['pressure_drop', 'emptyGoal', [...high, ...emptyGoal(pressed(low))]],
    ['weak_zone-5', 'timeouts', [...high, ...pressed(kicks(5, 5)), ...timeouts(5, 5)]],
    ['weak_zone-5', 'keeper', [...emptyGoal([...high, ...high]), ...low, ...kicks(5, 10, 5)]],
    ['declining_form', 'timeouts', [...ago(8, high), ...high, ...timeouts(30)]],
    ['declining_form', 'keeper', [...ago(8, emptyGoal(high)), ...low]],
    ['declining_form', 'countdown', [...ago(8, [...high, ...pressed(low)]), ...pressed(low)]],
    [
      'declining_form',
      'targets',
      [...ago(8, [...high, ...kicks(1, 10, 3)]), ...evenKicks(10, 9), ...kicks(1, 60, 18)],
    ],
    ['weak_zone-5', 'countdown', [...high, ...high, ...pressed([...low, ...kicks(5, 10, 5)])]],
    [
      'pressure_drop',
      null,
      [...emptyGoal(high), ...evenKicks(10, 8), ...pressed(evenKicks(10, 4))],
    ],
  ])('%s is put down to %s', (id, cause, shots) => {
    expect(found(shots, id)).toMatchObject({ strength: 'early', detail: { cause } });
  });
});

test('the detectors fire as a shot-by-shot reading of the rules does, and add only Clear zones', () => {
  const seen = new Set();
  const property = fc.property(anyShots, (shots) => {
    const patterns = findPatterns(historyFrom(shots), TODAY);
    const ruled = naive.insightIds(shots, NOW.slice(0, 10));
    patterns.forEach(({ type }) => seen.add(type));
    expect(patterns.map(({ id }) => id)).toEqual(expect.arrayContaining(ruled));
    for (const added of patterns.filter(({ id }) => !ruled.includes(id))) {
      expect(added).toMatchObject({ type: 'weak_zone', strength: 'clear' });
    }
  });
  fc.assert(property, seeded(runs(80, 200)));
  expect(seen.size).toBe(4);
});
