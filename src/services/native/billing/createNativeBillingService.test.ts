import { Platform } from 'react-native';
import type { OwnershipEvent } from '../../BillingService';
import { createNativeBillingService } from './createNativeBillingService';
import NativeSandhyaBilling, {
  type StorePurchase,
} from './NativeSandhyaBilling';

jest.mock('./NativeSandhyaBilling', () => ({
  __esModule: true,
  default: {
    getDisplayPrice: jest.fn(),
    requestPurchase: jest.fn(),
    queryPurchases: jest.fn(),
    syncPurchases: jest.fn(),
    finishPurchase: jest.fn(),
    onPurchaseUpdated: jest.fn(),
  },
}));

const nativeModule = jest.mocked(NativeSandhyaBilling);

const PRODUCT_ID = 'com.example.lifetime';
const STORE_ERROR = new Error('Store unreachable');
const UNSETTLED_PROMISE = new Promise<never>(() => {});
const UNFINISHED: StorePurchase = {
  purchaseToken: 'token-1',
  state: 'purchased',
  isFinished: false,
};
const FINISHED: StorePurchase = { ...UNFINISHED, isFinished: true };
const PENDING: StorePurchase = { ...UNFINISHED, state: 'pending' };
const REVOKED: StorePurchase = { ...FINISHED, state: 'revoked' };

function createService(platform: 'ios' | 'android' = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const service = createNativeBillingService(PRODUCT_ID);
  const events: OwnershipEvent[] = [];
  const removeListener = service.addOwnershipListener(event =>
    events.push(event),
  );
  return { service, events, removeListener };
}

async function emitPurchaseUpdate(productId: string) {
  await nativeModule.onPurchaseUpdated.mock.lastCall?.[0](productId);
}

async function awaitAfterDelay<Value>(
  promise: Promise<Value>,
  delayMs: number,
) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return promise;
}

function delayNextEmptyQuery(delayMs: number) {
  nativeModule.queryPurchases.mockReturnValueOnce(
    new Promise(resolve => setTimeout(() => resolve([]), delayMs)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  nativeModule.getDisplayPrice.mockResolvedValue('$24.99');
  nativeModule.requestPurchase.mockResolvedValue({
    status: 'purchased',
    purchaseToken: 'token-1',
  });
  nativeModule.queryPurchases.mockResolvedValue([]);
  nativeModule.syncPurchases.mockResolvedValue();
  nativeModule.finishPurchase.mockResolvedValue();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('getPrice', () => {
  it("returns the store's price of the product", async () => {
    const result = await createService().service.getPrice();

    expect(nativeModule.getDisplayPrice).toHaveBeenCalledWith(PRODUCT_ID);
    expect(result).toEqual({ status: 'available', displayPrice: '$24.99' });
  });

  it('is unreachable when the query fails', async () => {
    nativeModule.getDisplayPrice.mockRejectedValue(STORE_ERROR);

    expect(await createService().service.getPrice()).toEqual({
      status: 'unreachable',
    });
  });

  it('is unreachable after 15 seconds without a reply', async () => {
    nativeModule.getDisplayPrice.mockReturnValue(UNSETTLED_PROMISE);
    const { service } = createService();

    expect(await awaitAfterDelay(service.getPrice(), 15_000)).toEqual({
      status: 'unreachable',
    });
  });

  it('clears its timeout after a reply', async () => {
    await awaitAfterDelay(createService().service.getPrice(), 0);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('buy', () => {
  it('returns the token of a completed purchase', async () => {
    expect(await createService().service.buy()).toEqual({
      status: 'purchased',
      purchaseToken: 'token-1',
    });
  });

  it('leaves the purchase unfinished', async () => {
    await createService().service.buy();

    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it.each([
    ['pending', 'awaitingApproval'],
    ['cancelled', 'cancelled'],
    ['refused', 'refused'],
  ] as const)('maps the status %s to %s', async (status, expectedStatus) => {
    nativeModule.requestPurchase.mockResolvedValue({ status });

    expect(await createService().service.buy()).toEqual({
      status: expectedStatus,
    });
  });

  it.each([
    [
      'a paid purchase',
      [FINISHED],
      { status: 'purchased', purchaseToken: 'token-1' },
    ],
    ['an unpaid purchase', [PENDING], { status: 'awaitingApproval' }],
    ['no purchase', [], { status: 'refused' }],
  ])(
    'resolves alreadyOwned from a query with %s',
    async (_name, purchases, expected) => {
      nativeModule.requestPurchase.mockResolvedValue({
        status: 'alreadyOwned',
      });
      nativeModule.queryPurchases.mockResolvedValue(purchases);

      expect(await createService('android').service.buy()).toEqual(expected);
    },
  );

  it('is unreachable when the purchase request fails', async () => {
    nativeModule.requestPurchase.mockRejectedValue(STORE_ERROR);

    expect(await createService().service.buy()).toEqual({
      status: 'unreachable',
    });
  });

  it('is unreachable when the store never replies', async () => {
    nativeModule.getDisplayPrice.mockReturnValue(UNSETTLED_PROMISE);
    nativeModule.requestPurchase.mockReturnValue(UNSETTLED_PROMISE);
    const { service } = createService();

    expect(await awaitAfterDelay(service.buy(), 15_000)).toEqual({
      status: 'unreachable',
    });
  });

  it('waits for a payment that takes ten minutes', async () => {
    nativeModule.requestPurchase.mockReturnValue(
      new Promise(resolve =>
        setTimeout(
          () => resolve({ status: 'purchased', purchaseToken: 'token-1' }),
          600_000,
        ),
      ),
    );

    const result = await awaitAfterDelay(
      createService().service.buy(),
      600_000,
    );

    expect(result.status).toBe('purchased');
  });
});

describe('restore', () => {
  it('returns a cached purchase without prompting for credentials', async () => {
    nativeModule.queryPurchases.mockResolvedValue([FINISHED]);

    const result = await createService().service.restore();

    expect(result).toEqual({ status: 'owned', purchaseToken: 'token-1' });
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  it('returns a purchase that appears after a sync', async () => {
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.queryPurchases.mockResolvedValue([FINISHED]);
    });

    expect(await createService().service.restore()).toEqual({
      status: 'owned',
      purchaseToken: 'token-1',
    });
  });

  it.each([
    ['no purchase', []],
    ['a revoked purchase', [REVOKED]],
    ['an unpaid purchase', [PENDING]],
  ])('is notOwned with %s', async (_name, purchases) => {
    nativeModule.queryPurchases.mockResolvedValue(purchases);

    expect(await createService().service.restore()).toEqual({
      status: 'notOwned',
    });
  });

  it.each(['queryPurchases', 'syncPurchases'] as const)(
    'is unreachable when %s fails',
    async methodName => {
      nativeModule[methodName].mockRejectedValue(STORE_ERROR);

      expect(await createService().service.restore()).toEqual({
        status: 'unreachable',
      });
    },
  );

  it('is unreachable after three minutes without a sync reply', async () => {
    nativeModule.syncPurchases.mockReturnValue(UNSETTLED_PROMISE);
    const { service } = createService();

    expect(await awaitAfterDelay(service.restore(), 180_000)).toEqual({
      status: 'unreachable',
    });
  });
});

describe('finishPurchase', () => {
  it('passes the token to the store', async () => {
    await createService().service.finishPurchase('token-1');

    expect(nativeModule.finishPurchase).toHaveBeenCalledWith('token-1');
  });

  it('resolves when the store fails', async () => {
    nativeModule.finishPurchase.mockRejectedValue(STORE_ERROR);

    await expect(
      createService().service.finishPurchase('token-1'),
    ).resolves.toBeUndefined();
  });
});

describe('reconcileOwnership', () => {
  const GRANTED = { type: 'granted', purchaseToken: 'token-1' };
  const REFUNDED = { type: 'refunded' };

  it.each([
    ['ios', 'grants an unfinished purchase', [UNFINISHED], [GRANTED]],
    ['ios', 'ignores a finished purchase', [FINISHED], []],
    ['ios', 'reports a revoked purchase as refunded', [REVOKED], [REFUNDED]],
    ['ios', 'ignores a missing purchase', [], []],
    ['android', 'grants an unacknowledged purchase', [UNFINISHED], [GRANTED]],
    ['android', 'ignores an acknowledged purchase', [FINISHED], []],
    ['android', 'ignores an unpaid purchase', [PENDING], []],
    ['android', 'reports a missing purchase as refunded', [], [REFUNDED]],
  ] as const)('on %s %s', async (platform, _name, purchases, expected) => {
    nativeModule.queryPurchases.mockResolvedValue([...purchases]);
    const { service, events } = createService(platform);

    await service.reconcileOwnership();

    expect(events).toEqual(expected);
  });

  it('emits nothing when the query fails', async () => {
    nativeModule.queryPurchases.mockRejectedValue(STORE_ERROR);
    const { service, events } = createService('android');

    await service.reconcileOwnership();

    expect(events).toEqual([]);
  });

  it('resolves with no event after 15 seconds without a reply', async () => {
    nativeModule.queryPurchases.mockReturnValue(UNSETTLED_PROMISE);
    const { service, events } = createService('android');

    await awaitAfterDelay(service.reconcileOwnership(), 15_000);

    expect(events).toEqual([]);
  });

  it('ignores an empty Play cache while offline', async () => {
    nativeModule.getDisplayPrice.mockRejectedValue(STORE_ERROR);
    const { service, events } = createService('android');

    await service.reconcileOwnership();

    expect(events).toEqual([]);
  });

  it('reports no refund while the payment sheet is open', async () => {
    nativeModule.requestPurchase.mockReturnValue(UNSETTLED_PROMISE);
    const { service, events } = createService('android');
    service.buy();

    await service.reconcileOwnership();

    expect(events).toEqual([]);
  });

  it.each(['buy', 'restore'] as const)(
    'reports no refund from a query that predates a successful %s',
    async methodName => {
      nativeModule.queryPurchases.mockResolvedValue([FINISHED]);
      delayNextEmptyQuery(1000);
      const { service, events } = createService('android');
      const reconciliation = service.reconcileOwnership();

      await service[methodName]();
      await awaitAfterDelay(reconciliation, 1000);

      expect(events).toEqual([]);
    },
  );

  it('reports a refund of a purchase made since launch', async () => {
    const { service, events } = createService('android');
    await service.buy();

    await service.reconcileOwnership();

    expect(events).toEqual([REFUNDED]);
  });

  it('runs when the store reports an update of the product', async () => {
    nativeModule.queryPurchases.mockResolvedValue([UNFINISHED]);
    const { events } = createService();

    await emitPurchaseUpdate(PRODUCT_ID);

    expect(events).toEqual([GRANTED]);
  });

  it('does not run for an update of another product', async () => {
    createService();

    await emitPurchaseUpdate('com.example.other');

    expect(nativeModule.queryPurchases).not.toHaveBeenCalled();
  });

  it('does not call a removed listener', async () => {
    nativeModule.queryPurchases.mockResolvedValue([UNFINISHED]);
    const { service, events, removeListener } = createService();
    removeListener();

    await service.reconcileOwnership();

    expect(events).toEqual([]);
  });
});
