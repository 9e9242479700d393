import { createSelector } from '@reduxjs/toolkit';

import { between, numberOfShots, describeMilestones, streakOf } from '../coach';
import { findSession, historyIn } from './history';
import { selectToday } from './runtimeSlice';
import { selectProfile } from './storedSlice';

// Reads that span slices. Whatever the coach says is worked out from the shots as they are now.

const selectStored = (name) => (state) => state.stored[name];

export const selectHistory = (state) => historyIn(state.stored);

export const selectSession = (state, id) => findSession(state.stored, id);

export const selectStreak = createSelector([selectHistory, selectToday], streakOf);

export const selectUnlocks = selectStored('milestones');

export const selectMilestones = createSelector(
  [selectHistory, selectProfile, selectToday, selectStored('lessonReads'), selectUnlocks],
  (history, profile, today, lessonReads, unlocks) =>
    describeMilestones({ history, profile, today, lessonReads }, unlocks),
);

/** How many more shots meet today's goal: 0 once it is met. */
export function selectShotsLeftToday(state) {
  const today = selectToday(state);
  const taken = numberOfShots(between(selectHistory(state), today, today));
  return Math.max(0, selectProfile(state).dailyTarget - taken);
}
