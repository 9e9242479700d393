import { createSlice } from '@reduxjs/toolkit';

import { PROFILE_NUMBERS } from '../coach';

// null until onboarding is done, then the spec's Profile with `pastTargets`: for each earlier
// daily target, { target, untilDay }, oldest first. A long list is trimmed (coach/targets.js).
const slice = createSlice({
  name: 'profile',
  initialState: null,
  reducers: {
    profileCreated: (_, { payload: { answers, at } }) => ({
      id: '1',
      pressureSeconds: PROFILE_NUMBERS.pressureSeconds.initial,
      analyticsOptIn: false,
      ...answers,
      createdAt: at,
      pastTargets: [],
    }),
    profileEdited(profile, { payload: { edits, today } }) {
      const { dailyTarget: target, pastTargets } = profile;
      const alreadyKept = pastTargets.some(({ untilDay }) => untilDay >= today);
      if ((edits.dailyTarget ?? target) !== target && !alreadyKept) {
        pastTargets.push({ target, untilDay: today });
      }
      Object.assign(profile, edits);
    },
    pastTargetsTrimmed(profile, { payload }) {
      profile.pastTargets = payload;
    },
  },
});

export const { pastTargetsTrimmed, profileCreated, profileEdited } = slice.actions;
export const profileReducer = slice.reducer;

export const selectProfile = (state) => state.saved.profile;
