import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Clock } from '../services/Clock';
import { useServices } from '../services/Services';
import { useAppDispatch } from '../store/hooks';
import { refreshCalendar, syncWithDevice } from '../store/thunks/lifecycle';
import { subscribeToOwnership } from '../store/thunks/purchase';

/** Midnight and every time-of-day boundary fall on a local hour, on 23- and 25-hour days too. */
function getMsUntilNextHour(clock: Clock): number {
  const nowMs = clock.getNowMs();
  return (
    (60 - clock.toLocalTime(nowMs).minute) * millisecondsInMinute -
    (nowMs % millisecondsInMinute)
  );
}

/** Keeps the store in step with the clock, the purchase and the notification permission. */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => dispatch(subscribeToOwnership()), [dispatch]);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function scheduleCalendarRefresh(): void {
      clearTimeout(timeout);
      timeout = setTimeout(() => {
        dispatch(refreshCalendar());
        scheduleCalendarRefresh();
      }, getMsUntilNextHour(clock));
    }

    function handleForeground(): void {
      dispatch(syncWithDevice());
      scheduleCalendarRefresh();
    }

    handleForeground();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        handleForeground();
      }
    });
    return () => {
      subscription.remove();
      clearTimeout(timeout);
    };
  }, [dispatch, clock]);
}
