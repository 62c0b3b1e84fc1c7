import { Platform } from 'react-native';
import type {
  BillingService,
  BuyResult,
  OwnershipEvent,
  PriceResult,
  RestoreResult,
} from '../../BillingService';
import { awaitStoreReply } from './awaitStoreReply';
import NativeSandhyaBilling, {
  type PurchaseResponse,
  type StorePurchase,
} from './NativeSandhyaBilling';

const QUERY_TIMEOUT_MS = 15_000;
// Includes the time that the user needs to enter App Store credentials.
const SYNC_TIMEOUT_MS = 180_000;

export function createNativeBillingService(productId: string): BillingService {
  const listeners = new Set<(event: OwnershipEvent) => void>();
  let isBuying = false;
  let grantCount = 0;

  function emitEvent(event: OwnershipEvent): void {
    listeners.forEach(listener => listener(event));
  }

  /** Returns null when the store is unreachable. */
  async function queryPurchases(): Promise<StorePurchase[] | null> {
    const reply = await awaitStoreReply(
      NativeSandhyaBilling.queryPurchases(productId),
      QUERY_TIMEOUT_MS,
    );
    return reply.isOk ? reply.value : null;
  }

  async function getPrice(): Promise<PriceResult> {
    const reply = await awaitStoreReply(
      NativeSandhyaBilling.getDisplayPrice(productId),
      QUERY_TIMEOUT_MS,
    );
    return reply.isOk
      ? { status: 'available', displayPrice: reply.value }
      : { status: 'unreachable' };
  }

  async function isStoreReachable(): Promise<boolean> {
    return (await getPrice()).status === 'available';
  }

  async function queryOwnership(): Promise<RestoreResult> {
    const purchases = await queryPurchases();
    if (!purchases) {
      return { status: 'unreachable' };
    }
    const paidPurchase = findPaidPurchase(purchases);
    if (!paidPurchase) {
      return { status: 'notOwned' };
    }
    grantCount += 1;
    return { status: 'owned', purchaseToken: paidPurchase.purchaseToken };
  }

  async function resolvePurchase({
    status,
    purchaseToken,
  }: PurchaseResponse): Promise<BuyResult> {
    if (status === 'cancelled' || status === 'refused') {
      return { status };
    }
    if (status === 'pending') {
      return { status: 'awaitingApproval' };
    }
    if (status === 'purchased' && purchaseToken) {
      return { status, purchaseToken };
    }
    return getExistingPurchaseResult(await queryPurchases());
  }

  async function buyProduct(): Promise<BuyResult> {
    isBuying = true;
    try {
      // `requestPurchase` waits for the user and cannot have a timeout.
      if (!(await isStoreReachable())) {
        return { status: 'unreachable' };
      }
      const response = await NativeSandhyaBilling.requestPurchase(productId);
      const result = await resolvePurchase(response);
      if (result.status === 'purchased') {
        grantCount += 1;
      }
      return result;
    } catch {
      return { status: 'unreachable' };
    } finally {
      isBuying = false;
    }
  }

  async function restorePurchase(): Promise<RestoreResult> {
    const cachedResult = await queryOwnership();
    if (cachedResult.status !== 'notOwned') {
      return cachedResult;
    }
    const reply = await awaitStoreReply(
      NativeSandhyaBilling.syncPurchases(),
      SYNC_TIMEOUT_MS,
    );
    return reply.isOk ? queryOwnership() : { status: 'unreachable' };
  }

  async function finishPurchase(purchaseToken: string): Promise<void> {
    // After a failure the next `reconcileOwnership` reports the purchase again.
    await awaitStoreReply(
      NativeSandhyaBilling.finishPurchase(purchaseToken),
      QUERY_TIMEOUT_MS,
    );
  }

  async function isRefunded(purchases: StorePurchase[]): Promise<boolean> {
    if (Platform.OS === 'ios') {
      return purchases.some(purchase => purchase.state === 'revoked');
    }
    // Play omits a refunded purchase, but an offline cache can be empty too.
    return purchases.length === 0 && isStoreReachable();
  }

  async function reconcileOwnership(): Promise<void> {
    const initialGrantCount = grantCount;
    const purchases = await queryPurchases();
    if (!purchases) {
      return;
    }
    const paidPurchase = findPaidPurchase(purchases);
    if (paidPurchase?.isFinished) {
      return;
    }
    if (paidPurchase) {
      grantCount += 1;
      emitEvent({ type: 'granted', purchaseToken: paidPurchase.purchaseToken });
      return;
    }
    const hasRefund = await isRefunded(purchases);
    // Closing the payment sheet foregrounds the app, so this query can predate
    // a purchase that completes while it runs.
    const isStale = isBuying || grantCount !== initialGrantCount;
    if (hasRefund && !isStale) {
      emitEvent({ type: 'refunded' });
    }
  }

  NativeSandhyaBilling.onPurchaseUpdated(async updatedProductId => {
    if (updatedProductId === productId) {
      await reconcileOwnership();
    }
  });

  return {
    getPrice,
    buy: buyProduct,
    restore: restorePurchase,
    finishPurchase,
    reconcileOwnership,
    addOwnershipListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function findPaidPurchase(
  purchases: StorePurchase[],
): StorePurchase | undefined {
  return purchases.find(purchase => purchase.state === 'purchased');
}

/** Play answers `alreadyOwned` for an unpaid purchase as well as a paid one. */
function getExistingPurchaseResult(
  purchases: StorePurchase[] | null,
): BuyResult {
  if (!purchases) {
    return { status: 'unreachable' };
  }
  const paidPurchase = findPaidPurchase(purchases);
  if (paidPurchase) {
    return { status: 'purchased', purchaseToken: paidPurchase.purchaseToken };
  }
  const isPending = purchases.some(purchase => purchase.state === 'pending');
  return { status: isPending ? 'awaitingApproval' : 'refused' };
}
