import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../services/Services';

export function useScreenWakeLock(isEnabled: boolean): void {
  const { screenWakeLock } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEnabled || !isFocused) {
      return undefined;
    }
    screenWakeLock.acquire();
    return () => screenWakeLock.release();
  }, [screenWakeLock, isEnabled, isFocused]);
}
