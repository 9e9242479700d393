import { createSelector } from '@reduxjs/toolkit';

import { describePad, splitByDay, summarise } from '../coach';
import { selectEntry } from './entrySlice';
import { selectOpenSession } from './storedSlice';

export const selectOpenSummary = createSelector(
  [selectOpenSession],
  (session) => session && summarise(splitByDay(session)),
);

export const selectWaitingKicks = createSelector([(state) => selectEntry(state).queue], (queue) =>
  queue.filter(({ type }) => type === 'log'),
);

/**
 * What Session's controls show and take, or null while no session is open. It counts waiting kicks
 * already, so storing one changes none of its values, and the controls render once for each shot.
 */
export const selectPad = createSelector(
  [selectEntry, selectOpenSession],
  (entry, session) => session && describePad(entry, session),
);
