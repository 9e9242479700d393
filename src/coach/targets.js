import { weakMapMemoize } from 'reselect';

import { scoreOf } from './tally';

/** How many days on target the milestone asks for. Nothing else looks at an earlier target. */
export const TARGET_DAYS = 7;
const MOST_PAST_TARGETS = 100;

const targetOn = (profile, day) =>
  profile.pastTargets.find((past) => day < past.untilDay)?.target ?? profile.dailyTarget;

const onTargetIn = weakMapMemoize((quarter, profile) => {
  let days = 0;
  quarter.forEach((tally, day) => (days += scoreOf(tally).shots >= targetOn(profile, day) ? 1 : 0));
  return days;
});

/** How many days reached the daily target that was in force on them. */
export const daysOnTarget = ({ quarters }, profile) =>
  [...quarters.values()].reduce((days, quarter) => days + onTargetIn(quarter, profile), 0);

/**
 * The profile's past targets, kept to a bounded number: the oldest two neighbours that can become
 * one, at the higher target, without costing the milestone a day.
 */
export function trimmedPastTargets(history, profile) {
  const all = profile.pastTargets;
  if (all.length <= MOST_PAST_TARGETS) return all;
  const earned = Math.min(daysOnTarget(history, profile), TARGET_DAYS);
  for (let index = 0; ; index += 1) {
    const [early, late] = all.slice(index, index + 2);
    const joined = { ...late, target: Math.max(early.target, late.target) };
    const pastTargets = [...all.slice(0, index), joined, ...all.slice(index + 2)];
    if (daysOnTarget(history, { ...profile, pastTargets }) >= earned) return pastTargets;
  }
}
