import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../catalog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DOSHA_ICONS } from '../../components/doshaIcons';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { formatWallTime } from '../../domain/format';
import { DOSHA_PERIODS, getDoshaPeriod } from '../../domain/timeOfDay';
import { useAppSelector } from '../../store/hooks';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

export function HourSection(): ReactElement {
  const { tones } = useTheme();
  const currentPeriod = getDoshaPeriod(
    useAppSelector(state => state.calendar.hour),
  );
  const { startHour, endHour } = currentPeriod;
  const { name, daytimeAdvice, nighttimeAdvice } =
    catalog.doshaTexts[currentPeriod.dosha];
  const isDaytime = startHour >= 6 && startHour < 18;

  return (
    <Section title="This hour">
      <Card>
        <View aria-hidden style={styles.periods}>
          {DOSHA_PERIODS.map(period => {
            const { tint, text } = tones[period.dosha];
            const isCurrent = period === currentPeriod;
            return (
              <View key={period.startHour} style={styles.period}>
                <View
                  style={[
                    styles.block,
                    { backgroundColor: isCurrent ? text : tint },
                  ]}
                >
                  <Icon
                    icon={DOSHA_ICONS[period.dosha]}
                    color={isCurrent ? tint : text}
                  />
                </View>
                <AppText variant="caption" maxFontSizeMultiplier={1.1}>
                  {formatWallTime(period.startHour)}
                </AppText>
              </View>
            );
          })}
        </View>
        <View>
          <AppText variant="cardTitle">{`${name} time, ${formatWallTime(startHour)} to ${formatWallTime(endHour)}`}</AppText>
          <AppText>{isDaytime ? daytimeAdvice : nighttimeAdvice}</AppText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', gap: 4 },
  period: { flex: 1, gap: 4 },
  block: {
    height: 40,
    borderRadius: radii.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
