import type { OwnershipEvent } from '../../services/BillingService';
import {
  purchaseCompleted,
  requestEnded,
  requestStarted,
} from '../slices/purchaseSlice';
import type { AppThunk } from '../store';
import { stopLockedTrack } from './playback';
import { updateProfile } from './profile';

/** Resolves to whether the unlock was stored. */
function completePurchase(purchaseToken: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      await dispatch(updateProfile({ lifetimeUnlocked: true, purchaseToken }));
    } catch {
      // The purchase stays unfinished, so the next reconcile reports it again.
      dispatch(requestEnded('saveFailed'));
      return false;
    }
    dispatch(purchaseCompleted());
    await billing.finishPurchase(purchaseToken);
    return true;
  };
}

/**
 * Resolves to whether the request unlocked; `purchase.outcome` says why it did
 * not. It is ignored while another request is open.
 */
export function sendStoreRequest(
  request: 'buy' | 'restore',
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { billing }) => {
    if (getState().purchase.request !== null) {
      return false;
    }
    dispatch(requestStarted(request));
    const profileId = getState().profile.id;
    const result = await billing[request]();
    // "Delete all my data" replaced the profile while the store was answering.
    if (request === 'restore' && getState().profile.id !== profileId) {
      return false;
    }
    if ('purchaseToken' in result) {
      return dispatch(completePurchase(result.purchaseToken));
    }
    dispatch(requestEnded(result.status));
    return false;
  };
}

function applyOwnershipEvent(event: OwnershipEvent): AppThunk {
  return async (dispatch, getState) => {
    if (event.type === 'granted') {
      await dispatch(completePurchase(event.purchaseToken));
      return;
    }
    // Google Play reports "never bought" as a refund too.
    if (getState().profile.lifetimeUnlocked) {
      // After a failed write, the next reconcile reports the refund again.
      await Promise.allSettled([
        dispatch(
          updateProfile({ lifetimeUnlocked: false, purchaseToken: null }),
        ),
      ]);
      dispatch(stopLockedTrack());
    }
  };
}

/** Returns the function that ends the subscription. */
export function subscribeToOwnership(): AppThunk<() => void> {
  return (dispatch, _getState, { billing }) =>
    billing.addOwnershipListener(event => dispatch(applyOwnershipEvent(event)));
}
