import allLessons from './allLessons';
import allZones from './allZones';
import dailyGoal from './dailyGoal';
import goalRun from './goalRun';
import pressureGoals from './pressureGoals';
import shotCount from './shotCount';
import weeklyStreak from './weeklyStreak';

export const MILESTONES = [
  ...shotCount,
  goalRun,
  dailyGoal,
  weeklyStreak,
  allZones,
  pressureGoals,
  allLessons,
];

/** Keys of the locked milestones that `player`, { history, profile, today, lessonReads }, meets. */
export function newlyEarned(player, unlocks) {
  return MILESTONES.filter(
    ({ key, needed, progress }) =>
      !unlocks.some((unlock) => unlock.key === key) && progress(player) >= needed,
  ).map(({ key }) => key);
}
