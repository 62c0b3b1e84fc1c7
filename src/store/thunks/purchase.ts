import type { OwnershipEvent } from '../../services/BillingService';
import type { AppThunk } from '../store';
import { updateProfile } from './profile';

export function applyOwnershipEvent(event: OwnershipEvent): AppThunk {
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
