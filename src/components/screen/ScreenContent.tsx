import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { spacing } from '../../theme/layout';

/** Sections to scroll, or a function that renders a list with the given `contentContainerStyle`. */
export type ScreenChildren =
  ReactNode | ((contentStyle: StyleProp<ViewStyle>) => ReactElement);

interface Props {
  bottomClearance: number;
  children: ScreenChildren;
}

export function ScreenContent({
  bottomClearance,
  children,
}: Props): ReactElement {
  const { horizontalPadding } = useScreenLayout();
  const contentStyle = [
    styles.content,
    {
      paddingHorizontal: horizontalPadding,
      paddingBottom: bottomClearance + spacing.sectionGap,
    },
  ];
  if (typeof children === 'function') {
    return children(contentStyle);
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.sections]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 6 },
  sections: { gap: spacing.sectionGap },
});
