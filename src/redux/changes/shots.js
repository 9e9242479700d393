import { byId, createShot } from '../../records';
import { findSession } from '../history';
import { noteShotsChanged, review } from './insights';
import { judgeMilestones, leaveToJudge, settleRuns } from './milestones';
import { recordTodaysTarget } from './profile';
import { putSession } from './sessions';

const putShots = (data, now, session, shots) =>
  noteShotsChanged(putSession(data, { ...session, shots }), now);

function addShot(data, now, session, { at, utcOffset }, kick) {
  const id = data.lastIds.shot + 1;
  const shots = [...session.shots, createShot(id, at, utcOffset, kick)];
  const counted = { ...data, lastIds: { ...data.lastIds, shot: id } };
  return recordTodaysTarget(putShots(counted, now, session, shots), now);
}

/** For a kick whose own time is not known: that of the session's last shot, and so its day. */
function latestMomentOf(session) {
  const { takenAt = session.startedAt, utcOffset } = session.shots.at(-1) ?? session;
  return { at: takenAt, utcOffset };
}

/** Setting the outcome says that the player did kick, so the shot no longer counts as timed out. */
function changeShot(data, now, session, { shotId, zone, outcome }) {
  const edits = { ...(zone && { zone }), ...(outcome && { outcome, timedOut: false }) };
  const shots = session.shots.map((shot) => (shot.id === shotId ? { ...shot, ...edits } : shot));
  return recordTodaysTarget(putShots(data, now, session, shots), now);
}

function removeShot(data, now, session, shotId) {
  const shots = session.shots.filter(({ id }) => id !== shotId);
  return putShots(data, now, session, shots);
}

// These three are the steps of shot entry. Logging reviews no insight and judges no milestone.

export function logShot(data, now, kick) {
  const session = data.openSession;
  const moment = session.loggedAfterwards ? latestMomentOf(session) : now;
  return leaveToJudge(addShot(data, now, session, moment, kick), data.lastIds.shot + 1);
}

export const correctShot = (data, now, edit) =>
  leaveToJudge(changeShot(data, now, data.openSession, edit), edit.shotId);

export const undoShot = (data, now, { shotId }) => removeShot(data, now, data.openSession, shotId);

// The rest come from the editor.

const afterEdit = (data, now, editedId) => review(judgeMilestones(data, now, { editedId }), now);

export const editShot = (data, now, { sessionId, ...edit }) =>
  afterEdit(changeShot(data, now, findSession(data, sessionId), edit), now, edit.shotId);

export function addForgottenShot(data, now, { sessionId, ...kick }) {
  const session = findSession(data, sessionId);
  const added = addShot(data, now, session, latestMomentOf(session), kick);
  return afterEdit(added, now, added.lastIds.shot);
}

export const deleteShot = (data, now, { sessionId, shotId }) =>
  review(removeShot(settleRuns(data, now), now, findSession(data, sessionId), shotId), now);

/**
 * Undoes the deletion of some `shots` of a `session`, which comes back too if it went with them.
 * It is open again only if it was, and no other has been started.
 */
export function restoreDeleted(data, now, { session, shots }) {
  const endedAt = session.endedAt ?? (data.openSession && latestMomentOf(session).at);
  const kept = findSession(data, session.id) ?? { ...session, endedAt, shots: [] };
  const missing = shots.filter(({ id }) => !kept.shots.some((shot) => shot.id === id));
  return review(putShots(data, now, kept, [...kept.shots, ...missing].sort(byId)), now);
}
