export { FILTERS, UNFILTERED, applyFilters } from './filters';
export { KEEPER_MEMORY, keeperView } from './keeper';
export { choosePenalty } from './penalty';
export { rehearsalZones } from './rehearsal';
export * from './stats';
