import { createSlice } from '@reduxjs/toolkit';

/** The purchase attempt in progress. It is never stored: ownership is in the profile. */
const initialState: { status: 'none' | 'pending' | 'failed' } = {
  status: 'none',
};

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {},
});
