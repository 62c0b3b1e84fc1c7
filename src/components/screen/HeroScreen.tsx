import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { gradients } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  /** Adds a header with a back button. */
  title?: string;
  /** Shows the title only after scrolling, which leaves the picture clear. */
  isTitleHiddenAtTop?: boolean;
  backdrop: 'dark' | 'artwork';
  /** Fills the hero, under the status bar too. */
  background: ReactNode;
  /** Sets the hero's height. */
  heroContent: ReactNode;
  /** How far the first child overlaps the hero. */
  overlap?: number;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

const OPAQUE_HEADER_OFFSET = 16;

/** A screen that starts with a full-bleed picture or gradient. */
export function HeroScreen({
  title,
  isTitleHiddenAtTop = false,
  backdrop,
  background,
  heroContent,
  overlap = -spacing.sectionGap,
  footer,
  scrollRef,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { horizontalPadding, topInset } = useScreenLayout();
  const bottomClearance = useBottomClearance();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasHeader = title !== undefined;
  const hasDarkTop = backdrop === 'dark' && !isScrolled;
  const sidePadding = { paddingHorizontal: horizontalPadding };

  return (
    <ScreenFrame hasDarkTop={hasDarkTop}>
      <View
        style={[
          styles.header,
          sidePadding,
          { paddingTop: topInset },
          isScrolled && { backgroundColor: colors.background },
        ]}
      >
        {hasHeader && (
          <ScreenHeader
            title={isScrolled || !isTitleHiddenAtTop ? title : undefined}
            backdrop={isScrolled ? 'plain' : backdrop}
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
        scrollEventThrottle={32}
        onScroll={event =>
          setIsScrolled(
            event.nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET,
          )
        }
      >
        <View
          style={[
            styles.hero,
            backdrop === 'dark' && styles.darkHero,
            sidePadding,
            { paddingTop: topInset + (hasHeader ? sizes.header : 0) },
          ]}
        >
          {background}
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
          {children}
        </View>
      </ScrollView>
      <ScreenFooter hidesNowPlaying={!hasHeader}>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  content: { flexGrow: 1 },
  hero: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  darkHero: { backgroundColor: gradients.hero[0] },
  sections: { gap: spacing.sectionGap },
});
