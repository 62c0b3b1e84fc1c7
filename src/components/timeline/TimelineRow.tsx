import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../domain/format';
import { getYearMonth } from '../../domain/yearMonth';
import { radii, sizes, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { LocalDate } from '../../types/ayurveda';
import { AppText } from '../AppText';
import { DateBadge } from './DateBadge';
import { MonthBanner } from './MonthBanner';

interface Props {
  localDate: LocalDate;
  dateAbove: LocalDate | undefined;
  dateBelow: LocalDate | undefined;
  monthHeading: 'banner' | 'text';
  children: ReactNode;
}

/** Adjacent rows of one date join into one card. */
export function TimelineRow({
  localDate,
  dateAbove,
  dateBelow,
  monthHeading,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isFirstOfDate = dateAbove !== localDate;
  const isFirstOfMonth = !dateAbove?.startsWith(getYearMonth(localDate));
  return (
    <>
      {isFirstOfMonth && (
        <View style={styles.month}>
          {monthHeading === 'banner' ? (
            <MonthBanner localDate={localDate} />
          ) : (
            <AppText variant="section" role="heading">
              {formatLocalDate(localDate, 'MMMM yyyy')}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.dateColumn}>
          {isFirstOfDate && <DateBadge localDate={localDate} />}
        </View>
        <View
          style={[
            styles.card,
            { backgroundColor: colors.surface, borderColor: colors.border },
            isFirstOfDate && styles.cardTop,
            dateBelow !== localDate && styles.cardBottom,
          ]}
        >
          {children}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: 6, paddingBottom: 14 },
  row: { flexDirection: 'row', gap: spacing.cardGap },
  dateColumn: { width: sizes.touchTarget },
  card: { flex: 1, borderWidth: 1, borderTopWidth: 0 },
  cardTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    marginBottom: 14,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
