import { combineReducers } from '@reduxjs/toolkit';

import { dayOfMoment } from '../clock';
import { newlyEarned, reviewInsights, trimmedPastTargets } from '../coach';
import { sessionLog, shotLog, shotSpanOf } from '../storage';
import { historyOf } from './history';
import {
  insightDismissalSet,
  insightsReducer,
  insightsReviewed,
  reviewRequested,
} from './insightsSlice';
import { lessonRead, lessonReadsReducer } from './lessonReadsSlice';
import { milestoneUnlocked, milestonesReducer } from './milestonesSlice';
import { openSessionReducer, sessionClosed, sessionOpened } from './openSessionSlice';
import { pastTargetsTrimmed, profileCreated, profileEdited, profileReducer } from './profileSlice';
import { sessionFiled, sessionRemoved, sessionsReducer } from './sessionsSlice';
import { shotAdded, shotReplaced, shotsReducer, shotsRemoved } from './shotsSlice';

// Every change to the player's data, as (data, now, input) => data. What one returns is stored in
// a single write, together with the milestones and insights that follow from it.

const dataReducer = combineReducers({
  profile: profileReducer,
  openSession: openSessionReducer,
  insights: insightsReducer,
  milestones: milestonesReducer,
  lessonReads: lessonReadsReducer,
  shots: shotsReducer,
  sessions: sessionsReducer,
});

const apply = (data, ...actions) => actions.reduce(dataReducer, data);

const changeShots = (data, now, action) => apply(data, action, reviewRequested(dayOfMoment(now)));

function unlockMilestones(data, now) {
  const { profile, lessonReads, milestones, openSession } = data;
  const player = { history: historyOf(data.shots), today: dayOfMoment(now), profile, lessonReads };
  const when = { unlockedAt: now.at, utcOffset: now.utcOffset, sessionId: openSession?.id ?? null };
  const earned = newlyEarned(player, milestones);
  return apply(data, ...earned.map((key) => milestoneUnlocked({ key, ...when })));
}

export function review(data, now) {
  const current = reviewInsights(data.insights, historyOf(data.shots), data.profile, now);
  const { changedOn, current: known } = data.insights;
  // Showing a screen writes nothing unless there is news.
  const same = changedOn === null && JSON.stringify(current) === JSON.stringify(known);
  return same ? data : apply(data, insightsReviewed(current));
}

const settle = (data, now) => review(unlockMilestones(data, now), now);

export const createProfile = (data, now, answers) =>
  unlockMilestones(apply(data, profileCreated({ answers, at: now.at })), now);

export function editProfile(data, now, edits) {
  const edited = apply(data, profileEdited({ edits, today: dayOfMoment(now) }));
  const pastTargets = trimmedPastTargets(historyOf(data.shots), edited.profile);
  return settle(apply(edited, pastTargetsTrimmed(pastTargets)), now);
}

/** Files the open session, or discards it if it has no shots. */
export function closeSession(data, now) {
  if (!data.openSession) return data;
  const { insightIds, purpose, ...session } = data.openSession;
  const { from, to } = shotSpanOf(data.shots, session.id);
  const closed = apply(data, sessionClosed());
  if (from === to) return closed;
  const filed = sessionFiled({ ...session, endedAt: now.at, status: 'finished' });
  return changeShots(closed, now, filed);
}

export const endSession = (data, now) => review(closeSession(data, now), now);

/** Ends any open session first. `insightId` names the insight that the drill was reached from. */
export function startSession(before, now, { drillId = null, pressure, insightId }) {
  const data = before.openSession ? endSession(before, now) : before;
  const { current } = data.insights;
  const purpose =
    current.find(({ id }) => id === insightId) ?? current.find((one) => one.drillId === drillId);
  const session = {
    id: String(data.sessions.nextId),
    startedAt: now.at,
    utcOffset: now.utcOffset,
    endedAt: null,
    drillId,
    pressure,
    status: 'open',
    insightIds: current.map(({ id }) => id),
    purpose: purpose ?? null,
  };
  return apply(data, sessionOpened(session));
}

export function logShot(data, now, { zone, outcome, timedOut = false, responseMs = null }) {
  const session = data.openSession;
  if (!session) throw new Error('No session is open');
  const shot = {
    id: String(data.shots.nextId),
    sessionId: session.id,
    takenAt: now.at,
    utcOffset: now.utcOffset,
    zone,
    outcome,
    timedOut,
    pressure: session.pressure,
    drill: session.drillId !== null,
    responseMs,
  };
  return unlockMilestones(changeShots(data, now, shotAdded(shot)), now);
}

export function undoShot(data, now) {
  if (!data.openSession) return data;
  const { from, to } = shotSpanOf(data.shots, data.openSession.id);
  return from === to ? data : changeShots(data, now, shotsRemoved({ from: to - 1, to }));
}

/** Setting the outcome says that the player did kick, so the shot no longer counts as timed out. */
export function editShot(data, now, { id, zone, outcome }) {
  const found = shotLog.find(data.shots, id);
  if (!found) return data;
  const shot = {
    ...found.record,
    ...(zone && { zone }),
    ...(outcome && { outcome, timedOut: false }),
  };
  return settle(changeShots(data, now, shotReplaced({ position: found.position, shot })), now);
}

function removeFinishedSession(data, id) {
  const found = sessionLog.find(data.sessions, id);
  return found ? apply(data, sessionRemoved(found.position)) : data;
}

/** A finished session goes with its last shot, just as an empty one is never filed. */
export function deleteShot(data, now, id) {
  const found = shotLog.find(data.shots, id);
  if (!found) return data;
  const { position, record } = found;
  const next = changeShots(data, now, shotsRemoved({ from: position, to: position + 1 }));
  const { from, to } = shotSpanOf(next.shots, record.sessionId);
  return settle(from === to ? removeFinishedSession(next, record.sessionId) : next, now);
}

export function deleteSession(data, now, id) {
  const next = changeShots(data, now, shotsRemoved(shotSpanOf(data.shots, id)));
  const wasOpen = data.openSession?.id === id;
  return settle(wasOpen ? apply(next, sessionClosed()) : removeFinishedSession(next, id), now);
}

export const setInsightHidden = (data, _now, { id, hidden }) =>
  apply(data, insightDismissalSet({ id, dismissed: hidden }));

export const markLessonRead = (data, now, lessonId) =>
  unlockMilestones(apply(data, lessonRead({ lessonId, readAt: now.at })), now);
