import { between, numberOfShots, groupByDay } from './history';

// A profile's `targetChanges` are { fromDay, target }, earliest first. The first also covers the
// days before it.

// They are stored with the profile, which has to stay small.
const MOST_TARGET_CHANGES = 100;

const targetOn = ({ targetChanges }, day) =>
  (targetChanges.findLast(({ fromDay }) => fromDay <= day) ?? targetChanges[0]).target;

/** Each day that has shots, as { day, shots, isOnTarget } against the target in force on it. */
export const listTrainingDays = (history, profile) =>
  groupByDay(history).map(({ day, sessionDays }) => {
    const shots = numberOfShots(sessionDays);
    return { day, shots, isOnTarget: shots >= targetOn(profile, day) };
  });

/** Drops the oldest change under which no shot was taken, or failing that the oldest of all. */
function withoutOneChange(changes, history) {
  const unused = changes.findIndex(
    ({ fromDay }, index) =>
      index > 0 &&
      index < changes.length - 1 &&
      between(history, fromDay, changes[index + 1].fromDay - 1).length === 0,
  );
  return changes.filter((_, index) => index !== Math.max(0, unused));
}

/**
 * The target changes, made to say that the profile's daily target is in force today. Run at every
 * shot as well as at a change, it also puts right a change that was dated by a wrong clock.
 */
export function targetChangesAsOf(today, profile, history) {
  const { targetChanges, dailyTarget: target } = profile;
  if (targetOn(profile, today) === target) return targetChanges;
  // Back-dated shots keep the first target, even if it is changed on its first day.
  const [first] = targetChanges;
  const changes = [
    ...(first.fromDay >= today ? [{ ...first, fromDay: today - 1 }] : []),
    ...targetChanges.filter(({ fromDay }) => fromDay !== today),
    { fromDay: today, target },
  ].sort((a, b) => a.fromDay - b.fromDay);
  return changes.length > MOST_TARGET_CHANGES ? withoutOneChange(changes, history) : changes;
}
