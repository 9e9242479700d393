import { stopwatch } from '../clock';
import { nextStepOf } from '../coach';
import * as changes from './changes';
import { entryEvent, selectEntry } from './entrySlice';
import { trackChange } from './reporting';
import { noticeOvertaken, noticeShown } from './runtimeSlice';
import { selectOpenSession, selectProfile } from './storedSlice';
import { readClock, thunkOf, whileBusy } from './thunks';

// Feeds taps to the shot entry machine, and stores the steps that it queues.

const STEPS = {
  log: { change: changes.logShot, done: 'shotLogged' },
  correct: { change: changes.correctShot, done: 'shotCorrected' },
  undo: { change: changes.undoShot, done: 'shotUndone' },
};

const send = (type, details) => (dispatch, getState) => {
  const session = selectOpenSession(getState());
  const moment = dispatch(readClock());
  if (session)
    dispatch(entryEvent({ type, session, moment, stopwatchMs: stopwatch(), ...details }));
};

/** A change to the session on the player's screen, whatever another browser tab has done to it. */
const inSession = (shown, change) => (data, now, input) =>
  change(changes.keepSessionOpen(data, now, shown), now, input);

const sessionThunkOf = (change) => (input) => (dispatch, getState) =>
  dispatch(thunkOf(inSession(selectOpenSession(getState()), change))(input));

const storeStep = (step) => async (dispatch, getState, services) => {
  const { type, moment, ...input } = step;
  const { done } = STEPS[type];
  const change = inSession(selectOpenSession(getState()), STEPS[type].change);
  const { zone, outcome, timedOut } = input;
  function onStored(before, after) {
    const kick = outcome && { zone, outcome, keeper: after.openSession.keeper };
    dispatch(
      noticeShown(timedOut ? { message: 'timedOut', tone: 'warning' } : { message: done, kick }),
    );
    trackChange(services.track, before, after);
  }
  try {
    await services.write((data) => change(data, moment, input), onStored, { isStep: true });
  } catch (error) {
    dispatch(noticeOvertaken());
    dispatch(send('stepFailed', { cause: error?.problem }));
  }
};

const storeQueue = () => (dispatch, getState, services) =>
  services.inTurn(async () => {
    for (let step; (step = nextStepOf(selectEntry(getState())));) await dispatch(storeStep(step));
  });

const sendAndStore = (type, details) => (dispatch) => {
  dispatch(send(type, details));
  return dispatch(storeQueue());
};

export const pickZone = (zone) => send('zonePicked', { zone });
export const tapOutcome = (outcome) => sendAndStore('outcomeTapped', { outcome });
export const undoLast = () => sendAndStore('undoTapped');
export const retryUnsaved = () => sendAndStore('retried');
export const discardUnsaved = () => sendAndStore('discarded');
export const runOutOfTime = () => sendAndStore('timeRanOut');
export const cancelCountdown = () => send('countdownCancelled');
export const startCountdown = () => (dispatch, getState) =>
  dispatch(send('readyTapped', { seconds: selectProfile(getState()).pressureSeconds }));

/**
 * A change that ends the open session, once its unsaved shots are stored. Resolves to 'done' or
 * 'failed', or to 'unsaved' if they cannot be. With `discardsUnsaved` they are never tried.
 */
function afterUnsavedShots(changeThunk) {
  return (input, { discardsUnsaved } = {}) =>
    whileBusy(async (dispatch, getState) => {
      await dispatch(sendAndStore('endingBegan', { discardsUnsaved }));
      const isBlocked = selectEntry(getState()).queue.length > 0 && !discardsUnsaved;
      if (!isBlocked && (await dispatch(changeThunk(input)))) return 'done';
      dispatch(send('endingStopped'));
      return isBlocked ? 'unsaved' : 'failed';
    });
}

export const startSession = afterUnsavedShots(thunkOf(changes.startSession));
export const endSession = afterUnsavedShots(sessionThunkOf(changes.endSession));
export const keepGoing = sessionThunkOf(changes.keepGoing);
