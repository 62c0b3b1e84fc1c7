import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface RemindersState {
  /** Assumed until the first check, so that a stored reminder never shows as off at launch. */
  hasPermission: boolean;
  /** Since launch. */
  hasRequestedPermission: boolean;
  hasSyncFailed: boolean;
  /** While true, a sync schedules nothing, whatever the profile's times are. */
  isSuspended: boolean;
}

const initialState: RemindersState = {
  hasPermission: true,
  hasRequestedPermission: false,
  hasSyncFailed: false,
  isSuspended: false,
};

/** The device's side of the reminders. The profile holds their times. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<boolean>) {
      state.hasPermission = payload;
    },
    permissionAnswered(state, { payload }: PayloadAction<boolean>) {
      state.hasPermission = payload;
      state.hasRequestedPermission = true;
    },
    syncEnded(state, { payload }: PayloadAction<'succeeded' | 'failed'>) {
      state.hasSyncFailed = payload === 'failed';
    },
    remindersSuspended(state) {
      state.isSuspended = true;
    },
    remindersResumed(state) {
      state.isSuspended = false;
    },
  },
});

export const {
  permissionAnswered,
  permissionChecked,
  remindersResumed,
  remindersSuspended,
  syncEnded,
} = remindersSlice.actions;
