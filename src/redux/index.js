export * from './coachSelectors';
export * from './entrySelectors';
export * from './entryThunks';
export {
  noticeExpired,
  offersSomething,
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
  selectNextKeeper,
  selectOpenSession,
  selectProfile,
} from './storedSlice';
export * from './thunks';
