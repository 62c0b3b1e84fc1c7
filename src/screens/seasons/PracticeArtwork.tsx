import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SeasonLandscape } from '../../components/illustrations/landscapes/SeasonLandscape';
import { PetalHalo } from '../../components/illustrations/PetalHalo';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import type { Season } from '../../types/ayurveda';
import type { SeasonPractice } from '../../types/content';
import { PRACTICE_ICONS } from './practiceIcons';

interface Props {
  practice: SeasonPractice;
  season: Season;
}

/** The season's landscape at the practice's time of day, under its icon. */
export function PracticeArtwork({ practice, season }: Props): ReactElement {
  const { contentWidth, topInset } = useScreenLayout();
  const [timeOfDay = 'midday'] = practice.timeOfDay;
  return (
    <>
      <SeasonLandscape
        season={season}
        timeOfDay={timeOfDay}
        landHeight={Math.round(contentWidth * 0.3)}
      />
      <View style={[styles.emblem, { top: topInset }]}>
        <View>
          <PetalHalo size={contentWidth * 0.4} color={onDarkColors.accent} />
        </View>
        <View style={styles.badge}>
          <Icon
            icon={PRACTICE_ICONS[practice.category]}
            color={onDarkColors.onHighlight}
            size={28}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  emblem: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    padding: 13,
    borderRadius: radii.pill,
    backgroundColor: onDarkColors.highlight,
  },
});
