import { dayOfMoment, msUntilMidnight } from '../clock';
import * as changes from './changes';
import { findSession } from './history';
import { failureShown, trackChange, unlocksToAnnounce } from './reporting';
import { changeBegan, changeEnded, daySeen, noticeShown, selectToday } from './runtimeSlice';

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
const attempt = (task) =>
  whileBusy((dispatch, _getState, services) =>
    services
      .inTurn(() => task(services))
      .then(
        () => true,
        (error) => (dispatch(failureShown('changeFailed', error)), false),
      ),
  );

/**
 * Makes a thunk of a change. `noticeOf(input, before)` gives its toast, if it has one. The time is
 * read at the tap, not when the change reaches the front of the queue.
 */
export function thunkOf(change, noticeOf) {
  return (input) => (dispatch, _getState, services) => {
    const now = dispatch(readClock());
    function onStored(before, after) {
      trackChange(services.track, before, after);
      const notice = noticeOf?.(input, before);
      const unlocked = unlocksToAnnounce(before, after);
      // Starting a session replaces the screen.
      const outlivesScreen = before.openSession?.id !== after.openSession?.id;
      if (notice || unlocked.length > 0)
        dispatch(noticeShown({ outlivesScreen, ...notice, unlocked }));
    }
    const task = ({ write }) => write((data) => change(data, now, input), onStored);
    return dispatch(attempt(task));
  };
}

const noticeOnNextScreen = (message) => () => ({ message, outlivesScreen: true });

export const editShot = thunkOf(changes.editShot, noticeOnNextScreen('shotEdited'));
export const addForgottenShot = thunkOf(changes.addForgottenShot, noticeOnNextScreen('shotAdded'));
export const deleteShot = thunkOf(changes.deleteShot, ({ sessionId, shotId }, before) => {
  const session = findSession(before, sessionId);
  const deleted = { session, shot: session.shots.find(({ id }) => id === shotId) };
  return { message: 'shotDeleted', outlivesScreen: true, deleted };
});
export const restoreShot = thunkOf(changes.restoreShot, () => ({ message: 'shotRestored' }));

export const keepGoing = thunkOf(changes.keepGoing);
export const setKeeper = thunkOf(changes.setKeeper);
export const moveSession = thunkOf(changes.moveSession, () => ({ message: 'sessionMoved' }));
export const deleteSession = thunkOf(changes.deleteSession, noticeOnNextScreen('sessionDeleted'));

export const createProfile = thunkOf(changes.createProfile);
export const editProfile = thunkOf(changes.editProfile);
export const setInsightHidden = thunkOf(changes.setInsightHidden);
export const closeFollowUp = thunkOf(changes.closeFollowUp);
export const markLessonRead = thunkOf(changes.markLessonRead);

/** Screens show the insights without it, so a failure costs the player nothing and is not shown. */
export const recordInsights = () => (_dispatch, _getState, services) => {
  const now = services.clock.now();
  const review = (data) => changes.review(data, now);
  return services.inTurn(() => services.write(review, () => {})).catch(() => {});
};

export const resetEverything = () => attempt(({ wipe }) => wipe());

/** Reads storage again. With `carryOn`, opens what can be read of damaged data. */
export const reopenStorage = (options) => (_dispatch, _getState, services) =>
  services.reopen(options);
