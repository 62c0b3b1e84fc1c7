import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services/Services';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/store';
import { refreshCalendar } from '../store/thunks/lifecycle';
import type { TimeOfDay } from '../types/ayurveda';
import type { RootStackParamList } from '../types/routes';
import { getReminderAction } from './getReminderAction';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

function waitUntilReady(navigation: RootNavigation): Promise<void> {
  if (navigation.isReady()) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const removeListener = navigation.addListener('ready', () => {
      removeListener();
      resolve();
    });
  });
}

function openMoment(navigation: RootNavigation, moment: TimeOfDay): AppThunk {
  return async (dispatch, getState) => {
    // The tap can arrive before the foreground event, while the store still holds an earlier date.
    await dispatch(refreshCalendar());
    await waitUntilReady(navigation);
    const routes = navigation.getRootState()?.routes ?? [];
    const action = getReminderAction(moment, getState(), routes);
    if (action !== null) {
      navigation.dispatch(action);
    }
  };
}

/** Opens the ritual moment of a tapped reminder. */
export function useReminderNavigation(navigation: RootNavigation): void {
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useServices();
  useEffect(
    () =>
      reminderScheduler.addPressListener(moment =>
        dispatch(openMoment(navigation, moment)),
      ),
    [dispatch, navigation, reminderScheduler],
  );
}
