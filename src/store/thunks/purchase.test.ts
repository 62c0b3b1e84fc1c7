import { SLOW_REPLY_MS } from '../../../dev/fakes/fakeBilling';
import {
  createLifetimeProfile,
  createProfile,
} from '../../../dev/scenarios/profile';
import { launchStore } from '../../../test/helpers/launchStore';
import { getStoredRecord } from '../../../test/helpers/storedRecords';
import { selectPurchaseState } from '../selectors/purchase';
import { sendStoreRequest, subscribeToOwnership } from './purchase';

async function launchWithBilling(billingSettings, profile = createProfile()) {
  const { store, services } = await launchStore({ records: { profile } });
  Object.assign(services.billing, billingSettings);
  store.dispatch(subscribeToOwnership());
  return {
    services,
    sendRequest: request => store.dispatch(sendStoreRequest(request)),
    getPurchaseState: () => selectPurchaseState(store.getState()),
    async reconcileOwnership() {
      await services.billing.reconcileOwnership();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

describe('buying', () => {
  it.each([
    ['purchased', 'unlocked'],
    ['cancelled', 'failed'],
    ['refused', 'failed'],
    ['awaitingApproval', 'none'],
    ['unreachable', 'none'],
  ])('ends a %s request as %s', async (outcome, expectedState) => {
    const { sendRequest, getPurchaseState } = await launchWithBilling({
      outcome,
    });

    await sendRequest('buy');

    expect(getPurchaseState()).toBe(expectedState);
  });

  it('keeps the failed state when the store is unreachable', async () => {
    const { services, sendRequest, getPurchaseState } = await launchWithBilling(
      { outcome: 'refused' },
    );
    await sendRequest('buy');
    services.billing.outcome = 'unreachable';

    await sendRequest('buy');

    expect(getPurchaseState()).toBe('failed');
  });

  it('stores nothing while the purchase is pending', async () => {
    const { services, sendRequest } = await launchWithBilling({
      outcome: 'slow',
    });
    const setMany = jest.spyOn(services.storage, 'setMany');

    sendRequest('buy');
    await jest.advanceTimersByTimeAsync(SLOW_REPLY_MS - 1);

    expect(setMany).not.toHaveBeenCalled();
  });

  it('stores the purchase token', async () => {
    const { services, sendRequest } = await launchWithBilling({});

    await sendRequest('buy');

    expect(getStoredRecord(services, 'profile').purchaseToken).toBe(
      'fake-purchase-token',
    );
  });

  it('starts one purchase for a double tap', async () => {
    const { services, sendRequest } = await launchWithBilling({});
    const buy = jest.spyOn(services.billing, 'buy');

    await Promise.all([sendRequest('buy'), sendRequest('buy')]);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  it('leaves the purchase unfinished when the unlock cannot be stored', async () => {
    const { services, sendRequest } = await launchWithBilling({});
    services.storage.failsWrites = true;

    await sendRequest('buy');

    expect(services.billing.ownership).toBe('unfinished');
  });
});

describe('restoring', () => {
  it.each([
    ['finished', 'unlocked'],
    ['none', 'none'],
    ['refunded', 'none'],
  ])('with ownership %s ends as %s', async (ownership, expectedState) => {
    const { sendRequest, getPurchaseState } = await launchWithBilling({
      ownership,
    });

    await sendRequest('restore');

    expect(getPurchaseState()).toBe(expectedState);
  });

  it('never locks a paying user', async () => {
    const { sendRequest, getPurchaseState } = await launchWithBilling(
      { ownership: 'none' },
      createLifetimeProfile(),
    );

    await sendRequest('restore');

    expect(getPurchaseState()).toBe('unlocked');
  });
});

describe('reconciling', () => {
  it.each([
    [
      'completes an unfinished purchase',
      { ownership: 'unfinished' },
      createProfile(),
      'unlocked',
    ],
    [
      'leaves a finished purchase to Restore',
      { ownership: 'finished' },
      createProfile(),
      'none',
    ],
    [
      'locks after a refund',
      { ownership: 'refunded' },
      createLifetimeProfile(),
      'none',
    ],
    [
      'stays unlocked when the store is unreachable',
      { outcome: 'unreachable' },
      createLifetimeProfile(),
      'unlocked',
    ],
  ])('%s', async (_name, billingSettings, profile, expectedState) => {
    const { reconcileOwnership, getPurchaseState } = await launchWithBilling(
      billingSettings,
      profile,
    );

    await reconcileOwnership();

    expect(getPurchaseState()).toBe(expectedState);
  });

  it('writes nothing for a refund event when the user is already locked', async () => {
    const { services, reconcileOwnership } = await launchWithBilling({
      ownership: 'refunded',
    });
    const setMany = jest.spyOn(services.storage, 'setMany');

    await reconcileOwnership();

    expect(setMany).not.toHaveBeenCalled();
  });
});
