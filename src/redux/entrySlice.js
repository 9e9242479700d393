import { createAction } from '@reduxjs/toolkit';

import { EMPTY_ENTRY, nextEntry } from '../coach';
import { draftStored } from './storedSlice';

// Shot entry for the open session (see coach/shotEntry.js). It is here and not in the screen so
// that an unsaved shot survives leaving it.

export const entryEvent = createAction('entry/event');

const emptyEntryFor = (session) => ({ ...EMPTY_ENTRY, sessionId: session?.id });

export function entryReducer(entry = emptyEntryFor(null), action) {
  if (entryEvent.match(action)) {
    const { session } = action.payload;
    const isCurrent = session.id === entry.sessionId;
    return nextEntry(isCurrent ? entry : emptyEntryFor(session), action.payload);
  }
  if (!draftStored.match(action)) return entry;
  const { openSession } = action.payload;
  if (openSession?.id !== entry.sessionId) return emptyEntryFor(openSession);
  // The same action stores a step and takes it off the queue, so no state counts it twice.
  const type = action.meta?.isStep ? 'stepStored' : 'sessionEdited';
  return nextEntry(entry, { type, session: openSession });
}

export const selectEntry = (state) => state.entry;
