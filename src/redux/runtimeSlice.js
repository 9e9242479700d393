import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

/** Whether a notice has more than news of a change: an Undo to tap, or a milestone to read. */
export const offersSomething = (notice) => Boolean(notice?.deleted || notice?.unlocked);

// What lasts only while the app runs.
const slice = createSlice({
  name: 'runtime',
  initialState: {
    // 'loading', 'ready', or why the data could not be opened: 'unreadable', 'damaged' or 'newer'.
    status: 'loading',
    // What damaged data held.
    loss: null,
    today: null,
    // The toast: { id, message, tone, cause, kick, unlocked, deleted }. It lasts its time whatever
    // screen shows, unless a later one takes its place.
    notice: null,
    noticesShown: 0,
    // A write has been waiting on storage for a long time.
    isStalled: false,
    // Shots are not among these: the pad takes the next one meanwhile.
    changesUnderWay: 0,
  },
  reducers: {
    loadingBegan(runtime) {
      runtime.status = 'loading';
    },
    resetFinished(runtime) {
      runtime.status = 'ready';
      runtime.notice = null;
    },
    daySeen(runtime, { payload }) {
      runtime.today = payload;
    },
    noticeShown(runtime, { payload }) {
      runtime.noticesShown += 1;
      runtime.notice = { id: runtime.noticesShown, ...payload };
    },
    noticeExpired(runtime, { payload: id }) {
      if (runtime.notice?.id === id) runtime.notice = null;
    },
    // What it said of the last change is out of date. An Undo or an unlock still has its time.
    noticeOvertaken(runtime) {
      if (!offersSomething(runtime.notice)) runtime.notice = null;
    },
    changeBegan(runtime) {
      runtime.changesUnderWay += 1;
    },
    changeEnded(runtime) {
      runtime.changesUnderWay -= 1;
    },
    stallSeen(runtime, { payload }) {
      runtime.isStalled = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REHYDRATE, (runtime, { err }) => {
      const isKnown = ['damaged', 'newer'].includes(err?.problem);
      runtime.status = err ? (isKnown ? err.problem : 'unreadable') : 'ready';
      runtime.loss = err?.loss ?? null;
    }),
});

export const {
  changeBegan,
  changeEnded,
  daySeen,
  loadingBegan,
  noticeExpired,
  noticeOvertaken,
  noticeShown,
  resetFinished,
  stallSeen,
} = slice.actions;
export const runtimeReducer = slice.reducer;

export const selectStatus = (state) => state.runtime.status;
export const selectLoss = (state) => state.runtime.loss;
export const selectToday = (state) => state.runtime.today;
export const selectNotice = (state) => state.runtime.notice;
export const selectIsBusy = (state) => state.runtime.changesUnderWay > 0;
export const selectIsStalled = (state) => state.runtime.isStalled;
