import { createSelector } from '@reduxjs/toolkit';

import {
  choosePenalty,
  describeMilestones,
  describePad,
  listFollowUps,
  recommendDrill,
  streakOf,
} from '../coach';
import { selectEntry } from './entrySlice';
import { findSession, historyIn, insightsIn } from './history';
import { selectToday } from './runtimeSlice';
import { selectOpenSession, selectProfile } from './storedSlice';

// Reads that span slices. Whatever the coach says is worked out from the shots as they are now.

const selectStored = (name) => (state) => state.stored[name];

export const selectHistory = (state) => historyIn(state.stored);

export const selectSession = (state, id) => findSession(state.stored, id);

export const selectStreak = createSelector([selectHistory, selectToday], streakOf);

export const selectInsights = (state) => insightsIn(state.stored, selectToday(state));

export const selectRecommendation = createSelector(
  [selectProfile, selectInsights, selectHistory],
  recommendDrill,
);

export const selectFollowUps = createSelector(
  [selectHistory, selectToday, selectStored('closedFollowUps')],
  listFollowUps,
);

export const selectPenalty = createSelector([selectHistory, selectToday], choosePenalty);

export const selectUnlocks = selectStored('milestones');

export const selectMilestones = createSelector(
  [selectHistory, selectProfile, selectToday, selectStored('lessonReads'), selectUnlocks],
  (history, profile, today, lessonReads, unlocks) =>
    describeMilestones({ history, profile, today, lessonReads }, unlocks),
);

/** The open session, its entry and what they make of the pad. Null while no session is open. */
export const selectPad = createSelector(
  [selectEntry, selectOpenSession],
  (entry, session) => session && { entry, session, ...describePad(entry, session) },
);
