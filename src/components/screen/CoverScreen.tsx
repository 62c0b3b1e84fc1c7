import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, gradients, onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { AfterFirstFrame } from '../AfterFirstFrame';
import { AppText } from '../AppText';
import { ContentArtwork, type ArtworkItem } from '../ContentArtwork';
import { GradientFill } from '../GradientFill';
import { useIsShortWindow } from '../useIsShortWindow';
import { HeroScreen } from './HeroScreen';

interface Props {
  title: string;
  /** Three items. The second is in front. */
  coverItems: readonly ArtworkItem[];
  headline: string;
  summary: string;
  /** How far the first child overlaps the hero. */
  overlap?: number;
  footer?: ReactNode;
  children: ReactNode;
}

/** The green hero with a headline under a fan of three covers. */
export function CoverScreen({
  coverItems,
  headline,
  summary,
  ...screenProps
}: Props): ReactElement {
  const coverSize = useIsShortWindow() ? 56 : 92;
  const coverStyles = [styles.leftCover, styles.middleCover, styles.rightCover];
  return (
    <HeroScreen
      backdrop="dark"
      background={
        <GradientFill colors={gradients.quote} direction="vertical" />
      }
      heroContent={
        <View style={{ paddingBottom: (screenProps.overlap ?? 6) + 16 }}>
          <View style={[styles.covers, { height: coverSize * 1.4 }]}>
            <AfterFirstFrame>
              {coverItems.map((item, index) => (
                <View key={item.id} style={[styles.cover, coverStyles[index]]}>
                  <View
                    style={[
                      styles.artwork,
                      { width: coverSize, height: coverSize },
                    ]}
                  >
                    <ContentArtwork item={item} />
                  </View>
                </View>
              ))}
            </AfterFirstFrame>
          </View>
          <AppText
            variant="question"
            role="heading"
            align="center"
            color={onDarkColors.text}
          >
            {headline}
          </AppText>
          <AppText
            variant="detail"
            align="center"
            color={onDarkColors.textSecondary}
          >
            {summary}
          </AppText>
        </View>
      }
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  covers: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  cover: { borderRadius: radii.iconTile, boxShadow: darkTheme.shadows.card },
  artwork: { borderRadius: radii.iconTile, overflow: 'hidden' },
  leftCover: { top: 4, left: 6, transform: [{ rotate: '-9deg' }] },
  middleCover: { zIndex: 1, transform: [{ scale: 1.2 }] },
  rightCover: { top: 4, right: 6, transform: [{ rotate: '9deg' }] },
});
