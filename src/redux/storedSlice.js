import { createAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { EMPTY_DATA } from '../records';

// redux-persist writes whatever is staged in `draft`. Screens read only `stored`, which takes the
// draft once the write is confirmed. A draft that failed is never built on. Neither goes through
// Immer, which would freeze every shot.

export const draftStaged = createAction('draft/staged');
export const draftStored = createAction('stored/confirmed');

export function draftReducer(draft = { data: null }, action) {
  if (action.type === REHYDRATE) return { data: null };
  return draftStaged.match(action) ? { data: action.payload } : draft;
}

export function storedReducer(stored = EMPTY_DATA, action) {
  if (action.type === REHYDRATE) return action.payload?.data ?? EMPTY_DATA;
  return draftStored.match(action) ? action.payload : stored;
}

export const selectProfile = (state) => state.stored.profile;
export const selectOpenSession = (state) => state.stored.openSession;
export const selectNextKeeper = (state) => state.stored.lastKeeperChoice;
export const selectKnownInsights = (state) => state.stored.insights.known;
export const selectLessonIsRead = (state, id) =>
  state.stored.lessonReads.some(({ lessonId }) => lessonId === id);
