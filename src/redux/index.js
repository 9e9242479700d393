export { selectEntry } from './entrySlice';
export * from './entryThunks';
export {
  noticeExpired,
  noticeScreenLeft,
  selectIsBusy,
  selectIsStalled,
  selectLoss,
  selectNotice,
  selectStatus,
  selectToday,
} from './runtimeSlice';
export * from './selectors';
export { createStore } from './store';
export {
  selectKnownInsights,
  selectLessonIsRead,
  selectOpenSession,
  selectProfile,
} from './storedSlice';
export * from './thunks';
