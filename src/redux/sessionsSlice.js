import { createSelector, createSlice, original, weakMapMemoize } from '@reduxjs/toolkit';

import { drillIdsIn, sessionLog } from '../storage';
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

function addUses(uses, sessions) {
  for (const { drillId, id } of sessions) {
    if (Number(id) > (uses.get(drillId) ?? 0)) uses.set(drillId, Number(id));
  }
  return uses;
}

// From the latest page back, unpacking only those that name a drill not yet met.
const usesInSealed = weakMapMemoize((sealed) =>
  sealed.reduceRight(
    (uses, page) =>
      drillIdsIn(page).every((id) => uses.has(id))
        ? uses
        : addUses(uses, sessionLog.unpackPage(page)),
    new Map(),
  ),
);

/** For each drill id, the number of the last finished session that used it. */
export const selectLastDrillUse = createSelector([selectSessions], ({ sealed, newest }) =>
  addUses(new Map(usesInSealed(sealed)), newest),
);
