import { bisector, range } from 'd3-array';

import allLessons from './allLessons';
import allZones from './allZones';
import dailyGoal from './dailyGoal';
import goalRun from './goalRun';
import pressureGoals from './pressureGoals';
import shotCount from './shotCount';
import weeklyStreak from './weeklyStreak';

// What each milestone provides is set out in docs/extending.md. A `player` is
// { history, profile, lessonReads, today }.
export const MILESTONES = [
  ...shotCount,
  goalRun,
  dailyGoal,
  weeklyStreak,
  allZones,
  pressureGoals,
  allLessons,
];

const lockedOf = (unlocks) =>
  MILESTONES.filter(({ key }) => !unlocks.some((unlock) => unlock.key === key));

/** Keys of the locked milestones that are now met. `change` is the { shot, day } just set, if any. */
export const findNewMilestones = (player, unlocks, change) =>
  lockedOf(unlocks)
    .filter(
      ({ canBeUnlockedBy }) => !canBeUnlockedBy || (change && canBeUnlockedBy(change, player)),
    )
    .filter(({ needed, progress }) => progress(player) >= needed)
    .map(({ key }) => key);

/** For unlocks that were lost: each locked milestone that is met, and the session day that did it. */
export function findPastMilestones(player, unlocks) {
  const { history } = player;
  return lockedOf(unlocks)
    .filter(({ needed, progress }) => progress(player) >= needed)
    .map(({ key, needed, progress }) => {
      const progressBy = (index) => progress({ ...player, history: history.slice(0, index + 1) });
      const index = bisector(progressBy).left(range(history.length), needed);
      return { key, sessionDay: history[index] };
    });
}

/** Every milestone, with its `unlock` or null, and how far it has been `reached`. */
export const describeMilestones = (player, unlocks) =>
  MILESTONES.map(({ key, icon, needed, progress, shownProgress = progress }) => {
    const unlock = unlocks.find((candidate) => candidate.key === key) ?? null;
    const reached = unlock ? needed : Math.min(shownProgress(player), needed - 1);
    return { key, icon, needed, unlock, reached };
  });
