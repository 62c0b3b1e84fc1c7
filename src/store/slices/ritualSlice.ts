import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { launchRecordsLoaded } from '../actions';
import type { Ritual } from '../persistence/ritual';

const initialState: Ritual = {
  date: '1970-01-01',
  middayDone: false,
  intention: null,
  reflection: null,
};

/** The ritual that Today shows. Launch sets it before any screen renders. */
export const ritualSlice = createSlice({
  name: 'ritual',
  initialState,
  reducers: {
    ritualDateChanged: (_state, action: PayloadAction<Ritual>) =>
      action.payload,
    ritualSaved: (state, { payload }: PayloadAction<Ritual>) =>
      payload.date === state.date ? payload : state,
  },
  extraReducers: builder =>
    builder.addCase(
      launchRecordsLoaded,
      (_state, action) => action.payload.ritual,
    ),
});

export const { ritualDateChanged, ritualSaved } = ritualSlice.actions;
