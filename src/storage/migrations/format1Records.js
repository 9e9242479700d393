import { dayOf } from '../../clock';
import { createSession, plainShot } from '../../records';
import { unpackRows } from './format1Rows';

// Format 1's records, as today's. All of its sessions had a keeper.

// Its own order, which must not follow later changes to the app's list.
const OUTCOMES_BY_CODE = ['goal', 'saved', 'miss'];

// A shot knew that it was in a drill, and only its session knew which.
const UNKNOWN_DRILL_ID = 'unknown';

/** Names the drill of a session that was known only from its shots. */
export const amend = (session, { drillId }) => session.drillId === UNKNOWN_DRILL_ID && { drillId };

/** Packed shots as the sessions that they imply, short of which drill each was. */
export function readShots(text) {
  const sessions = [];
  unpackRows(text).forEach(([idLessRow, sessionId, second, utcOffset, kind, response], row) => {
    const takenAt = second * 1000;
    if (sessions.at(-1)?.id !== String(sessionId)) {
      sessions.push({
        ...createSession(String(sessionId), takenAt, utcOffset),
        pressure: kind % 120 >= 60,
        drillId: kind >= 120 ? UNKNOWN_DRILL_ID : null,
      });
    }
    const outcome = OUTCOMES_BY_CODE[Math.floor((kind % 30) / 10)];
    const kick = { zone: kind % 10 || null, outcome, timedOut: kind % 60 >= 30 };
    const shot = plainShot(idLessRow + row, takenAt, utcOffset, kick);
    sessions.at(-1).shots.push({ ...shot, responseMs: response === 0 ? null : response - 1 });
  });
  return sessions;
}

/** Packed finished sessions, with no shots. */
export function readSessions(text) {
  const [drills, rows] = text.split('\t');
  const drillIds = [null, ...JSON.parse(drills)];
  return unpackRows(rows).map(([idLessRow, second, utcOffset, secondsLong, kind], row) => ({
    ...createSession(String(idLessRow + row), second * 1000, utcOffset),
    endedAt: (second + secondsLong) * 1000,
    drillId: drillIds[Math.floor(kind / 2)],
    pressure: kind % 2 === 1,
  }));
}

// A past target was { target, untilDay }.
function readProfile({ pastTargets, ...profile }) {
  const firstDay = Math.min(
    dayOf(profile.createdAt, 0),
    (pastTargets[0]?.untilDay ?? Infinity) - 1,
  );
  const targetChanges = [...pastTargets, { target: profile.dailyTarget }].map(({ target }, at) => ({
    fromDay: at === 0 ? firstDay : pastTargets[at - 1].untilDay,
    target,
  }));
  return { ...profile, targetChanges };
}

const readOpenSession = ({ id, startedAt, utcOffset, drillId, pressure, purpose }) => ({
  ...createSession(id, startedAt, utcOffset),
  drillId,
  pressure,
  subjectId: purpose?.id ?? null,
});

export function readRecords(text) {
  const { profile, openSession, insights, milestones, lessonReads } = JSON.parse(text);
  const known = insights.current.map(({ id, createdAt, dismissed }) => ({
    id,
    createdAt,
    dismissed,
  }));
  return {
    openSession: openSession && readOpenSession(openSession),
    records: {
      profile: profile && readProfile(profile),
      insights: { known, shotsChangedOn: insights.changedOn },
      milestones,
      lessonReads,
    },
  };
}
