import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why the last Buy or Restore did not unlock. */
type PurchaseOutcome =
  | 'awaitingApproval'
  | 'cancelled'
  | 'refused'
  | 'unreachable'
  | 'notOwned'
  | 'saveFailed';

interface PurchaseAttempt {
  request: 'buy' | 'restore' | null;
  outcome: PurchaseOutcome | null;
  /** True after a cancelled or refused Buy. An unreachable store leaves it unchanged. */
  hasFailed: boolean;
}

const initialState: PurchaseAttempt = {
  request: null,
  outcome: null,
  hasFailed: false,
};

/** Never stored: ownership is in the profile. */
export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    requestStarted(state, action: PayloadAction<'buy' | 'restore'>) {
      state.request = action.payload;
      state.outcome = null;
    },
    requestEnded(state, { payload: outcome }: PayloadAction<PurchaseOutcome>) {
      state.request = null;
      state.outcome = outcome;
      state.hasFailed ||= outcome === 'cancelled' || outcome === 'refused';
    },
    outcomeDismissed(state) {
      // An approval is still outstanding after the user leaves the screen.
      if (state.outcome !== 'awaitingApproval') {
        state.outcome = null;
      }
    },
    purchaseCompleted: () => initialState,
  },
});

export const {
  requestStarted,
  requestEnded,
  outcomeDismissed,
  purchaseCompleted,
} = purchaseSlice.actions;
