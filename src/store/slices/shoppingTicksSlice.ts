import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ShoppingTick } from '../../types/records';
import { launchRecordsLoaded } from '../actions';

const initialState: ShoppingTick[] = [];

export const shoppingTicksSlice = createSlice({
  name: 'shoppingTicks',
  initialState,
  reducers: {
    shoppingTicksChanged: (
      _state,
      { payload }: PayloadAction<ShoppingTick[]>,
    ) => payload,
  },
  extraReducers: builder =>
    builder.addCase(
      launchRecordsLoaded,
      (_state, { payload }) => payload.shoppingTicks ?? [],
    ),
});

export const { shoppingTicksChanged } = shoppingTicksSlice.actions;
