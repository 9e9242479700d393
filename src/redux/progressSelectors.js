import { createSelector } from '@reduxjs/toolkit';

import { progressOf, recordsOf } from '../coach';
import { selectInsights } from './coachSelectors';
import { selectToday } from './runtimeSlice';
import { selectHistory } from './selectors';

export const selectProgress = createSelector([selectHistory, selectToday], progressOf);

export const selectRecords = createSelector([selectHistory, selectToday], recordsOf);

export const selectHasDipInForm = (state) =>
  selectInsights(state).some(({ type }) => type === 'declining_form');
