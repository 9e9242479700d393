import { createSlice } from '@reduxjs/toolkit';

// null, or the spec's Session with `utcOffset` and two things that its summary needs:
// `insightIds`, the insights as it began, and `purpose`, the one that its drill was for, or null.
const slice = createSlice({
  name: 'openSession',
  initialState: null,
  reducers: {
    sessionOpened: (_, { payload }) => payload,
    sessionClosed: () => null,
  },
});

export const { sessionClosed, sessionOpened } = slice.actions;
export const openSessionReducer = slice.reducer;

export const selectOpenSession = (state) => state.saved.openSession;
