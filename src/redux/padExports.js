export { selectEntry } from './entrySlice';
export * from './entryThunks';
export * from './entrySelectors';
