import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/layout';

const MIN_EDGE_INSET = 12;

interface ScreenLayout {
  /** On a tablet it grows, which keeps the content at a readable width. */
  horizontalPadding: number;
  contentWidth: number;
  topInset: number;
  bottomInset: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minPadding =
    width < sizes.compactWidth ? spacing.screenCompact : spacing.screen;
  const horizontalPadding = Math.max(
    minPadding,
    (width - sizes.maxContentWidth) / 2,
  );
  return {
    horizontalPadding,
    contentWidth: width - 2 * horizontalPadding,
    topInset: Math.max(insets.top, MIN_EDGE_INSET),
    bottomInset: Math.max(insets.bottom, MIN_EDGE_INSET),
  };
}
