import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { launchRecordsLoaded } from '../actions';

type LaunchStatus = 'loading' | 'ready' | 'readFailed' | 'newerSchema';

const initialState: { status: LaunchStatus } = { status: 'loading' };

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    launchFailed(state, action: PayloadAction<'readFailed' | 'newerSchema'>) {
      state.status = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(launchRecordsLoaded, state => {
      state.status = 'ready';
    }),
});

export const { launchFailed } = launchSlice.actions;
