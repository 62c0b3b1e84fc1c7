import { useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { spacing } from '../../theme/layout';
import { AfterFirstFrame } from '../AfterFirstFrame';
import { Divider } from '../Divider';

export type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'onScroll' | 'scrollEventThrottle'
>;

/** Sections to scroll, or a function that renders a list with the given `scrollProps`. */
export type ScreenChildren =
  ReactNode | ((scrollProps: ScrollProps) => ReactElement);

interface Props {
  bottomClearance: number;
  hidesFooterDivider?: boolean;
  children: ScreenChildren;
}

/** The scrolling part of a screen, with a divider wherever it passes under a header or footer. */
export function ScreenContent({
  bottomClearance,
  hidesFooterDivider,
  children,
}: Props): ReactElement {
  const { horizontalPadding } = useScreenLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isList = typeof children === 'function';
  const hasOverflow =
    isList || contentHeight - spacing.sectionGap > viewportHeight;
  const scrollProps: ScrollProps = {
    contentContainerStyle: [
      styles.content,
      !isList && styles.sections,
      {
        paddingHorizontal: horizontalPadding,
        paddingBottom: bottomClearance + spacing.sectionGap,
      },
    ],
    scrollEventThrottle: 32,
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
  };

  return (
    <View style={styles.viewport}>
      <AfterFirstFrame>
        {isList ? (
          children(scrollProps)
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={event =>
              setViewportHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        )}
      </AfterFirstFrame>
      {isScrolled && <Divider edge="top" />}
      {hasOverflow && !hidesFooterDivider && <Divider edge="bottom" />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, paddingTop: 6 },
  sections: { gap: spacing.sectionGap },
});
