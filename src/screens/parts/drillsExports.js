export { DrillThumb, useDrillFill } from './DrillThumb';
export { LessonRow } from './LessonRow';
export { drillInstructions, drillWords, lessonWords, phaseLabel, whoWon } from './contentWords';
