import { createSlice } from '@reduxjs/toolkit';

// The spec's MilestoneUnlock with `utcOffset`, and the `sessionId` that was open then, or null.
const slice = createSlice({
  name: 'milestones',
  initialState: [],
  reducers: {
    milestoneUnlocked(unlocks, { payload }) {
      unlocks.push(payload);
    },
  },
});

export const { milestoneUnlocked } = slice.actions;
export const milestonesReducer = slice.reducer;

export const selectUnlocks = (state) => state.saved.milestones;
