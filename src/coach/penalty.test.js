import { kicks } from '../../test/histories';
import { TODAY, historyFrom, withAll } from '../../test/shots';
import { choosePenalty } from './penalty';
import { rehearsalZones } from './rehearsal';

const choose = (shots) => choosePenalty(historyFrom(shots), TODAY);
const emptyGoal = (shots) => withAll({ keeper: false }, shots);
const longAgo = (shots) => withAll({ daysAgo: 56 }, shots);

test('the first choice is the best zone, and the second the best in another column', () => {
  const shots = [...kicks(7, 22, 20), ...kicks(4, 20, 17), ...kicks(9, 10, 7), ...kicks(3, 8, 2)];
  expect(choose(shots)).toMatchObject({
    first: { zone: 7, goals: 20, shots: 22 },
    second: { zone: 9, goals: 7, shots: 10 },
    expected: 88,
    against: 'keeper',
  });
});

test('five lucky kicks do not beat a long record, and four are never a choice', () => {
  const shots = [...kicks(7, 60, 52), ...kicks(3, 5), ...kicks(2, 4), ...kicks(6, 30, 15)];
  expect(choose(shots)).toMatchObject({ first: { zone: 7 }, second: { zone: 3 } });
});

test('a zone that has never scored is no choice, and a perfect record is no certainty', () => {
  expect(choose([...kicks(7, 20, 15), ...kicks(9, 6, 0)]).second).toBeNull();
  expect(choose(kicks(7, 20, 0))).toMatchObject({ first: null, shotsNeeded: 0 });
  expect(choose(kicks(7, 20)).expected).toBeLessThan(100);
});

test('under 20 shots it says how many more are needed', () => {
  expect(choose([])).toMatchObject({ first: null, shotsNeeded: 20 });
  expect(choose([...kicks(7, 19), ...emptyGoal(kicks(7, 5))]).shotsNeeded).toBe(1);
  expect(choose(withAll({ daysAgo: -2 }, kicks(7, 20))).shotsNeeded).toBe(20);
});

test('the last eight weeks decide once they have 30 shots against a keeper', () => {
  const old = longAgo([...kicks(7, 100, 95), ...kicks(9, 100, 40)]);
  expect(choose([...old, ...kicks(9, 29)])).toMatchObject({ first: { zone: 7 }, isRecent: false });
  expect(choose([...old, ...kicks(9, 30)])).toMatchObject({ first: { zone: 9 }, isRecent: true });
});

test('an empty goal gives side zones and no rate, and gives way to a keeper', () => {
  const alone = emptyGoal([...kicks(8, 30), ...kicks(4, 20, 18), ...kicks(6, 10, 7)]);
  expect(choose(alone)).toMatchObject({
    first: { zone: 4 },
    second: { zone: 6 },
    expected: null,
    against: 'empty',
  });
  expect(choose([...alone, ...kicks(9, 20, 12)])).toMatchObject({ first: { zone: 9 } });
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
  [5, 4],
])('with zone %i as its only choice, a rehearsal also calls zone %i', (zone, other) => {
  const zones = rehearsalZones({ first: { zone }, second: null }, []);
  expect(zones.filter((called) => called === other)).toHaveLength(5);
});
