import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

// What lasts only while the app runs.
const slice = createSlice({
  name: 'runtime',
  initialState: {
    // 'loading', 'ready', or why the data could not be opened: 'unreadable', 'damaged' or 'newer'.
    status: 'loading',
    today: null,
    // The toast: { id, message, cause, failed, follows }. `message` and `cause` name strings.
    notice: null,
    noticesShown: 0,
    // A write has been waiting on storage for a long time.
    stalled: false,
  },
  reducers: {
    loadingBegan(runtime) {
      runtime.status = 'loading';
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
    // A toast belongs to its screen, unless it `follows` a change that closes that screen.
    noticeScreenLeft(runtime) {
      runtime.notice = runtime.notice?.follows ? { ...runtime.notice, follows: false } : null;
    },
    stallSeen(runtime, { payload }) {
      runtime.stalled = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REHYDRATE, (runtime, { err }) => {
      const known = ['damaged', 'newer'].includes(err?.problem);
      runtime.status = err ? (known ? err.problem : 'unreadable') : 'ready';
    }),
});

export const { daySeen, loadingBegan, noticeExpired, noticeScreenLeft, noticeShown, stallSeen } =
  slice.actions;
export const runtimeReducer = slice.reducer;

export const selectStatus = (state) => state.runtime.status;
export const selectToday = (state) => state.runtime.today;
export const selectNotice = (state) => state.runtime.notice;
export const selectStalled = (state) => state.runtime.stalled;
