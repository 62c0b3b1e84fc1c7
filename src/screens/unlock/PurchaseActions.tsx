import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPurchaseState } from '../../store/selectors/purchase';
import { outcomeDismissed } from '../../store/slices/purchaseSlice';
import { sendStoreRequest } from '../../store/thunks/purchase';
import { PurchaseNotice } from './PurchaseNotice';
import { StoreUnreachableNotice } from './StoreUnreachableNotice';
import { useStorePrice } from './useStorePrice';

export function PurchaseActions(): ReactElement {
  const dispatch = useAppDispatch();
  const { price, loadPrice } = useStorePrice();
  const { request, outcome } = useAppSelector(state => state.purchase);
  const isPending = useAppSelector(selectPurchaseState) === 'pending';

  function retryPrice(): void {
    dispatch(outcomeDismissed());
    loadPrice();
  }

  return (
    <>
      <PurchaseNotice />
      {price.status === 'unreachable' && outcome === null && (
        <StoreUnreachableNotice />
      )}
      {price.status === 'unreachable' && (
        <Button label="Try again" onPress={retryPrice} />
      )}
      {price.status === 'loading' && (
        <Button label="Getting the price" isPending onPress={retryPrice} />
      )}
      {price.status === 'available' && (
        <Button
          label={
            isPending
              ? 'Waiting for the store'
              : `Buy for ${price.displayPrice}`
          }
          variant={outcome === 'awaitingApproval' ? 'secondary' : 'primary'}
          isPending={isPending}
          isDisabled={request === 'restore'}
          onPress={() => dispatch(sendStoreRequest('buy'))}
        />
      )}
      <Button
        label="Restore purchase"
        variant="text"
        isPending={request === 'restore'}
        isDisabled={isPending}
        onPress={() => dispatch(sendStoreRequest('restore'))}
      />
    </>
  );
}
