import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { hasPermission: false },
  reducers: {
    permissionChecked(state, action: PayloadAction<boolean>) {
      state.hasPermission = action.payload;
    },
  },
});

export const { permissionChecked } = remindersSlice.actions;
