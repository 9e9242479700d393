export { EMPTY_ENTRY, describePad, nextEntry, nextStepOf } from './shotEntry';
export { kicksAfter } from './shotEntryQueue';
