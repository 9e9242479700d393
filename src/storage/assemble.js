import { EMPTY_DATA, UNKNOWN_DRILL_ID, byId } from '../records';

// A fragment is what one stored value held: { sessions, records, openSession }, each optional.

// With the counters lost, new ids start far past those that were read, so that they cannot meet
// the ids of a value that reads again later.
const ID_GAP = 1_000_000;

const uniqueBy = (field, items) =>
  items.filter((item, index) => items.findIndex((other) => other[field] === item[field]) === index);

function joinSession(first, second) {
  const ids = new Set(first.shots.map(({ id }) => id));
  const shots = [...first.shots, ...second.shots.filter(({ id }) => !ids.has(id))].sort(byId);
  return {
    ...first,
    shots,
    ...(first.drillId === UNKNOWN_DRILL_ID && { drillId: second.drillId }),
  };
}

/** The records in use, with what an earlier set that has come back can add to them. */
const joinRecords = (current, earlier) => ({
  ...current,
  profile: current.profile ?? earlier.profile,
  milestones: uniqueBy('key', [...earlier.milestones, ...current.milestones]),
  lessonReads: uniqueBy('lessonId', [...earlier.lessonReads, ...current.lessonReads]),
});

function lastIdsPast(sessions) {
  const highest = (ids) => ids.reduce((most, id) => Math.max(most, id), 0) + ID_GAP;
  return {
    session: highest(sessions.map(({ id }) => id)),
    shot: highest(sessions.map(({ shots }) => shots.at(-1)?.id ?? 0)),
  };
}

const finished = (session) =>
  session.endedAt === null
    ? { ...session, endedAt: session.shots.at(-1)?.takenAt ?? session.startedAt }
    : session;

/** The data, from the root in use (null if it could not be read) and every other fragment. */
export function assemble(root, others) {
  const fragments = root ? [root, ...others] : others;
  // An object lists whole-number keys in order, which spares the start a sort.
  const sessions = {};
  const add = (part) =>
    (sessions[part.id] = part.id in sessions ? joinSession(sessions[part.id], part) : part);
  for (const fragment of fragments) {
    if (fragment.openSession) add(fragment.openSession);
    fragment.sessions?.forEach(add);
  }
  const openSession = sessions[root?.openSession?.id] ?? null;
  const all = Object.values(sessions);
  const records = others
    .filter((fragment) => fragment.records)
    .reduce((joined, { records: earlier }) => joinRecords(joined, { ...EMPTY_DATA, ...earlier }), {
      ...EMPTY_DATA,
      ...root?.records,
    });
  return {
    ...records,
    lastIds: root?.records?.lastIds ?? lastIdsPast(all),
    openSession,
    finishedSessions: all.filter((session) => session !== openSession).map(finished),
  };
}
