export {
  between,
  freeShotsOf,
  numberOfShots,
  historyOf,
  inHistoryOrder,
  lastBelievableDay,
  splitByDay,
} from './history';
export {
  MILESTONES,
  describeMilestones,
  findNewMilestones,
  findPastMilestones,
} from './milestones';
export { PROFILE_CHOICES, PROFILE_NUMBERS, parseProfileNumber } from './profile';
export { TRAINING_DAYS_NEEDED_A_WEEK, streakOf } from './streak';
export { listTrainingDays, targetChangesAsOf } from './targets';
