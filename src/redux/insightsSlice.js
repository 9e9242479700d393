import { createSlice } from '@reduxjs/toolkit';

import { EMPTY_DATA } from '../storage';

// `current` holds the spec's Insight, in display order, with `since`: where in the shots it
// appeared. `changedOn` is the day the shots changed, while that change awaits a review.
const slice = createSlice({
  name: 'insights',
  initialState: EMPTY_DATA.insights,
  reducers: {
    reviewRequested(insights, { payload: today }) {
      insights.changedOn = today;
    },
    insightsReviewed: (_, { payload: current }) => ({ current, changedOn: null }),
    insightDismissalSet(insights, { payload: { id, dismissed } }) {
      const insight = insights.current.find((candidate) => candidate.id === id);
      if (insight) insight.dismissed = dismissed;
    },
  },
});

export const { insightDismissalSet, insightsReviewed, reviewRequested } = slice.actions;
export const insightsReducer = slice.reducer;

export const selectStoredInsights = (state) => state.saved.insights.current;
