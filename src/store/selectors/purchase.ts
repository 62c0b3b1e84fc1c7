import type { RootState } from '../store';

type PurchaseState = 'none' | 'pending' | 'unlocked' | 'failed';

export function selectPurchaseState({
  profile,
  purchase,
}: RootState): PurchaseState {
  if (profile.lifetimeUnlocked) {
    return 'unlocked';
  }
  if (purchase.request === 'buy') {
    return 'pending';
  }
  return purchase.hasFailed ? 'failed' : 'none';
}
