import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services/Services';
import type { RootStackParamList } from '../types/routes';

/** Opens the ritual moment of a tapped reminder. */
export function useReminderNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
): void {
  const { reminderScheduler } = useServices();
  useEffect(
    () =>
      reminderScheduler.addPressListener(moment =>
        navigation.navigate(
          'Tabs',
          { screen: 'Today', params: { moment } },
          { pop: true },
        ),
      ),
    [navigation, reminderScheduler],
  );
}
