export { againstOf, lostTo, scoreOf, summarise } from './counts';
export { drillOf, hintedZone, phaseOf, shotsPerZone } from './drillPlan';
export { recommendDrill } from './drills';
export { FILTERS, UNFILTERED, applyFilters } from './filters';
export {
  between,
  countAttempts,
  groupByDay,
  inHistoryOrder,
  lastBelievableDay,
  splitByDay,
} from './history';
export { reviewInsights } from './insights';
export { KEEPER_MEMORY, keeperView } from './keeper';
export {
  MILESTONES,
  describeMilestones,
  findNewMilestones,
  findPastMilestones,
} from './milestones';
export { accuracyOf } from './numbers';
export { PROFILE_CHOICES, PROFILE_NUMBERS, parseProfileNumber } from './profile';
export { EMPTY_ENTRY, describePad, nextEntry, nextStepOf } from './shotEntry';
export * from './stats';
export { TRAINING_DAYS_NEEDED_A_WEEK, streakOf } from './streak';
export { listTrainingDays, targetChangesAsOf } from './targets';
export { DIRECTIONS, directionOf, heightOf, zonesOf } from './zones';
