import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../catalog';
import { AppText } from '../../components/AppText';
import { SeasonLandscape } from '../../components/illustrations/landscapes/SeasonLandscape';
import { TodaysMoon } from '../../components/TodaysMoon';
import { formatList } from '../../domain/format';
import { getUpcomingSeasonSpan } from '../../domain/seasonYear';
import { useAppSelector } from '../../store/hooks';
import {
  selectHemisphere,
  selectLocalDate,
  selectSeason,
  selectTimeOfDay,
} from '../../store/selectors/calendar';
import { darkTheme, gradients, onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { Season } from '../../types/ayurveda';
import { formatSeasonDates } from './formatSeasonDates';

interface Props {
  season: Season;
}

const LAND_HEIGHT = 96;

/** Only the current season has today's sky and moon. */
export const SeasonCard = memo(({ season }: Props): ReactElement => {
  const { isDark } = useTheme();
  const isCurrent = useAppSelector(selectSeason) === season;
  const timeOfDay = useAppSelector(selectTimeOfDay);
  const localDate = useAppSelector(selectLocalDate);
  const hemisphere = useAppSelector(selectHemisphere);
  const dates = formatSeasonDates(
    getUpcomingSeasonSpan(season, localDate, hemisphere),
  );
  const { name, subtitle, qualities } = catalog.seasonTexts[season];

  return (
    <View style={[styles.card, isDark && styles.darkCard]}>
      <SeasonLandscape
        season={season}
        timeOfDay={isCurrent ? timeOfDay : 'midday'}
        landHeight={LAND_HEIGHT}
      />

      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="overline" color={onDarkColors.accent}>
            {isCurrent ? `Now · ${dates}` : dates}
          </AppText>
          <AppText
            variant="screenTitle"
            role="heading"
            color={onDarkColors.text}
          >
            {name}
          </AppText>
        </View>
        {isCurrent && (
          <View style={styles.moon}>
            <TodaysMoon size={72} />
          </View>
        )}
      </View>
      <AppText
        variant="detail"
        color={onDarkColors.text}
      >{`${subtitle}: ${formatList(qualities)}`}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    padding: 16,
    paddingBottom: LAND_HEIGHT + 12,
    borderRadius: radii.largeCard,
    overflow: 'hidden',
    backgroundColor: gradients.hero[0],
  },
  // A night sky is as dark as the screen behind it.
  darkCard: { borderWidth: 1, borderColor: darkTheme.colors.border },
  row: { flexDirection: 'row' },
  titles: { flex: 1 },
  moon: { margin: -8 },
});
