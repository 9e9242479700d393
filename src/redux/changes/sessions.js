import { dayOfMoment, onDay } from '../../clock';
import { byId, createSession } from '../../records';
import { findSession } from '../history';
import { noteShotsChanged, review } from './insights';
import { unlockMilestones } from './milestones';

/** Puts a session in the place of the one with its id. A finished one goes with its last shot. */
export function putSession(data, session) {
  if (session.endedAt === null) return { ...data, openSession: session };
  const others = data.finishedSessions.filter(({ id }) => id !== session.id);
  const place = others.findLastIndex((other) => byId(other, session) < 0) + 1;
  if (session.shots.length > 0) others.splice(place, 0, session);
  const openSession = data.openSession?.id === session.id ? null : data.openSession;
  return { ...data, finishedSessions: others, openSession };
}

/** Files the open session, or discards it if it has no shots. */
export function endSession(data, now) {
  const session = data.openSession;
  if (!session) return data;
  if (session.shots.length === 0) return review({ ...data, openSession: null }, now);
  const endedAt = session.loggedAfterwards ? session.startedAt : now.at;
  return review(noteShotsChanged(putSession(data, { ...session, endedAt }), now), now);
}

/** Ends any open session first. `day` is for one logged afterwards; the rest are its own fields. */
export function startSession(before, now, { day = dayOfMoment(now), ...fields }) {
  const data = endSession(before, now);
  const id = data.lastIds.session + 1;
  const openSession = {
    ...createSession(String(id), onDay(day, now.at, now.utcOffset), now.utcOffset),
    keeper: data.lastKeeperChoice,
    loggedAfterwards: day !== dayOfMoment(now),
    ...fields,
  };
  const lastIds = { ...data.lastIds, session: id };
  return { ...data, openSession, lastIds, lastKeeperChoice: openSession.keeper };
}

export const keepGoing = (data) => putSession(data, { ...data.openSession, keptGoing: true });

/** Only a choice for the open session is remembered for the next. */
export function setKeeper(data, now, { sessionId, keeper }) {
  const changed = putSession(data, { ...findSession(data, sessionId), keeper });
  if (sessionId !== data.openSession?.id) return review(noteShotsChanged(changed, now), now);
  return noteShotsChanged({ ...changed, lastKeeperChoice: keeper }, now);
}

/** Each shot keeps its time of day. */
export function moveSession(data, now, { sessionId, day }) {
  const session = findSession(data, sessionId);
  const startedAt = onDay(day, session.startedAt, session.utcOffset);
  const moved = putSession(data, {
    ...session,
    startedAt,
    endedAt: session.endedAt && session.endedAt - session.startedAt + startedAt,
    // An open session's later shots join the others.
    loggedAfterwards: session.loggedAfterwards || (!session.endedAt && day !== dayOfMoment(now)),
    shots: session.shots.map((shot) => ({
      ...shot,
      takenAt: onDay(day, shot.takenAt, shot.utcOffset),
    })),
  });
  return review(unlockMilestones(noteShotsChanged(moved, now), now), now);
}

export function deleteSession(data, now, sessionId) {
  const emptied = { ...findSession(data, sessionId), endedAt: now.at, shots: [] };
  return review(noteShotsChanged(putSession(data, emptied), now), now);
}
