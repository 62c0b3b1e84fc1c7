import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VikritiCheckin } from '../../types/records';
import { launchRecordsLoaded } from '../actions';

/** The check-in that was saved last. Today needs it before the history loads. */
export const latestCheckinSlice = createSlice({
  name: 'latestCheckin',
  initialState: null as VikritiCheckin | null,
  reducers: {
    checkinSaved: (_state, action: PayloadAction<VikritiCheckin>) =>
      action.payload,
  },
  extraReducers: builder =>
    builder.addCase(
      launchRecordsLoaded,
      (_state, action) => action.payload.latestCheckin,
    ),
});

export const { checkinSaved } = latestCheckinSlice.actions;
