export { createEngine } from './engine';
export { EMPTY_DATA } from './format';
export { sessionLog, shotLog, shotSpanOf } from './log';
export { drillIdsIn, skimShots } from './records';
