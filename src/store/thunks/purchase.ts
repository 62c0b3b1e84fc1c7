import type { OwnershipEvent } from '../../services/BillingService';
import type { AppThunk } from '../store';
import { updateProfile } from './profile';

function applyOwnershipEvent(event: OwnershipEvent): AppThunk {
  return async (dispatch, _getState, { billing }) => {
    if (event.type === 'refunded') {
      await dispatch(
        updateProfile({ lifetimeUnlocked: false, purchaseToken: null }),
      );
      return;
    }
    await dispatch(
      updateProfile({
        lifetimeUnlocked: true,
        purchaseToken: event.purchaseToken,
      }),
    );
    await billing.finishPurchase(event.purchaseToken);
  };
}

/** Returns the function that ends the subscription. */
export function subscribeToOwnership(): AppThunk<() => void> {
  return (dispatch, _getState, { billing }) =>
    // After a failed write, the next reconcile reports the event again.
    billing.addOwnershipListener(event =>
      Promise.allSettled([dispatch(applyOwnershipEvent(event))]),
    );
}
