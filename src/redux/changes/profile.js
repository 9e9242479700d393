import { dayOfMoment } from '../../clock';
import { PROFILE_NUMBERS, targetChangesAsOf } from '../../coach';
import { historyIn } from '../history';
import { noteShotsChanged, rebuildMilestones, review, unlockMilestones } from './coaching';

/** There are shots already if the profile was lost with damaged data. */
export function createProfile(data, now, answers) {
  const profile = {
    id: '1',
    pressureSeconds: PROFILE_NUMBERS.pressureSeconds.initial,
    analyticsOptIn: false,
    ...answers,
    createdAt: now.at,
    targetChanges: [{ fromDay: dayOfMoment(now), target: answers.dailyTarget }],
  };
  return review(noteShotsChanged(rebuildMilestones({ ...data, profile }, now), now), now);
}

export function recordTodaysTarget(data, now) {
  const targetChanges = targetChangesAsOf(dayOfMoment(now), data.profile, historyIn(data));
  if (targetChanges === data.profile.targetChanges) return data;
  return { ...data, profile: { ...data.profile, targetChanges } };
}

export const editProfile = (data, now, edits) =>
  unlockMilestones(
    recordTodaysTarget({ ...data, profile: { ...data.profile, ...edits } }, now),
    now,
  );
