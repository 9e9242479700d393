import { createSelector } from '@reduxjs/toolkit';

import { conditionToCount, evidenceFor, findSubject, recommendDrill } from '../coach';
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

export const selectNextKeeper = (state) => state.stored.lastKeeperChoice;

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
