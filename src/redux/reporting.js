import { scoreOf, splitByDay } from '../coach';
import { findSession } from './history';
import { noticeShown } from './runtimeSlice';

const newUnlocks = (before, after) => after.milestones.slice(before.milestones.length);

/** The session that a change has just finished, if any. */
function sessionFinishedBy(before, after) {
  const id = before.openSession?.id;
  return id && id !== after.openSession?.id ? findSession(after, id) : null;
}

// Counts only: an event holds no zone, time or id.
export function trackChange(track, before, after) {
  if (!after.profile?.analyticsOptIn) return;
  const finished = sessionFinishedBy(before, after);
  if (finished) track('session_finished', scoreOf(splitByDay(finished)));
  newUnlocks(before, after).forEach((_, index) =>
    track('milestone_unlocked', { unlocked: before.milestones.length + index + 1 }),
  );
}

/** Keys of the unlocks that no summary will show, and that a toast must therefore announce. */
export function unlocksToAnnounce(before, after) {
  // A session that is ended by starting the next has no summary.
  const skippedId = after.openSession && sessionFinishedBy(before, after)?.id;
  return [
    ...(before.profile ? newUnlocks(before, after) : []).filter(({ sessionId }) => !sessionId),
    ...(skippedId ? after.milestones.filter(({ sessionId }) => sessionId === skippedId) : []),
  ].map(({ key }) => key);
}

export const failureShown = (message, error) =>
  noticeShown({ message, tone: 'failure', cause: error?.problem });
