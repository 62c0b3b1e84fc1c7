import { createSlice } from '@reduxjs/toolkit';
import type { TimerSettings } from '../../types/records';
import { launchRecordsLoaded } from '../actions';

interface TimerState {
  settings: TimerSettings;
}

const initialState: TimerState = {
  settings: {
    durationMin: 10,
    soundscapeId: null,
    intervalMin: null,
    hasClosingBell: true,
    volume: 0.7,
  },
};

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(launchRecordsLoaded, (state, { payload }) => {
      state.settings = payload.timerSettings ?? initialState.settings;
    }),
});
