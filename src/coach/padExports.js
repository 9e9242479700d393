export { EMPTY_ENTRY, describePad, nextEntry, nextStepOf } from './shotEntry';
