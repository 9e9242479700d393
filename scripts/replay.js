import { parseMoment } from '../src/clock';
import { EMPTY_DATA } from '../src/records';
import {
  createProfile,
  endSession,
  logShot,
  putSession,
  review,
  startSession,
} from '../src/redux/changes';
import { createEngine } from '../src/storage';
import { contentOf, memoryStorage } from '../test/adapters';
import { readHistory } from './readHistory';

// Plays a history through the app's own changes.

// A review reads every shot, so one after each of thousands of sessions would take most of the run.
// Skipping the older ones changes only the date on which a long-standing insight first appeared.
const SESSIONS_REVIEWED = 20;

/** The app's data after a history, with its insights as of the last shot. */
export function replay(json) {
  const { profile, sessions } = readHistory(json);
  const startOf = ({ startedAt, utcOffset }) => ({ at: startedAt, utcOffset });
  let data = createProfile(
    EMPTY_DATA,
    sessions[0] ? startOf(sessions[0]) : parseMoment(new Date().toISOString()),
    profile,
  );
  sessions.forEach((session, index) => {
    const { endedAt, drillId, subjectId, pressure, keeper } = session;
    let now = startOf(session);
    data = startSession(data, now, { drillId, subjectId, pressure, keeper });
    for (const shot of session.shots) {
      now = { at: shot.takenAt, utcOffset: shot.utcOffset };
      data = logShot(data, now, shot);
    }
    if (endedAt === null) data = review(data, now);
    else if (sessions.length - index <= SESSIONS_REVIEWED)
      data = endSession(data, { ...now, at: endedAt });
    else data = putSession(data, { ...data.openSession, endedAt });
  });
  return data;
}

/** Storage key to value, as the app stores `data`. */
export async function valuesFor(data) {
  const storage = memoryStorage();
  const engine = createEngine(storage);
  await engine.getItem();
  await engine.setItem(null, { data });
  return contentOf(storage);
}

export const seed = (history) => valuesFor(replay(history));
