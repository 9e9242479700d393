import { dayOfMoment } from '../../clock';
import { findNewMilestones, findPastMilestones } from '../../coach';
import { historyIn } from '../history';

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

export function markLessonRead(data, now, lessonId) {
  if (data.lessonReads.some((read) => read.lessonId === lessonId)) return data;
  const lessonReads = [...data.lessonReads, { lessonId, readAt: now.at }];
  return unlockMilestones({ ...data, lessonReads }, now);
}
