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

/** What the shot with this id unlocks. */
function unlockedBy(shots, id) {
  const player = playerWith(shots);
  const { day, shots: thatDay } = player.history.find((one) =>
    one.shots.some((shot) => shot.id === id),
  );
  return findNewMilestones(player, [], { day, shot: thatDay.find((shot) => shot.id === id) });
}

test('a run of ten goals counts across days, from any shot in it and no other', () => {
  const shots = [
    ...onDays([12, 11], kicks(7, 2, 1)),
    ...onDays([10, 9, 8, 7, 6, 5, 4, 3, 2, 1], kicks(7, 1)),
  ];
  const unlocks = (id) => unlockedBy(shots, id).includes('goal_run_10');
  expect([3, 4, 5, 9, 14].map(unlocks)).toEqual([false, false, true, true, true]);
  expect(findNewMilestones(playerWith(shots), [])).not.toContain('goal_run_10');
});

test('all nine zones need a goal in each', () => {
  const eight = [1, 2, 3, 4, 5, 6, 7, 8].flatMap((zone) => kicks(zone, 1));
  expect(unlockedBy([...eight, ...kicks(9, 1, 0)], 9)).not.toContain('all_zones');
  expect(unlockedBy([...eight, ...kicks(9, 1)], 9)).toContain('all_zones');
});

test('a streak that has ended still unlocks, but shows as the current one while locked', () => {
  const weeks = (count) =>
    Array.from({ length: count }, (_, week) => [0, 1, 2].map((day) => 70 + 7 * week + day)).flat();
  expect(findNewMilestones(playerWith(onDays(weeks(4), kicks(7, 1))), [])).toContain('streak_4');
  const shown = describeMilestones(playerWith(onDays(weeks(3), kicks(7, 1))), []);
  expect(shown.find(({ key }) => key === 'streak_4')).toMatchObject({ reached: 0, unlock: null });
});
