import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listItems } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { HeroScreen } from '../../components/screen/HeroScreen';
import { Section } from '../../components/Section';
import { TrackThumbnail } from '../../components/TrackThumbnail';
import { darkTheme, gradients, onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { DownloadsLink } from './DownloadsLink';
import { TrackCard } from './TrackCard';
import { VoiceNote } from './VoiceNote';

export function PodcastScreen(): ReactElement {
  const episodes = listItems('episode');
  const coverStyles = [styles.leftCover, styles.middleCover, styles.rightCover];
  return (
    <HeroScreen
      title="Podcast"
      backdrop="dark"
      background={<GradientFill colors={gradients.quote} />}
      heroContent={
        <View style={styles.hero}>
          <View style={styles.covers}>
            {episodes.map((episode, index) => (
              <View key={episode.id} style={[styles.cover, coverStyles[index]]}>
                <TrackThumbnail track={episode} size={92} />
              </View>
            ))}
          </View>
          <AppText
            variant="screenTitle"
            role="heading"
            align="center"
            color={onDarkColors.text}
          >
            Three natures
          </AppText>
          <AppText align="center" color={onDarkColors.textSecondary}>
            Each dosha is a pair of elements. Start with your own, or hear all
            three in order.
          </AppText>
        </View>
      }
    >
      <Section title="Episodes">
        {episodes.map(episode => (
          <TrackCard key={episode.id} track={episode} />
        ))}
        <VoiceNote />
      </Section>
      <DownloadsLink />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 24, gap: 2 },
  covers: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: 16,
    paddingBottom: 24,
  },
  cover: { borderRadius: radii.iconTile, boxShadow: darkTheme.shadows.card },
  leftCover: { top: 6, left: 10, transform: [{ rotate: '-9deg' }] },
  middleCover: { zIndex: 1, transform: [{ scale: 1.2 }] },
  rightCover: { top: 6, right: 10, transform: [{ rotate: '9deg' }] },
});
