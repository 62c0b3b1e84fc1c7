import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../domain/format';
import { getYearMonth } from '../../domain/yearMonth';
import { radii, sizes, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { LocalDate } from '../../types/ayurveda';
import { AppText } from '../AppText';
import { DateBadge } from './DateBadge';
import { MonthBanner } from './MonthBanner';

interface Props<Item> {
  record: Item;
  dateAbove: LocalDate | undefined;
  dateBelow: LocalDate | undefined;
  monthHeading: 'banner' | 'text';
  renderRecord(record: Item): ReactElement;
}

function Row<Item extends { localDate: LocalDate }>({
  record,
  dateAbove,
  dateBelow,
  monthHeading,
  renderRecord,
}: Props<Item>): ReactElement {
  const { colors } = useTheme();
  const { localDate } = record;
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
          {renderRecord(record)}
        </View>
      </View>
    </>
  );
}

// `memo` drops the type parameter, and the assertion restores it.
/** Adjacent rows of one date join into one card. */
export const TimelineRow = memo(Row) as typeof Row;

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
