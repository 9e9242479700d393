import { dayOfMoment } from '../../clock';
import { findNewMilestones, hasEarnedRun } from '../../coach';
import { historyIn } from '../history';

function playerIn(data, now, editedId) {
  const firstId = data.firstUnjudgedShotId ?? Infinity;
  return {
    history: historyIn(data),
    profile: data.profile,
    lessonReads: data.lessonReads,
    today: dayOfMoment(now),
    isEarning: ({ id }) => id >= firstId || id === editedId,
  };
}

/** `isForSummary(sessionDay)` says whether the open session's summary is to show an unlock. */
function unlock(data, now, player, isForSummary) {
  const unlocks = findNewMilestones(player, data.milestones).map(({ key, sessionDay }) => {
    const { takenAt = now.at, utcOffset } = sessionDay?.shots.at(-1) ?? now;
    const sessionId = (isForSummary(sessionDay) && data.openSession?.id) || null;
    return { key, unlockedAt: takenAt, utcOffset, sessionId };
  });
  if (unlocks.length === 0 && data.firstUnjudgedShotId === null) return data;
  return { ...data, milestones: [...data.milestones, ...unlocks], firstUnjudgedShotId: null };
}

/** The pad unlocks nothing, so that a slip can be undone. It only notes what is left to judge. */
export const leaveToJudge = (data, shotId) => ({
  ...data,
  firstUnjudgedShotId: Math.min(data.firstUnjudgedShotId ?? shotId, shotId),
});

/** Goes before shots are deleted or moved, so that a run which that joins up earns nothing. */
export const settleRuns = (data, now) =>
  data.firstUnjudgedShotId === null || hasEarnedRun(playerIn(data, now))
    ? data
    : { ...data, firstUnjudgedShotId: null };

/**
 * Unlocks what is met. `editedId` is the shot just edited, if any. The unlocks go on the summary of
 * the open session if it `isEnding`, or has kicks that were not judged yet.
 */
export function judgeMilestones(data, now, { editedId, isEnding } = {}) {
  const isForSummary = () => isEnding || data.firstUnjudgedShotId !== null;
  return unlock(data, now, playerIn(data, now, editedId), isForSummary);
}

/** Works lost unlocks out again from all the shots. */
export function rebuildMilestones(data, now) {
  if (!data.profile) return data;
  const player = { ...playerIn(data, now), isEarning: null };
  return unlock(data, now, player, (sessionDay) => sessionDay?.session === data.openSession);
}

export function markLessonRead(data, now, lessonId) {
  if (data.lessonReads.some((read) => read.lessonId === lessonId)) return data;
  const lessonReads = [...data.lessonReads, { lessonId, readAt: now.at }];
  return judgeMilestones({ ...data, lessonReads }, now);
}
