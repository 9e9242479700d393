export { againstOf, lostTo, scoreOf, summarise } from './counts';
export { findSubject } from './detectors';
export { hintedZone, phaseOf, shotsPerZone } from './drillPlan';
export { drillForZone, lastScoresByDrill } from './drills';
export { compareWithEarlierDrills } from './earlierDrills';
export { FILTERS, UNFILTERED, applyFilters } from './filters';
export { listFollowUps, measureInSession } from './followUps';
export {
  between,
  countAttempts,
  historyOf,
  inHistoryOrder,
  lastBelievableDay,
  splitByDay,
} from './history';
export { findPatterns, isOpenInsight, reviewInsights } from './insights';
export { KEEPER_MEMORY, keeperView } from './keeper';
export {
  MILESTONES,
  describeMilestones,
  findNewMilestones,
  findPastMilestones,
} from './milestones';
export { accuracyOf } from './numbers';
export { choosePenalty } from './penalty';
export { PROFILE_CHOICES, PROFILE_NUMBERS, parseProfileNumber } from './profile';
export { recommendDrill } from './recommendation';
export { rehearsalZones } from './rehearsal';
export { EMPTY_ENTRY, describePad, nextEntry, nextStepOf } from './shotEntry';
export * from './stats';
export { TRAINING_DAYS_NEEDED_A_WEEK, streakOf } from './streak';
export { listTrainingDays, targetChangesAsOf } from './targets';
export { directionOf, zonesOf } from './zones';
