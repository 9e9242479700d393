export { selectLessonIsRead } from './lessonReadsSlice';
export { selectOpenSession } from './openSessionSlice';
export { selectProfile } from './profileSlice';
export {
  noticeExpired,
  noticeScreenLeft,
  selectNotice,
  selectStalled,
  selectStatus,
  selectToday,
} from './runtimeSlice';
export * from './selectors';
export { createStore } from './store';
export * from './thunks';
