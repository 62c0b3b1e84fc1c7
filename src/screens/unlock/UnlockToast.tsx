import { useEffect, useRef } from 'react';
import { showToast } from '../../components/ToastHost';
import { useAppSelector } from '../../store/hooks';
import { selectLifetimeUnlocked } from '../../store/selectors/profile';

/** Announces the unlock on any screen, because an approval can arrive at any time. */
export function UnlockToast(): null {
  const lifetimeUnlocked = useAppSelector(selectLifetimeUnlocked);
  const wasUnlockedRef = useRef(lifetimeUnlocked);

  useEffect(() => {
    if (lifetimeUnlocked && !wasUnlockedRef.current) {
      showToast('Sandhya Lifetime is yours');
    }
    wasUnlockedRef.current = lifetimeUnlocked;
  }, [lifetimeUnlocked]);

  return null;
}
