import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useState } from 'react';
import type { TabParamList } from '../types/routes';

interface TabSelection {
  selectedName: string | undefined;
  selectTab(name: keyof TabParamList): void;
}

/** Marks a tapped tab as selected before it navigates, because rendering the tab's screen takes several frames. */
export function useTabSelection({
  state,
  navigation,
}: BottomTabBarProps): TabSelection {
  const [pendingName, setPendingName] = useState<string | null>(null);

  const selectTab = useCallback(
    (name: keyof TabParamList) => {
      setPendingName(name);
      setTimeout(() => {
        const { routes } = navigation.getState();
        const params = routes.find(route => route.name === name)?.params;
        // Navigating would close a screen that another tap has opened meanwhile.
        if (navigation.isFocused()) {
          navigation.navigate(name, params);
        }
        setPendingName(null);
      }, 0);
    },
    [navigation],
  );

  return {
    selectedName: pendingName ?? state.routeNames[state.index],
    selectTab,
  };
}
