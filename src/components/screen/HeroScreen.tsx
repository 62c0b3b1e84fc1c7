import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { gradients, onDarkColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AfterFirstFrame } from '../AfterFirstFrame';
import { Divider } from '../Divider';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  /** Adds a header with a back button. */
  title?: string;
  /** Shows the title only once the hero has scrolled away, which leaves the picture clear. */
  isTitleHiddenAtTop?: boolean;
  backdrop: 'dark' | 'artwork';
  /** Fills the hero, under the status bar too. */
  background: ReactNode;
  /** Sets the hero's height. */
  heroContent: ReactNode;
  /** Below the hero. Unlike `children`, it is part of the first frame. */
  heading?: ReactNode;
  /** How far the first child overlaps the hero. */
  overlap?: number;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

const FADE_DISTANCE = 20;

/** An opacity that reaches 1 when `scrollOffset` reaches `endOffset`. */
function createFadeIn(
  scrollOffset: Animated.Value,
  endOffset: number,
): Animated.AnimatedInterpolation<number> {
  return scrollOffset.interpolate({
    inputRange: [endOffset - FADE_DISTANCE, endOffset],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
}

/** A screen that starts with a full-bleed picture or gradient. */
export function HeroScreen({
  title,
  isTitleHiddenAtTop = false,
  backdrop,
  background,
  heroContent,
  heading,
  overlap = -spacing.sectionGap,
  footer,
  scrollRef,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { horizontalPadding, topInset } = useScreenLayout();
  const bottomClearance = useBottomClearance();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [heroHeight, setHeroHeight] = useState(Number.MAX_SAFE_INTEGER);
  const [isPastHero, setIsPastHero] = useState(false);
  const hasHeader = title !== undefined;
  const hasDarkTop = backdrop === 'dark' && !isPastHero;
  const headerHeight = topInset + (hasHeader ? sizes.header : 0);
  const heroEndOffset = heroHeight - headerHeight - Math.max(overlap, 0);
  const sidePadding = { paddingHorizontal: horizontalPadding };

  function updateHeader(offset: number): void {
    scrollOffset.setValue(offset);
    setIsPastHero(offset > heroEndOffset - FADE_DISTANCE / 2);
  }

  return (
    <ScreenFrame hasDarkTop={hasDarkTop}>
      <View style={[styles.header, sidePadding, { paddingTop: topInset }]}>
        <AfterFirstFrame>
          {!isTitleHiddenAtTop && (
            <Animated.View
              style={[
                StyleSheet.absoluteFill,
                hasHeader ? styles.darkHero : styles.statusBarScrim,
                { opacity: createFadeIn(scrollOffset, FADE_DISTANCE) },
              ]}
            />
          )}
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              {
                backgroundColor: colors.background,
                opacity: createFadeIn(scrollOffset, heroEndOffset),
              },
            ]}
          />
        </AfterFirstFrame>
        {isPastHero && <Divider edge="bottom" />}
        {hasHeader && (
          <ScreenHeader
            title={isPastHero || !isTitleHiddenAtTop ? title : undefined}
            backdrop={isPastHero ? 'plain' : backdrop}
          />
        )}
      </View>
      <ScrollView
        ref={scrollRef}
        // iOS overscroll reveals this colour behind the white title and status bar.
        style={hasDarkTop && styles.darkHero}
        contentContainerStyle={[
          styles.content,
          { backgroundColor: colors.background },
        ]}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => updateHeader(event.nativeEvent.contentOffset.y)}
      >
        <View
          onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}
          style={[
            styles.hero,
            backdrop === 'dark' && styles.darkHero,
            sidePadding,
            { paddingTop: headerHeight },
          ]}
        >
          <AfterFirstFrame>{background}</AfterFirstFrame>
          {heroContent}
        </View>
        <View
          style={[
            styles.sections,
            sidePadding,
            {
              marginTop: -overlap,
              paddingBottom:
                (footer ? 0 : bottomClearance) + spacing.sectionGap,
            },
          ]}
        >
          {heading}
          <AfterFirstFrame>{children}</AfterFirstFrame>
        </View>
      </ScrollView>
      <AfterFirstFrame>
        <View>
          <Divider edge="bottom" />
        </View>
        <ScreenFooter hidesNowPlaying={!hasHeader}>{footer}</ScreenFooter>
      </AfterFirstFrame>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  statusBarScrim: { backgroundColor: onDarkColors.backdrop },
  content: { flexGrow: 1 },
  hero: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  darkHero: { backgroundColor: gradients.hero[0] },
  sections: { gap: spacing.sectionGap },
});
