import { createSelector, createSlice, original, weakMapMemoize } from '@reduxjs/toolkit';

import { sessionLog } from '../storage';
import { sessionOpened } from './openSessionSlice';

// A log (see storage/log.js) of finished sessions: the spec's Session with `utcOffset`.
const slice = createSlice({
  name: 'sessions',
  initialState: sessionLog.empty,
  reducers: {
    sessionFiled: (log, { payload }) => sessionLog.append(original(log), payload),
    sessionRemoved: (log, { payload: position }) =>
      sessionLog.splice(original(log), position, position + 1),
  },
  // An id is spent even if its session is discarded, so nothing that refers to it finds another.
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (log) => ({ ...original(log), nextId: log.nextId + 1 })),
});

export const { sessionFiled, sessionRemoved } = slice.actions;
export const sessionsReducer = slice.reducer;

export const selectSessions = (state) => state.saved.sessions;

const drillUsesIn = (sessions) => new Map(sessions.map(({ drillId, id }) => [drillId, Number(id)]));
const joinUses = (uses) => new Map(uses.flatMap((use) => [...use]));
const usesInPage = weakMapMemoize((page) => drillUsesIn(sessionLog.unpackPage(page)));
const usesInSealed = weakMapMemoize((sealed) => joinUses(sealed.map((page) => usesInPage(page))));

/** For each drill id, the number of the last finished session that used it. */
export const selectLastDrillUse = createSelector([selectSessions], ({ sealed, newest }) =>
  joinUses([usesInSealed(sealed), drillUsesIn(newest)]),
);
