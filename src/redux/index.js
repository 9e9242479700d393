export { selectEntry } from './entrySlice';
export * from './entryThunks';
export {
  noticeExpired,
  noticeScreenLeft,
  selectIsStalled,
  selectLoss,
  selectNotice,
  selectStatus,
  selectToday,
} from './runtimeSlice';
export * from './selectors';
export { createStore } from './store';
export { selectLessonIsRead, selectOpenSession, selectProfile } from './storedSlice';
export * from './thunks';
