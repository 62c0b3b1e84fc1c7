import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { Profile } from '../../types/records';
import { launchRecordsLoaded } from '../actions';

function createDefaultProfile(): Profile {
  return {
    id: createUuid(),
    hasCompletedWelcome: false,
    primaryDosha: null,
    secondaryDosha: null,
    quizScores: { vata: 0, pitta: 0, kapha: 0 },
    quizTakenAt: null,
    hemisphere: 'north',
    reminderTimes: { morning: null, midday: null, night: null },
    sessionCount: 0,
    lifetimeUnlocked: false,
    purchaseToken: null,
    latestCheckinKey: null,
  };
}

export const profileSlice = createSlice({
  name: 'profile',
  initialState: createDefaultProfile,
  reducers: {
    profileSaved: (_state, action: PayloadAction<Profile>) => action.payload,
  },
  extraReducers: builder =>
    builder.addCase(
      launchRecordsLoaded,
      // With an invalid profile the other records still open, so Welcome is skipped.
      (state, { payload }) =>
        payload.profile ?? {
          ...state,
          hasCompletedWelcome: payload.hasStoredData,
        },
    ),
});

export const { profileSaved } = profileSlice.actions;
