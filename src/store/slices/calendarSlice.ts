import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalTime } from '../../services/Clock';

/** The clock's date and hour. Launch sets both before any screen renders. */
export const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { localDate: '1970-01-01', hour: 0 },
  reducers: {
    clockRead(state, action: PayloadAction<LocalTime>) {
      state.localDate = action.payload.localDate;
      state.hour = action.payload.hour;
    },
  },
});

export const { clockRead } = calendarSlice.actions;
