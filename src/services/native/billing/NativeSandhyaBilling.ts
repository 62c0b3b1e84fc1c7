import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StorePurchase = {
  /** The transaction id (App Store) or the purchase token (Play). */
  purchaseToken: string;
  /** Only Play lists `pending`, and only the App Store lists `revoked`. */
  state: 'purchased' | 'pending' | 'revoked';
  /** Finished (App Store) or acknowledged (Play). */
  isFinished: boolean;
};

export type PurchaseResponse = {
  status: 'purchased' | 'pending' | 'cancelled' | 'refused' | 'alreadyOwned';
  /** Present when `status` is `purchased`. */
  purchaseToken?: string;
};

/** Every method rejects when the store cannot be reached. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  requestPurchase(productId: string): Promise<PurchaseResponse>;
  /** Reads the store's records without prompting. */
  queryPurchases(productId: string): Promise<StorePurchase[]>;
  /** Refreshes the store's records. The App Store prompts for credentials. */
  syncPurchases(): Promise<void>;
  finishPurchase(purchaseToken: string): Promise<void>;
  /** Emits the product id of a purchase that changed outside `requestPurchase`. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SandhyaBilling');
