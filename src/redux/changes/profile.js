import { dayOfMoment } from '../../clock';
import { targetChangesAsOf } from '../../coach';
import { PROFILE_DEFAULTS } from '../../records';
import { historyIn } from '../history';
import { reviewChangedShots } from './insights';
import { rebuildMilestones } from './milestones';

/** There are shots already if the profile was lost with damaged data. */
export function createProfile(data, now, answers) {
  const profile = {
    ...PROFILE_DEFAULTS,
    ...answers,
    createdAt: now.at,
    targetChanges: [{ fromDay: dayOfMoment(now), target: answers.dailyTarget }],
  };
  return reviewChangedShots(rebuildMilestones({ ...data, profile }, now), now);
}

export function recordTodaysTarget(data, now) {
  const targetChanges = targetChangesAsOf(dayOfMoment(now), data.profile, historyIn(data));
  if (targetChanges === data.profile.targetChanges) return data;
  return { ...data, profile: { ...data.profile, targetChanges } };
}

export const editProfile = (data, now, edits) =>
  recordTodaysTarget({ ...data, profile: { ...data.profile, ...edits } }, now);
