import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../catalog';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Moon } from '../../components/illustrations/Moon';
import { Section } from '../../components/Section';
import { TodaysMoon } from '../../components/TodaysMoon';
import { formatLocalDate } from '../../domain/format';
import { countDaysBetween } from '../../domain/localDate';
import {
  getFavouredEffect,
  getMoonCycleFraction,
  getMoonPhase,
  getNextMoonDate,
} from '../../domain/moon';
import { useAppSelector } from '../../store/hooks';
import {
  selectHemisphere,
  selectLocalDate,
} from '../../store/selectors/calendar';
import { gradients, onDarkColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

export function MoonSection(): ReactElement {
  const localDate = useAppSelector(selectLocalDate);
  const hemisphere = useAppSelector(selectHemisphere);
  const { name, description } = catalog.moonTexts[getMoonPhase(localDate)];
  const upcomingMoons = (['full', 'new'] as const)
    .map(phase => ({ phase, date: getNextMoonDate(localDate, phase) }))
    .sort((left, right) => countDaysBetween(right.date, left.date));

  return (
    <Section title="The moon">
      <View style={styles.card}>
        <GradientFill colors={gradients.nightSky} direction="vertical" />
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="question" color={onDarkColors.text}>
              {name}
            </AppText>
            <AppText variant="detail" color={onDarkColors.textSecondary}>
              {description}
            </AppText>
          </View>
          <TodaysMoon size={96} />
        </View>
        {upcomingMoons.map(({ phase, date }) => (
          <View key={phase} accessible style={[styles.row, styles.upcoming]}>
            <Moon
              size={28}
              cycleFraction={getMoonCycleFraction(date)}
              hemisphere={hemisphere}
            />
            <View style={styles.texts}>
              <AppText
                variant="bodyMedium"
                color={onDarkColors.text}
              >{`${catalog.moonTexts[phase].name} ${date === localDate ? 'today' : `on ${formatLocalDate(date)}`}`}</AppText>
              <AppText
                variant="caption"
                color={onDarkColors.accent}
              >{`Favours ${getFavouredEffect(phase)} picks`}</AppText>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    padding: spacing.card,
    gap: spacing.cardGap,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  upcoming: {
    borderRadius: radii.iconTile,
    paddingHorizontal: 12,
    paddingVertical: 8,
    backgroundColor: onDarkColors.chip,
  },
});
