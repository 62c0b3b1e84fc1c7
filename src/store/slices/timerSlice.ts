import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BellSchedule } from '../../domain/bellSchedule';
import type { Stopwatch } from '../../domain/stopwatch';
import type { Session, TimerSettings } from '../../types/records';
import type { SoundscapeId } from '../../types/scene';
import { launchRecordsLoaded } from '../actions';

/** It holds timestamps instead of a countdown, so a tick changes no state. */
export interface TimerRun {
  /** 'finishing' lasts from the end of the session until its audio is released. */
  status: 'running' | 'paused' | 'finishing' | 'finished';
  /** Its `durationSec` is set when the session ends. */
  session: Session;
  soundscapeId: SoundscapeId | null;
  schedule: BellSchedule;
  stopwatch: Stopwatch;
  /** The first interval bell that has been neither played nor skipped. */
  nextBellIndex: number;
  hasAudioFailed: boolean;
  hasLogFailed: boolean;
}

interface TimerState {
  settings: TimerSettings;
  /** The current or most recent run. */
  run: TimerRun | null;
  previewSoundscapeId: SoundscapeId | null;
}

const initialState: TimerState = {
  settings: {
    durationMin: 10,
    soundscapeId: null,
    intervalMin: null,
    hasClosingBell: true,
    volume: 0.7,
  },
  run: null,
  previewSoundscapeId: null,
};

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    timerSettingsChanged(state, action: PayloadAction<Partial<TimerSettings>>) {
      Object.assign(state.settings, action.payload);
    },
    timerRunCreated(state, action: PayloadAction<TimerRun>) {
      state.run = action.payload;
    },
    timerRunChanged(state, action: PayloadAction<Partial<TimerRun>>) {
      if (state.run) {
        Object.assign(state.run, action.payload);
      }
    },
    previewChanged(state, action: PayloadAction<SoundscapeId | null>) {
      state.previewSoundscapeId = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(launchRecordsLoaded, (state, { payload }) => {
      state.settings = payload.timerSettings ?? initialState.settings;
    }),
});

export const {
  timerSettingsChanged,
  timerRunCreated,
  timerRunChanged,
  previewChanged,
} = timerSlice.actions;

export function isRunActive({ status }: TimerRun): boolean {
  return status === 'running' || status === 'paused';
}
