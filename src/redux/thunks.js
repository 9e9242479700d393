import { dayOfMoment, msUntilMidnight } from '../clock';
import { scoreOf } from '../coach';
import { sessionLog, shotSpanOf } from '../storage';
import * as changes from './changes';
import { historyOf } from './history';
import { daySeen, noticeShown, selectToday } from './runtimeSlice';

// Counts only: an event holds no zone, time or id.
function report(track, { before, after }) {
  if (!after.profile?.analyticsOptIn) return;
  const wasOpen = before.openSession;
  if (wasOpen && wasOpen !== after.openSession && sessionLog.find(after.sessions, wasOpen.id)) {
    const { from, to } = shotSpanOf(after.shots, wasOpen.id);
    const { shots, goals } = scoreOf(historyOf(after.shots).tally(from, to));
    track('session_finished', { shots, goals });
  }
  for (let known = before.milestones.length; known < after.milestones.length; known += 1) {
    track('milestone_unlocked', { unlocked: known + 1 });
  }
}

/** Moves the app to the current day, and returns the milliseconds until the next. */
export const checkDay = () => (dispatch, getState, services) => {
  const now = services.clock.now();
  if (dayOfMoment(now) !== selectToday(getState())) dispatch(daySeen(dayOfMoment(now)));
  return msUntilMidnight(now);
};

/** A thunk that resolves to whether `write` was stored, and tells the player if it was not. */
function announced(write, { done, follows, failed = 'changeFailed' } = {}) {
  return (input) => async (dispatch, _getState, services) => {
    dispatch(checkDay());
    try {
      await write(services, input);
    } catch (error) {
      dispatch(noticeShown({ message: failed, failed: true, cause: error?.problem }));
      return false;
    }
    const message = done?.(input);
    if (message) dispatch(noticeShown({ message, follows }));
    return true;
  };
}

// The time is read at the tap, not when the change reaches the front of the queue.
const stored = (change, messages) =>
  announced(async ({ clock, commit, track }, input) => {
    const now = clock.now();
    report(track, await commit((data) => change(data, now, input)));
  }, messages);

export const logShot = stored(changes.logShot, {
  done: ({ timedOut }) => (timedOut ? 'timedOut' : 'shotSaved'),
  failed: 'shotFailed',
});
export const undoShot = stored(changes.undoShot, { done: () => 'shotUndone' });
export const editShot = stored(changes.editShot, { done: () => 'shotEdited', follows: true });
export const deleteShot = stored(changes.deleteShot, { done: () => 'shotDeleted', follows: true });
export const startSession = stored(changes.startSession);
export const endSession = stored(changes.endSession);
export const deleteSession = stored(changes.deleteSession, {
  done: () => 'sessionDeleted',
  follows: true,
});
export const createProfile = stored(changes.createProfile);
export const editProfile = stored(changes.editProfile);
export const reviewInsights = stored(changes.review, { failed: 'reviewFailed' });
export const setInsightHidden = stored(changes.setInsightHidden);
export const markLessonRead = stored(changes.markLessonRead);

export const resetEverything = announced(({ wipe }) => wipe());

/** Reads storage again. With `carryOn`, opens what is left of damaged data. */
export const reopenStorage = (options) => (_dispatch, _getState, services) =>
  services.reopen(options);
