import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useScreenLayout } from './useScreenLayout';

/** The height that the floating tab bar, or else the home indicator, covers. */
export function useBottomClearance(): number {
  const { bottomInset } = useScreenLayout();
  return useContext(BottomTabBarHeightContext) ?? bottomInset;
}
