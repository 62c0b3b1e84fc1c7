import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/layout';

/** True on a small phone, where artwork shrinks to keep the main action in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < sizes.compactHeight;
}
