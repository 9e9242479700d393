import { createSlice } from '@reduxjs/toolkit';

// The spec's LessonRead, one for each lesson that has been read.
const slice = createSlice({
  name: 'lessonReads',
  initialState: [],
  reducers: {
    lessonRead(reads, { payload }) {
      if (!reads.some(({ lessonId }) => lessonId === payload.lessonId)) reads.push(payload);
    },
  },
});

export const { lessonRead } = slice.actions;
export const lessonReadsReducer = slice.reducer;

export const selectLessonReads = (state) => state.saved.lessonReads;
export const selectLessonIsRead = (state, id) =>
  selectLessonReads(state).some(({ lessonId }) => lessonId === id);
