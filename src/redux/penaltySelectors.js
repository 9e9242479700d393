import { createSelector } from '@reduxjs/toolkit';

import { choosePenalty } from '../coach';
import { selectInsights } from './coachSelectors';
import { selectToday } from './runtimeSlice';
import { selectHistory } from './selectors';

export const selectPenalty = createSelector(
  [selectHistory, selectToday, selectInsights],
  choosePenalty,
);
