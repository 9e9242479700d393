import { dayOfMoment, msUntilMidnight } from '../clock';
import * as changes from './changes';
import { findSession } from './history';
import { trackChange, unlockNoticeOf } from './reporting';
import {
  changeBegan,
  changeEnded,
  daySeen,
  noticeOvertaken,
  noticeShown,
  selectToday,
} from './runtimeSlice';

/** The moment now. The app moves to its day. */
export const readClock = () => (dispatch, getState, services) => {
  const now = services.clock.now();
  if (dayOfMoment(now) !== selectToday(getState())) dispatch(daySeen(dayOfMoment(now)));
  return now;
};

/** Moves the app to the current day, and returns the milliseconds until the next. */
export const checkDay = () => (dispatch) => msUntilMidnight(dispatch(readClock()));

export const whileBusy = (thunk) => async (dispatch) => {
  dispatch(changeBegan());
  const result = await dispatch(thunk);
  dispatch(changeEnded());
  return result;
};

/** Runs `task` in its turn. Resolves to whether it worked, and tells the player if it did not. */
const attempt = (task, offer) =>
  whileBusy(async (dispatch, _getState, services) => {
    try {
      await services.inTurn(() => task(services));
      return true;
    } catch (error) {
      const cause = error?.problem;
      dispatch(noticeShown({ message: 'changeFailed', tone: 'failure', cause, ...offer }));
      return false;
    }
  });

/**
 * Makes a thunk of a change. `noticeOf(input, before)` gives its toast, if it has one, and
 * `offerOf(input)` what a failure's toast offers. The time is read at the tap, not when the change
 * reaches the front of the queue.
 */
export function thunkOf(change, noticeOf, offerOf) {
  return (input) => (dispatch, _getState, services) => {
    const now = dispatch(readClock());
    function onStored(before, after) {
      trackChange(services.track, before, after);
      const notice = unlockNoticeOf(before, after) ?? noticeOf?.(input, before);
      dispatch(notice ? noticeShown(notice) : noticeOvertaken());
    }
    const task = ({ write }) => write((data) => change(data, now, input), onStored);
    return dispatch(attempt(task, offerOf?.(input)));
  };
}

const saying = (message) => () => ({ message });

export const editShot = thunkOf(changes.editShot, saying('shotEdited'));
export const addForgottenShot = thunkOf(changes.addForgottenShot, saying('shotAdded'));
export const deleteShot = thunkOf(changes.deleteShot, ({ sessionId, shotId }, before) => {
  const session = findSession(before, sessionId);
  const shots = session.shots.filter(({ id }) => id === shotId);
  return { message: 'shotDeleted', deleted: { session, shots } };
});
export const deleteSession = thunkOf(changes.deleteSession, (sessionId, before) => {
  const session = findSession(before, sessionId);
  return { message: 'sessionDeleted', deleted: { session, shots: session.shots } };
});
export const restoreDeleted = thunkOf(changes.restoreDeleted, saying('restored'), (deleted) => ({
  deleted,
}));

export const setKeeper = thunkOf(changes.setKeeper);
export const setNote = thunkOf(changes.setNote);
export const moveSession = thunkOf(changes.moveSession, saying('sessionMoved'));

export const createProfile = thunkOf(changes.createProfile);
export const editProfile = thunkOf(changes.editProfile);
export const setInsightHidden = thunkOf(changes.setInsightHidden);
export const closeFollowUp = thunkOf(changes.closeFollowUp);
export const markLessonRead = thunkOf(changes.markLessonRead);

/**
 * Judges the milestones and records the insights. The player did not ask for it and the next screen
 * tries again, so a failure is not shown.
 */
export const recordFindings = () => (dispatch, _getState, services) => {
  const now = services.clock.now();
  const find = (data) =>
    data.profile ? changes.review(changes.judgeMilestones(data, now), now) : data;
  function onStored(before, after) {
    trackChange(services.track, before, after);
    const notice = unlockNoticeOf(before, after);
    if (notice) dispatch(noticeShown(notice));
  }
  return services.inTurn(() => services.write(find, onStored)).catch(() => {});
};

export const resetEverything = () => attempt(({ wipe }) => wipe());

/** Reads storage again. With `carryOn`, opens what can be read of damaged data. */
export const reopenStorage = (options) => (_dispatch, _getState, services) =>
  services.reopen(options);
