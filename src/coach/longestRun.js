import { byId } from '../records';
import { groupByDay } from './history';

const inLoggingOrder = (sessionDays) =>
  sessionDays.length === 1
    ? sessionDays[0].shots
    : sessionDays.flatMap(({ shots }) => shots).sort(byId);

/**
 * The most `goals` in a row, across sessions, and the `day` on which that was first reached. With
 * `isEarning`, a run counts only from its first shot for which that holds.
 */
export function longestRunOf(history, isEarning) {
  let longest = { goals: 0, day: null };
  let [goals, counts] = [0, false];
  for (const { day, sessionDays } of groupByDay(history)) {
    const shots = inLoggingOrder(sessionDays);
    for (let index = 0; index < shots.length; index += 1) {
      goals = shots[index].outcome === 'goal' ? goals + 1 : 0;
      counts = goals > 0 && (counts || !isEarning || isEarning(shots[index]));
      if (counts && goals > longest.goals) longest = { goals, day };
    }
  }
  return longest;
}
