import { dayOfMoment } from '../../clock';
import { findNewMilestones, findPastMilestones } from '../../coach';
import { historyIn, insightsIn } from '../history';

const playerIn = (data, now) => ({
  history: historyIn(data),
  profile: data.profile,
  lessonReads: data.lessonReads,
  today: dayOfMoment(now),
});

/** Only the open session has a summary still to come. */
const summaryIdOf = (session) => (session?.endedAt === null ? session.id : null);

const withUnlocks = (data, unlocks) =>
  unlocks.length > 0 ? { ...data, milestones: [...data.milestones, ...unlocks] } : data;

/** `change` is the { shot, day, session } that was just logged or edited, if one was. */
export function unlockMilestones(data, now, change) {
  const sessionId = summaryIdOf(change?.session);
  const keys = findNewMilestones(playerIn(data, now), data.milestones, change);
  const when = { unlockedAt: now.at, utcOffset: now.utcOffset, sessionId };
  return withUnlocks(
    data,
    keys.map((key) => ({ key, ...when })),
  );
}

/** Works lost unlocks out again from the shots, with their dates. */
export function rebuildMilestones(data, now) {
  if (!data.profile) return data;
  const unlocks = findPastMilestones(playerIn(data, now), data.milestones).map(
    ({ key, sessionDay }) => {
      const { takenAt = now.at, utcOffset } = sessionDay?.shots.at(-1) ?? now;
      return { key, unlockedAt: takenAt, utcOffset, sessionId: summaryIdOf(sessionDay?.session) };
    },
  );
  return withUnlocks(data, unlocks);
}

export function noteShotsChanged(data, now) {
  const shotsChangedOn = dayOfMoment(now);
  if (data.insights.shotsChangedOn === shotsChangedOn) return data;
  return { ...data, insights: { ...data.insights, shotsChangedOn } };
}

/** Records which insights hold, so that each keeps its date and its place on or off Home. */
export function review(data, now) {
  if (!data.profile) return data;
  const known = insightsIn(data, dayOfMoment(now)).map(({ id, createdAt, dismissed }) => ({
    id,
    createdAt: createdAt ?? now.at,
    dismissed,
  }));
  // Showing a screen writes nothing unless there is news.
  const isSame =
    data.insights.shotsChangedOn === null && known.length === data.insights.known.length;
  return isSame ? data : { ...data, insights: { known, shotsChangedOn: null } };
}

export function setInsightHidden(before, now, { id, hidden }) {
  const data = review(before, now);
  const known = data.insights.known.map((one) =>
    one.id === id ? { ...one, dismissed: hidden } : one,
  );
  return { ...data, insights: { ...data.insights, known } };
}

export const closeFollowUp = (data, _now, subjectId) => ({
  ...data,
  closedFollowUps: {
    ...data.closedFollowUps,
    [subjectId]: Number(data.finishedSessions.at(-1)?.id ?? 0),
  },
});

export function markLessonRead(data, now, lessonId) {
  if (data.lessonReads.some((read) => read.lessonId === lessonId)) return data;
  const lessonReads = [...data.lessonReads, { lessonId, readAt: now.at }];
  return unlockMilestones({ ...data, lessonReads }, now);
}
