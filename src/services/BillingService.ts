export type PriceResult =
  { status: 'available'; displayPrice: string } | { status: 'unreachable' };

export type BuyResult =
  | { status: 'purchased'; purchaseToken: string }
  /** Ask to Buy, or a delayed payment. Approval arrives as an ownership event. */
  | { status: 'awaitingApproval' }
  | { status: 'cancelled' }
  | { status: 'refused' }
  | { status: 'unreachable' };

export type RestoreResult =
  | { status: 'owned'; purchaseToken: string }
  | { status: 'notOwned' }
  | { status: 'unreachable' };

export type OwnershipEvent =
  { type: 'granted'; purchaseToken: string } | { type: 'refunded' };

/** The store's lifetime product. Failures are results: no method rejects. */
export interface BillingService {
  getPrice(): Promise<PriceResult>;
  buy(): Promise<BuyResult>;
  restore(): Promise<RestoreResult>;
  /**
   * Finishes (App Store) or acknowledges (Play) a purchase. Call it after the
   * unlock is stored: until then `reconcileOwnership` reports the purchase again.
   */
  finishPurchase(purchaseToken: string): Promise<void>;
  /**
   * Queries the store without prompting. Emits `granted` for an unfinished
   * purchase, `refunded` when the store definitely revoked it, and nothing for a
   * finished purchase or an error.
   */
  reconcileOwnership(): Promise<void>;
  /** Returns the function that removes `listener`. */
  addOwnershipListener(listener: (event: OwnershipEvent) => void): () => void;
}
