import { addDays, dayOfMoment } from '../../clock';
import { dayOfSession, splitByDay } from '../../coach';
import { findDrill } from '../../content';
import { byId, createSession } from '../../records';
import { findSession } from '../history';
import { noteShotsChanged, review, reviewChangedShots } from './insights';
import { judgeMilestones, settleRuns } from './milestones';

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
  const judged = judgeMilestones(data, now, { isEnding: true });
  return reviewChangedShots(putSession(judged, { ...session, endedAt }), now);
}

/** Makes the session on this screen the open one again, if another browser tab has ended it. */
export function keepSessionOpen(before, now, shown) {
  if (!shown || before.openSession?.id === shown.id) return before;
  const data = endSession(before, now);
  const session = findSession(data, shown.id) ?? { ...shown, shots: [] };
  const finishedSessions = data.finishedSessions.filter((other) => other !== session);
  return { ...data, finishedSessions, openSession: { ...session, endedAt: null } };
}

const needsKeeper = ({ drillId }) => Boolean(findDrill(drillId)?.needsKeeper);

/** A drill that needs a keeper says nothing of how the player usually trains. */
const rememberKeeper = (data, session) =>
  needsKeeper(session)
    ? data
    : { ...data, lastKeeperChoice: session.keeper, hasChosenKeeper: true };

/** Ends any open session first. `day` is for one logged afterwards; the rest are its own fields. */
export function startSession(before, now, { day = dayOfMoment(now), ...fields }) {
  const data = endSession(before, now);
  const id = data.lastIds.session + 1;
  const openSession = {
    ...createSession(String(id), addDays(now.at, day - dayOfMoment(now)), now.utcOffset),
    keeper: needsKeeper(fields) || data.lastKeeperChoice,
    loggedAfterwards: day !== dayOfMoment(now),
    ...fields,
  };
  const started = { ...data, openSession, lastIds: { ...data.lastIds, session: id } };
  return 'keeper' in fields ? rememberKeeper(started, openSession) : started;
}

export const keepGoing = (data) => putSession(data, { ...data.openSession, keptGoing: true });

/** A choice is remembered for the next session if it is for the open one, or `isLatest`. */
export function setKeeper(data, now, { sessionId, keeper, isLatest }) {
  const session = { ...findSession(data, sessionId), keeper };
  const isOpen = session.endedAt === null;
  const put = putSession(data, session);
  const changed = noteShotsChanged(isOpen || isLatest ? rememberKeeper(put, session) : put, now);
  return isOpen ? changed : review(changed, now);
}

export const setNote = (data, _now, { sessionId, note }) =>
  putSession(data, { ...findSession(data, sessionId), note: note.trim() === '' ? null : note });

/** Shifts every shot by the same number of days, so that the earliest falls on `day`. */
export function moveSession(data, now, { sessionId, day }) {
  const session = findSession(data, sessionId);
  const days = day - dayOfSession(session);
  if (days === 0) return data;
  const { startedAt, endedAt, shots } = session;
  const moved = {
    ...session,
    startedAt: addDays(startedAt, days),
    endedAt: endedAt && addDays(endedAt, days),
    shots: shots.map((shot) => ({ ...shot, takenAt: addDays(shot.takenAt, days) })),
  };
  // An open session's next shots join the others, or are logged as they happen if those are today's.
  if (endedAt === null) {
    moved.loggedAfterwards = (splitByDay(moved).at(-1)?.day ?? day) < dayOfMoment(now);
  }
  return reviewChangedShots(judgeMilestones(putSession(settleRuns(data, now), moved), now), now);
}

export function deleteSession(data, now, sessionId) {
  const emptied = { ...findSession(data, sessionId), endedAt: now.at, shots: [] };
  return reviewChangedShots(putSession(settleRuns(data, now), emptied), now);
}
