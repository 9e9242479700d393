import { createAction } from '@reduxjs/toolkit';

import { EMPTY_ENTRY, nextEntry } from '../coach';
import { draftStored } from './storedSlice';

// Shot entry for the open session (see coach/shotEntry.js). It is here and not in the screen so
// that an unsaved shot survives leaving it.

export const entryEvent = createAction('entry/event');

const emptyEntryFor = (session) => ({ ...EMPTY_ENTRY, sessionId: session?.id ?? null });

export function entryReducer(entry = emptyEntryFor(null), action) {
  if (entryEvent.match(action)) {
    const { session } = action.payload;
    const isCurrent = session.id === entry.sessionId;
    return nextEntry(isCurrent ? entry : emptyEntryFor(session), action.payload);
  }
  const hasSessionChanged =
    draftStored.match(action) && action.payload.openSession?.id !== entry.sessionId;
  return hasSessionChanged ? emptyEntryFor(action.payload.openSession) : entry;
}

export const selectEntry = (state) => state.entry;
