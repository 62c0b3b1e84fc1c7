import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BreathSettings, TechniqueProgress } from '../../types/records';
import { launchRecordsLoaded } from '../actions';

interface BreathState {
  settings: BreathSettings;
  techniqueProgress: TechniqueProgress[];
}

const initialState: BreathState = {
  settings: { includesHolds: false, playsSounds: true, playsHaptics: true },
  techniqueProgress: [],
};

export const breathSlice = createSlice({
  name: 'breath',
  initialState,
  reducers: {
    breathSettingsChanged(
      state,
      { payload }: PayloadAction<Partial<BreathSettings>>,
    ) {
      Object.assign(state.settings, payload);
    },
    techniqueProgressSaved(
      state,
      { payload }: PayloadAction<TechniqueProgress[]>,
    ) {
      state.techniqueProgress = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(launchRecordsLoaded, (state, { payload }) => {
      state.settings = payload.breathSettings ?? initialState.settings;
      state.techniqueProgress = payload.techniqueProgress ?? [];
    }),
});

export const { breathSettingsChanged, techniqueProgressSaved } =
  breathSlice.actions;
