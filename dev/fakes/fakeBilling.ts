import type {
  BillingService,
  OwnershipEvent,
} from '../../src/services/BillingService';

export const STORE_OUTCOMES = [
  'purchased',
  'slow',
  'awaitingApproval',
  'cancelled',
  'refused',
  'unreachable',
] as const;
type StoreOutcome = (typeof STORE_OUTCOMES)[number];

export const SLOW_REPLY_MS = 4000;
const purchaseToken = 'fake-purchase-token';

export interface FakeBilling extends BillingService {
  outcome: StoreOutcome;
  /** The store account's purchase, which outlives a reinstall. */
  ownership: 'none' | 'unfinished' | 'finished' | 'refunded';
  approvePurchase(): void;
  refundPurchase(): void;
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(event: OwnershipEvent) => void>();

  async function waitForOutcome(): Promise<Exclude<StoreOutcome, 'slow'>> {
    if (billing.outcome !== 'slow') {
      return billing.outcome;
    }
    await new Promise(resolve => setTimeout(resolve, SLOW_REPLY_MS));
    return 'purchased';
  }

  function reportOwnership(): void {
    if (billing.outcome === 'unreachable') {
      return;
    }
    if (billing.ownership === 'unfinished') {
      listeners.forEach(listener =>
        listener({ type: 'granted', purchaseToken }),
      );
    } else if (billing.ownership === 'refunded') {
      listeners.forEach(listener => listener({ type: 'refunded' }));
    }
  }

  const billing: FakeBilling = {
    outcome: 'purchased',
    ownership: 'none',
    async getPrice() {
      return (await waitForOutcome()) === 'unreachable'
        ? { status: 'unreachable' }
        : { status: 'available', displayPrice: '$24.99' };
    },
    async buy() {
      const status = await waitForOutcome();
      if (status !== 'purchased') {
        return { status };
      }
      billing.ownership = 'unfinished';
      return { status, purchaseToken };
    },
    async restore() {
      if ((await waitForOutcome()) === 'unreachable') {
        return { status: 'unreachable' };
      }
      const isOwned =
        billing.ownership === 'finished' || billing.ownership === 'unfinished';
      return isOwned
        ? { status: 'owned', purchaseToken }
        : { status: 'notOwned' };
    },
    async finishPurchase() {
      billing.ownership = 'finished';
    },
    reconcileOwnership: async () => reportOwnership(),
    addOwnershipListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    approvePurchase() {
      billing.ownership = 'unfinished';
      reportOwnership();
    },
    refundPurchase() {
      billing.ownership = 'refunded';
      reportOwnership();
    },
  };
  return billing;
}
