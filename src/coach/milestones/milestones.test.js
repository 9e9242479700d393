import { kicks } from '../../../test/histories';
import { TODAY, historyFrom, withAll } from '../../../test/shots';
import { describeMilestones, findNewMilestones } from '.';

const profile = { dailyTarget: 5, targetChanges: [{ fromDay: 0, target: 5 }] };
const playerWith = (shots) => ({
  history: historyFrom(shots),
  profile,
  lessonReads: [],
  today: TODAY,
});
const onDays = (days, shots) => days.flatMap((daysAgo) => withAll({ daysAgo }, shots));

/** What is unlocked when only the shot with this id is new. */
const unlockedBy = (shots, id) =>
  findNewMilestones({ ...playerWith(shots), isEarning: (shot) => shot.id === id }, []).map(
    ({ key }) => key,
  );

test('a run of ten goals counts across days, from any shot in it and no other', () => {
  const shots = [
    ...onDays([12, 11], kicks(7, 2, 1)),
    ...onDays([10, 9, 8, 7, 6, 5, 4, 3, 2, 1], kicks(7, 1)),
  ];
  const unlocks = (id) => unlockedBy(shots, id).includes('goal_run_10');
  expect([3, 4, 5, 9, 14].map(unlocks)).toEqual([false, false, true, true, true]);
  expect(unlocks(null)).toBe(false);
});

test('all nine zones need a goal in each', () => {
  const eight = [1, 2, 3, 4, 5, 6, 7, 8].flatMap((zone) => kicks(zone, 1));
  expect(unlockedBy([...eight, ...kicks(9, 1, 0)], 9)).not.toContain('all_zones');
  expect(unlockedBy([...eight, ...kicks(9, 1)], 9)).toContain('all_zones');
});

test('a streak that has ended still unlocks, but shows as the current one while locked', () => {
  const weeks = (count) =>
    Array.from({ length: count }, (_, week) => [0, 1, 2].map((day) => 70 + 7 * week + day)).flat();
  expect(unlockedBy(onDays(weeks(4), kicks(7, 1)), null)).toContain('streak_4');
  const shown = describeMilestones(playerWith(onDays(weeks(3), kicks(7, 1))), []);
  expect(shown.find(({ key }) => key === 'streak_4')).toMatchObject({
    reached: 0,
    unlockedOn: null,
  });
});

test('shots dated in the future unlock nothing', () => {
  const threeWeeks = [16, 15, 14, 9, 8, 7, 2, 1, 0];
  expect(unlockedBy(onDays([...threeWeeks, -5, -6, -7], kicks(7, 1)), null)).not.toContain(
    'streak_4',
  );
  expect(unlockedBy(onDays([-2], kicks(7, 100)), 100)).toEqual([]);
});

test('a date in the future is worked out afresh, and the milestone stays unlocked', () => {
  const unlocks = [{ key: 'first_shot', unlockedAt: Date.parse('2031-01-01'), utcOffset: 0 }];
  const unlockedOn = (days) =>
    describeMilestones(playerWith(onDays(days, kicks(7, 1))), unlocks)[0].unlockedOn;
  expect([unlockedOn([-1456]), unlockedOn([3, -1456])]).toEqual([TODAY, TODAY - 3]);
});
