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
export { selectLessonIsRead, selectOpenSession, selectProfile } from './storedSlice';
export * from './thunks';
export * from './padExports';
export * from './coachExports';
export * from './statsExports';
export * from './drillsExports';
export * from './summaryExports';
export * from './storageExports';
