import { createSelector } from '@reduxjs/toolkit';

import {
  bestDrillResults,
  choosePenalty,
  conditionToCount,
  evidenceFor,
  findSubject,
  progressOf,
  recommendDrill,
  recordsOf,
} from '../coach';
import { followUpsIn, historyIn, insightsIn } from './history';
import { selectToday } from './runtimeSlice';
import { selectHistory } from './selectors';
import { selectProfile } from './storedSlice';

export const selectInsights = (state) => insightsIn(state.stored, selectToday(state));

export const selectFollowUps = (state) => followUpsIn(state.stored, selectToday(state));

export const selectRecommendation = createSelector(
  [selectProfile, selectInsights, selectHistory],
  recommendDrill,
);

export const selectPenalty = createSelector(
  [selectHistory, selectToday, selectInsights],
  choosePenalty,
);

export const selectProgress = createSelector([selectHistory, selectToday], progressOf);

export const selectRecords = createSelector([selectHistory, selectToday], recordsOf);

export const selectHasDipInForm = (state) =>
  selectInsights(state).some(({ type }) => type === 'declining_form');

export const selectBestDrillResults = createSelector([selectHistory], bestDrillResults);

/** One drill's best, or undefined. It reads no shot of any other drill. */
export const selectBestDrillResult = createSelector(
  [selectHistory, (_state, drillId) => drillId],
  (history, drillId) =>
    bestDrillResults(history.filter(({ session }) => session.drillId === drillId)).get(drillId),
);

/** What the open session needs for its subject to be followed up. Null once it has a kick. */
export const selectConditionToCount = createSelector(
  [(state) => state.stored, selectToday],
  (data, today) => {
    const session = data.openSession;
    const subject = session?.shots.length === 0 && findSubject(session.subjectId);
    if (!subject) return null;
    const { conditions } =
      followUpsIn(data, today).find(({ id }) => id === subject.id) ??
      evidenceFor(subject, historyIn(data), today, session.statsFilters);
    return conditionToCount(subject, conditions, session);
  },
);
