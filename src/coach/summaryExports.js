export { compareWithEarlierDrills } from './earlierDrills';
export { goodNewsOf } from './goodNews';
export { SHOTS_FOR_A_RECORD, recordsOf } from './personalRecords';
export { progressOf } from './progress';
