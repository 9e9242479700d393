export { LessonRow } from './LessonRow';
export { drillWords } from './contentWords';
