import { scoreOf, splitByDay } from '../coach';
import { findSession } from './history';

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

/** The notice of a change's unlocks, unless a summary is about to show them or they are old news. */
export function unlockNoticeOf(before, after) {
  const leadsToSummary = !after.openSession && sessionFinishedBy(before, after);
  const unlocked = newUnlocks(before, after).map(({ key }) => key);
  return unlocked.length > 0 && before.profile && !leadsToSummary ? { unlocked } : null;
}
