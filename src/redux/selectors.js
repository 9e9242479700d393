import { createSelector } from '@reduxjs/toolkit';

import {
  againstOf,
  between,
  countOutcomes,
  describeMilestones,
  numberOfShots,
  streakOf,
} from '../coach';
import { findDrill } from '../content';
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

/** Whether a session may be down as Keeper only because that is how the switch starts. */
export function selectIsKeeperInDoubt(state, session) {
  if (state.stored.hasChosenKeeper || findDrill(session.drillId)?.needsKeeper) return false;
  const history = selectHistory(state);
  return againstOf(history) === 'keeper' && countOutcomes(history).saved === 0;
}

/** How many more shots meet today's goal: 0 once it is met. */
export function selectShotsLeftToday(state) {
  const today = selectToday(state);
  const taken = numberOfShots(between(selectHistory(state), today, today));
  return Math.max(0, selectProfile(state).dailyTarget - taken);
}
