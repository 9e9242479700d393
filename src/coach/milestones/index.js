import { bisector, range } from 'd3-array';

import { dayOf } from '../../clock';
import { lastBelievableDay, withoutFuture } from '../history';
import allLessons from './allLessons';
import allZones from './allZones';
import dailyGoal from './dailyGoal';
import goalRun from './goalRun';
import pressureGoals from './pressureGoals';
import shotCount from './shotCount';
import weeklyStreak from './weeklyStreak';

// What each milestone provides is set out in docs/extending.md. A `player` is
// { history, profile, lessonReads, today }, and may say of a shot whether it `isEarning`: whether
// it has been logged or edited since milestones were last judged.
export const MILESTONES = [
  ...shotCount,
  goalRun,
  dailyGoal,
  weeklyStreak,
  allZones,
  pressureGoals,
  allLessons,
];

const asOfToday = (player) => ({ ...player, history: withoutFuture(player.history, player.today) });

const isMet = ({ needed, progress }, player) => progress(player) >= needed;

/** The session day that met a milestone. Undefined if it is not met, or takes no shots. */
function findEarningDay({ needed, progress }, player) {
  const { history } = player;
  const progressAfter = (count) => progress({ ...player, history: history.slice(0, count) });
  return history[bisector(progressAfter).left(range(history.length + 1), needed) - 1];
}

/** Each locked milestone that is now met, as { key, sessionDay }. */
export function findNewMilestones(player, unlocks) {
  const soFar = asOfToday(player);
  return MILESTONES.filter(({ key }) => !unlocks.some((unlock) => unlock.key === key))
    .filter((milestone) => isMet(milestone, soFar))
    .map((milestone) => ({ key: milestone.key, sessionDay: findEarningDay(milestone, soFar) }));
}

export const hasEarnedRun = (player) => isMet(goalRun, asOfToday(player));

// The stored date is left alone, since it may be the clock that is wrong now.
function dayOfUnlock(milestone, { unlockedAt, utcOffset }, player) {
  const day = dayOf(unlockedAt, utcOffset);
  if (day <= lastBelievableDay(player.today)) return day;
  return findEarningDay(milestone, player)?.day ?? player.today;
}

/** Every milestone, with the day that it was `unlockedOn` or null, and how far it is `reached`. */
export function describeMilestones(player, unlocks) {
  const soFar = asOfToday(player);
  return MILESTONES.map((milestone) => {
    const { key, icon, needed, progress, shownProgress = progress } = milestone;
    const unlock = unlocks.find((candidate) => candidate.key === key);
    return {
      key,
      icon,
      needed,
      unlockedOn: unlock ? dayOfUnlock(milestone, unlock, soFar) : null,
      reached: unlock ? needed : Math.min(shownProgress(soFar), needed - 1),
    };
  });
}
