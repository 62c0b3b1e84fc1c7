import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../catalog';
import { getDoshaName, getSeasonName } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DOSHA_ICONS } from '../../components/doshaIcons';
import { Icon } from '../../components/Icon';
import { SeasonThumbnail } from '../../components/illustrations/landscapes/SeasonThumbnail';
import { TodaysMoon } from '../../components/TodaysMoon';
import { getMoonPhase } from '../../domain/moon';
import { useAppSelector } from '../../store/hooks';
import { selectLocalDate, selectSeason } from '../../store/selectors/calendar';
import { selectPrimaryDosha } from '../../store/selectors/profile';
import { gradients } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

/** Today's values of the three inputs of the daily pick. */
export function FactorsCard(): ReactElement {
  const dosha = useAppSelector(selectPrimaryDosha);
  const season = useAppSelector(selectSeason);
  const moonPhase = getMoonPhase(useAppSelector(selectLocalDate));
  const { tint, text } = useTheme().tones[dosha ?? 'primary'];
  const factors = [
    {
      label: 'You',
      value: dosha ? getDoshaName(dosha) : 'Any dosha',
      backgroundColor: tint,
      artwork: (
        <Icon
          icon={dosha ? DOSHA_ICONS[dosha] : IconSparkles}
          color={text}
          size={28}
        />
      ),
    },
    {
      label: 'Season',
      value: getSeasonName(season),
      artwork: <SeasonThumbnail season={season} />,
    },
    {
      label: 'Moon',
      value: catalog.moonTexts[moonPhase].name,
      backgroundColor: gradients.nightSky[0],
      artwork: <TodaysMoon size={60} />,
    },
  ];
  return (
    <Card isRaised style={styles.card}>
      <View style={styles.row}>
        {factors.map(({ label, value, backgroundColor, artwork }) => (
          <View key={label} accessible style={styles.factor}>
            <View style={[styles.medallion, { backgroundColor }]}>
              {artwork}
            </View>
            <AppText variant="overline">{label}</AppText>
            <AppText variant="label">{value}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  factor: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
  medallion: {
    width: 60,
    height: 60,
    marginBottom: 8,
    borderRadius: 30,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
