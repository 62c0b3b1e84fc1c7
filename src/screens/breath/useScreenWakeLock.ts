import { useEffect } from 'react';
import { useServices } from '../../services/Services';

export function useScreenWakeLock(isEnabled: boolean): void {
  const { screenWakeLock } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    screenWakeLock.acquire();
    return () => screenWakeLock.release();
  }, [screenWakeLock, isEnabled]);
}
