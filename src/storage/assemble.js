import { EMPTY_DATA, PROFILE_DEFAULTS, byId } from '../records';

// A fragment is what one stored value held: { sessions, records, openSession }, each optional. Where
// two hold parts of one session, the first gives its fields, but for those that the second's
// `amend(first, second)` gives.

// With the counters lost, new ids start far past those that were read, so that they cannot meet
// the ids of a value that reads again later.
const ID_GAP = 1_000_000;

const uniqueBy = (field, items) =>
  items.filter((item, index) => items.findIndex((other) => other[field] === item[field]) === index);

function joinSession(first, second, amend) {
  const ids = new Set(first.shots.map(({ id }) => id));
  const shots = [...first.shots, ...second.shots.filter(({ id }) => !ids.has(id))].sort(byId);
  return { ...first, shots, ...amend?.(first, second) };
}

/** The player has answered onboarding again since the `earlier` profile, and those answers stand. */
function joinProfiles(current, earlier) {
  if (!current || !earlier) return current ?? earlier;
  const { fromDay } = current.targetChanges[0];
  const pastTargets = earlier.targetChanges.filter((change) => change.fromDay < fromDay);
  const untouched = ['pressureSeconds', 'language']
    .filter((field) => field in earlier && current[field] === PROFILE_DEFAULTS[field])
    .map((field) => [field, earlier[field]]);
  return {
    ...current,
    ...Object.fromEntries(untouched),
    targetChanges: [...pastTargets, ...current.targetChanges],
  };
}

function joinInsights(current, earlier) {
  const known = uniqueBy('id', [...earlier.known, ...current.known]).map((one) => ({
    ...one,
    dismissed:
      one.dismissed || current.known.some(({ id, dismissed }) => id === one.id && dismissed),
  }));
  return { known, shotsChangedOn: current.shotsChangedOn ?? earlier.shotsChangedOn };
}

/** The records in use, with what an earlier set that has come back can add to them. */
const joinRecords = (current, earlier) => ({
  ...current,
  profile: joinProfiles(current.profile, earlier.profile),
  insights: joinInsights(current.insights, earlier.insights),
  closedFollowUps: { ...earlier.closedFollowUps, ...current.closedFollowUps },
  milestones: uniqueBy('key', [...earlier.milestones, ...current.milestones]),
  lessonReads: uniqueBy('lessonId', [...earlier.lessonReads, ...current.lessonReads]),
  ...(!current.hasChosenKeeper && {
    lastKeeperChoice: earlier.lastKeeperChoice,
    hasChosenKeeper: earlier.hasChosenKeeper,
  }),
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
  for (const { openSession, sessions: parts = [], amend } of fragments) {
    for (const part of openSession ? [openSession, ...parts] : parts) {
      sessions[part.id] = part.id in sessions ? joinSession(sessions[part.id], part, amend) : part;
    }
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
    profile: records.profile && { ...PROFILE_DEFAULTS, ...records.profile },
    lastIds: root?.records?.lastIds ?? lastIdsPast(all),
    openSession,
    finishedSessions: all.filter((session) => session !== openSession).map(finished),
  };
}
