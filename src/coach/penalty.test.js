import { kicks } from '../../test/histories';
import { TODAY, ago, emptyGoal, historyFrom, pressed, withAll } from '../../test/shots';
import { findPatterns } from './insights';
import { choosePenalty } from './penalty';
import { rehearsalZones } from './rehearsal';

function choose(shots) {
  const history = historyFrom(shots);
  return choosePenalty(history, TODAY, findPatterns(history, TODAY));
}
const zonesOf = (shots) => [choose(shots).first?.zone, choose(shots).second?.zone];
const faced = (zone, shots, goals) => kicks(zone, shots, goals, 'saved');

test('the first choice is the best side zone, and the second the best on the other side', () => {
  const shots = [...faced(7, 22, 20), ...kicks(4, 20, 17), ...kicks(9, 10, 7), ...kicks(3, 8, 2)];
  expect(choose(shots)).toMatchObject({
    first: { zone: 7, goals: 20, shots: 22 },
    second: { zone: 9, goals: 7, shots: 10 },
    expected: 87,
    countdown: null,
  });
});

test.each([
  [
    'a zone that has gone weak',
    [...ago(70, faced(7, 80, 72)), ...faced(7, 18, 0), ...faced(9, 10, 8)],
    [9, undefined],
  ],
  ['1 of 19', [...faced(7, 30, 24), ...faced(9, 19, 1)], [7, undefined]],
  [
    '3 of 5 beside 88 of 105',
    [...faced(7, 100, 90), ...faced(6, 5, 3), ...faced(9, 105, 88)],
    [7, 9],
  ],
  ['the center', [...kicks(7, 8), ...kicks(5, 6), ...faced(9, 6, 1)], [7, undefined]],
  [
    'the best zone of long ago',
    [
      ...ago(200, [...faced(7, 90, 85), ...faced(4, 90, 50)]),
      ...faced(7, 40, 22),
      ...faced(4, 40, 36),
    ],
    [4, undefined],
  ],
])('%s is no choice', (_name, shots, zones) => expect(zonesOf(shots)).toEqual(zones));

test('a long record does not vanish as it turns eight weeks old', () => {
  const record = [...faced(7, 100, 90), ...faced(4, 100, 60)];
  const lately = [...faced(4, 10, 8), ...faced(9, 20, 12)];
  expect([55, 56, 90].map((days) => zonesOf([...ago(days, record), ...lately])[0])).toEqual([
    7, 7, 7,
  ]);
});

test('a rate waits for a save, and comes with that under the countdown', () => {
  expect(choose(kicks(7, 30, 27)).expected).toBeNull();
  const countdownOf = (shots) => choose([...faced(7, 60, 50), ...pressed(shots)]).countdown;
  expect(countdownOf(faced(7, 9, 3))).toBeNull();
  expect(countdownOf(faced(7, 15, 3))).toEqual({ goals: 3, shots: 15, isAtZone: true });
  expect(countdownOf(faced(8, 10, 4))).toEqual({ goals: 4, shots: 10, isAtZone: false });
});

test('five lucky kicks do not beat a long record, and four are never a choice', () => {
  const shots = [...kicks(7, 60, 52), ...kicks(3, 5), ...kicks(2, 4), ...kicks(6, 30, 15)];
  expect(choose(shots)).toMatchObject({ first: { zone: 7 }, second: { zone: 3 } });
});

test('a zone that has never scored is no choice, and a perfect record is no certainty', () => {
  expect(choose([...kicks(7, 20, 15), ...kicks(9, 6, 0)]).second).toBeNull();
  expect(choose(kicks(7, 20, 0))).toMatchObject({ first: null, shotsNeeded: 0 });
  expect(choose([...kicks(7, 99), ...faced(8, 1, 0)]).expected).toBeLessThan(95);
});

test('under 20 shots it says how many more are needed', () => {
  expect(choose([])).toMatchObject({ first: null, shotsNeeded: 20 });
  expect(choose([...kicks(7, 19), ...emptyGoal(kicks(7, 5))]).shotsNeeded).toBe(1);
  expect(choose(withAll({ daysAgo: -2 }, kicks(7, 20))).shotsNeeded).toBe(20);
});

test('an empty goal gives side zones and no rate, and gives way to a keeper', () => {
  const alone = emptyGoal([...kicks(8, 30), ...kicks(4, 20, 18), ...kicks(6, 10, 8)]);
  expect(choose(alone)).toMatchObject({
    first: { zone: 4 },
    second: { zone: 6 },
    expected: null,
    isAtEmptyGoal: true,
  });
  expect(choose([...alone, ...faced(9, 20, 16)])).toMatchObject({ first: { zone: 9 } });
});

test('a rehearsal calls each choice five times, in an order that cannot be guessed', () => {
  const penalty = { first: { zone: 7 }, second: { zone: 6 } };
  const orders = Array.from({ length: 7 }, (_, sessions) =>
    rehearsalZones(penalty, Array(sessions)).join(''),
  );
  expect(new Set(orders).size).toBe(7);
  for (const order of orders) {
    expect([...order].sort().join('')).toBe('6666677777');
    expect(order).not.toMatch(/^(..)\1+$|(.)\2{3}/);
  }
});

test.each([
  [7, 9],
  [3, 1],
])('with zone %i as its only choice, a rehearsal also calls zone %i', (zone, other) => {
  const zones = rehearsalZones({ first: { zone }, second: null }, []);
  expect(zones.filter((called) => called === other)).toHaveLength(5);
});
