import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import { useEffect, type ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { outcomeDismissed } from '../../store/slices/purchaseSlice';
import { StoreUnreachableNotice } from './StoreUnreachableNotice';

/** Explains the last Buy or Restore, until its screen closes. Cancelling needs no explanation. */
export function PurchaseNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const outcome = useAppSelector(state => state.purchase.outcome);

  useEffect(
    () => () => {
      dispatch(outcomeDismissed());
    },
    [dispatch],
  );

  switch (outcome) {
    case 'awaitingApproval':
      return (
        <Notice
          icon={IconHourglass}
          title="Waiting for approval"
          lines={['Lifetime opens by itself once the payment is approved.']}
        />
      );
    case 'notOwned':
      return (
        <Notice
          tone="neutral"
          title="Nothing to restore"
          lines={[
            'This store account has not bought Lifetime. Did you use another?',
          ]}
        />
      );
    case 'refused':
      return (
        <ErrorNotice
          title="The store declined the payment"
          message="Check your payment method, then try again."
        />
      );
    case 'unreachable':
      return <StoreUnreachableNotice />;
    case 'saveFailed':
      return (
        <ErrorNotice
          title="Paid, but not yet saved"
          message="Free some space on your phone, then restore your purchase."
        />
      );
    case 'cancelled':
    case null:
      return null;
  }
}
