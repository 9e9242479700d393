export { nameOfConditions } from './conditions';
export { againstOf, countOutcomes, lostTo, scoreOf, summarise } from './counts';
export { findSubject, subjectIdOf } from './detectors';
export { groupDrills } from './drillGroups';
export { hintedZone, ownZoneOf, phaseOf, shotsPerZone } from './drillPlan';
export { aimDrillFor, drillForZone } from './drills';
export { evidenceFor } from './evidence';
export { FILTERS, UNFILTERED, applyFilters } from './filters';
export { conditionToCount, drillToRepeat, listFollowUps } from './followUps';
export { goodNewsOf } from './goodNews';
export {
  between,
  dayOfSession,
  historyOf,
  inHistoryOrder,
  lastBelievableDay,
  latestFirst,
  startOf,
  numberOfShots,
  splitByDay,
} from './history';
export { findPatterns, isOpenInsight, knownInsights, reviewInsights } from './insights';
export { KEEPER_MEMORY, keeperView } from './keeper';
export { GOALS_TO_MOVE_UP, KICKS_A_STEP, stepTestedBy, taskAtStep } from './ladder';
export { MILESTONES, describeMilestones, findNewMilestones, hasEarnedRun } from './milestones';
export { SHOTS_TO_JUDGE, accuracyOf, canBeJudged } from './numbers';
export { choosePenalty } from './penalty';
export { SHOTS_FOR_A_RECORD, recordsOf } from './personalRecords';
export { PROFILE_CHOICES, PROFILE_NUMBERS, parseProfileNumber } from './profile';
export { progressOf } from './progress';
export { recommendDrill } from './recommendation';
export { rehearsalZones } from './rehearsal';
export { EMPTY_ENTRY, describePad, nextEntry, nextStepOf } from './shotEntry';
export { bestDrillResults, drillResultOf, goalsForStars, shootOutsOf } from './stars';
export * from './stats';
export { TRAINING_DAYS_NEEDED_A_WEEK, streakOf } from './streak';
export { listTrainingDays, targetChangesAsOf } from './targets';
export { directionOf, heightOf, zonesOf } from './zones';
