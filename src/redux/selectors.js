import { createSelector } from '@reduxjs/toolkit';

import {
  choosePenalty,
  describeMilestones,
  describePad,
  listFollowUps,
  recommendDrill,
  splitByDay,
  streakOf,
  summarise,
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
