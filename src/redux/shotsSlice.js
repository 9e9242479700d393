import { createSlice, original } from '@reduxjs/toolkit';

import { shotLog } from '../storage';

// A log (see storage/log.js) of the spec's Shot with `utcOffset` and `drill`.
// The log's functions take plain values, hence original().
const slice = createSlice({
  name: 'shots',
  initialState: shotLog.empty,
  reducers: {
    shotAdded: (log, { payload }) => shotLog.append(original(log), payload),
    shotReplaced: (log, { payload: { position, shot } }) =>
      shotLog.splice(original(log), position, position + 1, [shot]),
    shotsRemoved: (log, { payload: { from, to } }) => shotLog.splice(original(log), from, to),
  },
});

export const { shotAdded, shotReplaced, shotsRemoved } = slice.actions;
export const shotsReducer = slice.reducer;

export const selectShots = (state) => state.saved.shots;
