import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

interface Props {
  children: ReactNode;
}

const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** The safe area of a phone of the window's size. */
export function PhoneInsetsProvider({ children }: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <SafeAreaInsetsContext
      value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS}
    >
      {children}
    </SafeAreaInsetsContext>
  );
}
