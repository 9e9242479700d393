import { createSelector } from '@reduxjs/toolkit';

import { listFollowUps, recommendDrill } from '../coach';
import { insightsIn } from './history';
import { selectToday } from './runtimeSlice';
import { selectHistory } from './selectors';
import { selectProfile } from './storedSlice';

export const selectInsights = (state) => insightsIn(state.stored, selectToday(state));

export const selectRecommendation = createSelector(
  [selectProfile, selectInsights, selectHistory],
  recommendDrill,
);

export const selectFollowUps = createSelector(
  [selectHistory, selectToday, (state) => state.stored.closedFollowUps],
  listFollowUps,
);
