import { sessionLog, shotLog } from './log';

const idOf = (record) => Number(record?.id ?? 0);

// A search for pages can turn up one that a crash left behind, whose records are still among the
// newest. And the counter is gone if the newest records are.
function mendLog(kind, log) {
  const sealedCount = kind.count(log) - log.newest.length;
  const lastSealed = idOf(kind.slice(log, Math.max(0, sealedCount - 1), sealedCount)[0]);
  const newest = log.newest.filter((record) => idOf(record) > lastSealed);
  return { sealed: log.sealed, newest, nextId: Math.max(log.nextId, lastSealed + 1) };
}

/** The session that each run of shots must have had, short of which drill it was. */
function impliedSessions(shots) {
  const sessions = new Map();
  for (const shot of shotLog.slice(shots, 0, Infinity)) {
    const { sessionId: id, takenAt, utcOffset, pressure } = shot;
    const first = { id, startedAt: takenAt, utcOffset, drillId: null, pressure };
    sessions.set(id, { ...(sessions.get(id) ?? first), endedAt: takenAt, status: 'finished' });
  }
  return sessions.values();
}

/** Makes data that was read with parts missing consistent again: every shot has its session. */
export function mend(data) {
  const shots = mendLog(shotLog, data.shots);
  let sessions = mendLog(sessionLog, data.sessions);
  const open = data.openSession;
  const openSession = open && !sessionLog.find(sessions, open.id) ? open : null;

  for (const session of impliedSessions(shots)) {
    if (session.id === openSession?.id || sessionLog.find(sessions, session.id)) continue;
    const position = sessionLog.seek(sessions, 'id', idOf(session));
    sessions =
      position === sessionLog.count(sessions)
        ? sessionLog.append(sessions, session)
        : sessionLog.splice(sessions, position, position, [session]);
  }
  const nextId = Math.max(sessions.nextId, idOf(openSession) + 1);
  return { ...data, shots, sessions: { ...sessions, nextId }, openSession };
}
