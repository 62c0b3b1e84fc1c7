import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeasonName } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { YearWheel } from '../../components/illustrations/diagrams/YearWheel';
import { SEASON_ICONS } from '../../components/seasonIcons';
import { Section } from '../../components/Section';
import { WrapRow } from '../../components/WrapRow';
import { formatLocalDate } from '../../domain/format';
import { listUpcomingSeasonSpans } from '../../domain/seasonYear';
import { useAppSelector } from '../../store/hooks';
import {
  selectHemisphere,
  selectLocalDate,
} from '../../store/selectors/calendar';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { formatSeasonDates } from './formatSeasonDates';

/** The year wheel, with the same seasons and dates as a list. */
export function YearSection(): ReactElement {
  const { colors } = useTheme();
  const localDate = useAppSelector(selectLocalDate);
  const hemisphere = useAppSelector(selectHemisphere);
  return (
    <Section title="The turning year">
      <Card>
        <YearWheel localDate={localDate} hemisphere={hemisphere} />
        <View>
          {listUpcomingSeasonSpans(localDate, hemisphere).map((span, index) => {
            const isCurrent = index === 0;
            return (
              <View
                key={span.season}
                accessible
                style={[
                  styles.row,
                  isCurrent && { backgroundColor: colors.primaryTint },
                ]}
              >
                <Icon
                  icon={SEASON_ICONS[span.season]}
                  color={colors.primary}
                  size={18}
                />
                <View style={styles.texts}>
                  <WrapRow justify="space-between">
                    <AppText variant="bodyMedium">
                      {getSeasonName(span.season)}
                    </AppText>
                    <AppText
                      variant="detail"
                      color={isCurrent ? colors.primary : undefined}
                    >
                      {isCurrent
                        ? `Now, until ${formatLocalDate(span.lastDate, 'd MMM')}`
                        : formatSeasonDates(span)}
                    </AppText>
                  </WrapRow>
                </View>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.iconTile,
  },
  texts: { flex: 1 },
});
