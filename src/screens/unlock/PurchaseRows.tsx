import IconInfinity from '@tabler/icons-react-native/IconInfinity';
import IconRestore from '@tabler/icons-react-native/IconRestore';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/ToastHost';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLifetimeUnlocked } from '../../store/selectors/profile';
import { sendStoreRequest } from '../../store/thunks/purchase';
import { PurchaseNotice } from './PurchaseNotice';

/** The contents of the purchase card in Settings. */
export function PurchaseRows(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const lifetimeUnlocked = useAppSelector(selectLifetimeUnlocked);
  const isRestoring = useAppSelector(
    state => state.purchase.request === 'restore',
  );

  async function restorePurchase(): Promise<void> {
    const wasUnlocked = lifetimeUnlocked;
    const isRestored = await dispatch(sendStoreRequest('restore'));
    // UnlockToast announces a restore that unlocks.
    if (isRestored && wasUnlocked) {
      showToast('Your purchase is restored');
    }
  }

  return (
    <>
      <ListRow
        icon={IconInfinity}
        title="Sandhya Lifetime"
        detail={
          lifetimeUnlocked ? 'Yours for good' : 'You are using the free version'
        }
        onPress={() => navigation.navigate('Unlock')}
      />
      <ListRow
        icon={IconRestore}
        title="Restore purchase"
        detail={
          isRestoring
            ? 'Asking the store'
            : 'After a reinstall or on a new phone'
        }
        hasChevron={false}
        onPress={restorePurchase}
      />
      <PurchaseNotice />
    </>
  );
}
