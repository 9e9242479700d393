import { parseMoment } from '../src/clock';
import { EMPTY_DATA } from '../src/records';
import { createProfile } from '../src/redux/changes';
import { createEngine } from '../src/storage';
import { contentOf, memoryStorage } from '../test/adapters';
import { readHistory } from './readHistory';

/**
 * The app's data for a history, as of its last shot. Creating the profile works out the milestones
 * and insights of whatever shots there are, as it does after the first was lost.
 */
export function dataFor(json) {
  const { profile, sessions } = readHistory(json);
  const lastShot = sessions.findLast(({ shots }) => shots.length > 0)?.shots.at(-1);
  const latest = sessions.at(-1);
  const data = {
    ...EMPTY_DATA,
    lastKeeperChoice: latest?.keeper ?? true,
    lastIds: { session: sessions.length, shot: lastShot?.id ?? 0 },
    openSession: latest?.endedAt === null ? latest : null,
    finishedSessions: sessions.filter(({ endedAt, shots }) => endedAt !== null && shots.length > 0),
  };
  const last = lastShot ?? latest;
  const now = last
    ? { at: last.takenAt ?? last.startedAt, utcOffset: last.utcOffset }
    : parseMoment(new Date().toISOString());
  return createProfile(data, now, profile);
}

/** Storage key to value, as the app stores `data`. */
export async function valuesFor(data) {
  const storage = memoryStorage();
  const engine = createEngine(storage);
  await engine.getItem();
  await engine.setItem(null, { data });
  return contentOf(storage);
}

export const seed = (history) => valuesFor(dataFor(history));
