import { createSelector } from '@reduxjs/toolkit';

import { describePad, splitByDay, summarise } from '../coach';
import { selectEntry } from './entrySlice';
import { selectOpenSession } from './storedSlice';

export const selectOpenSummary = createSelector(
  [selectOpenSession],
  (session) => session && summarise(splitByDay(session)),
);

const selectQueue = (state) => selectEntry(state).queue;

export const selectWaitingKicks = createSelector([selectQueue], (queue) =>
  queue.filter(({ type }) => type === 'log'),
);

/** How many shots a failure holds up: 0 if only an Undo, and null while nothing has failed. */
export const selectUnsavedCount = (state) =>
  selectEntry(state).failure && selectQueue(state).filter(({ type }) => type !== 'undo').length;

/** The notice for as long as a failed kick or Undo is not dealt with. */
export const selectPadFailure = createSelector(
  [(state) => selectEntry(state).failure, (state) => selectQueue(state)[0]?.type],
  (failure, type) =>
    failure && {
      id: 'pad',
      message: type === 'undo' ? 'undoFailed' : 'shotFailed',
      tone: 'failure',
      cause: failure.cause,
    },
);

/**
 * What Session's controls show and take, or null while no session is open. It counts waiting kicks
 * already, so storing one changes none of its values, and the controls render once for each shot.
 */
export const selectPad = createSelector(
  [selectEntry, selectOpenSession],
  (entry, session) => session && describePad(entry, session),
);
