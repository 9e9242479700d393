import { dayOf } from '../../clock';
import { byId, createShot } from '../../records';
import { findSession } from '../history';
import { noteShotsChanged, review } from './insights';
import { unlockMilestones } from './milestones';
import { recordTodaysTarget } from './profile';
import { putSession } from './sessions';

/** Adds a shot to a session, or replaces the one with its id. */
function putShot(data, now, before, shot) {
  const isNewest = before.shots.length === 0 || byId(before.shots.at(-1), shot) < 0;
  const shots = isNewest
    ? [...before.shots, shot]
    : [...before.shots.filter(({ id }) => id !== shot.id), shot].sort(byId);
  const session = { ...before, shots };
  const changed = recordTodaysTarget(noteShotsChanged(putSession(data, session), now), now);
  return unlockMilestones(changed, now, {
    shot,
    session,
    day: dayOf(shot.takenAt, shot.utcOffset),
  });
}

function addShot(data, now, session, { at, utcOffset }, { responseMs = null, ...kick }) {
  const id = data.lastIds.shot + 1;
  const shot = {
    ...createShot(id, at, utcOffset, { timedOut: false, ...kick }),
    responseMs,
  };
  return putShot({ ...data, lastIds: { ...data.lastIds, shot: id } }, now, session, shot);
}

const withoutShot = (data, now, session, shotId) =>
  noteShotsChanged(
    putSession(data, { ...session, shots: session.shots.filter(({ id }) => id !== shotId) }),
    now,
  );

/** Setting the outcome says that the player did kick, so the shot no longer counts as timed out. */
const edited = (shot, { zone, outcome }) => ({
  ...shot,
  ...(zone && { zone }),
  ...(outcome && { outcome, timedOut: false }),
});

// These three are the steps of shot entry. Insights are never reviewed during logging.

export function logShot(data, now, kick) {
  const { loggedAfterwards, startedAt, utcOffset } = data.openSession;
  const moment = loggedAfterwards ? { at: startedAt, utcOffset } : now;
  return addShot(data, now, data.openSession, moment, kick);
}

/** With no `shotId`, it is for the kick that was waiting to be stored just ahead of it. */
export function correctShot(data, now, { shotId, ...edit }) {
  const { shots } = data.openSession;
  const shot = shotId ? shots.findLast(({ id }) => id === shotId) : shots.at(-1);
  return shot ? putShot(data, now, data.openSession, edited(shot, edit)) : data;
}

export const undoShot = (data, now) =>
  withoutShot(data, now, data.openSession, data.openSession.shots.at(-1)?.id);

export function editShot(data, now, { sessionId, shotId, ...edit }) {
  const session = findSession(data, sessionId);
  const shot = session.shots.find(({ id }) => id === shotId);
  return review(putShot(data, now, session, edited(shot, edit)), now);
}

/** It takes the time of the session's last shot, and so its day. */
export function addForgottenShot(data, now, { sessionId, ...kick }) {
  const session = findSession(data, sessionId);
  const { takenAt = session.startedAt, utcOffset } = session.shots.at(-1) ?? session;
  return review(addShot(data, now, session, { at: takenAt, utcOffset }, kick), now);
}

export const deleteShot = (data, now, { sessionId, shotId }) =>
  review(withoutShot(data, now, findSession(data, sessionId), shotId), now);

/** `session` is as it was before the deletion, and comes back if it went with that shot. */
export function restoreShot(data, now, { session, shot }) {
  const gone = { ...session, endedAt: session.endedAt ?? shot.takenAt, shots: [] };
  return review(putShot(data, now, findSession(data, session.id) ?? gone, shot), now);
}
