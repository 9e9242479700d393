export { findBarDrillReason } from './barDrill';
export { COMPARISONS, SHOTS_TO_COMPARE } from './comparisons';
export { countFiltered } from './filtered';
export { isMended, rankZones } from './judgedZones';
export { spreadOf } from './spread';
export { keeperVerdictOf, takeawayOf } from './takeaway';
export { trendOf } from './trend';
