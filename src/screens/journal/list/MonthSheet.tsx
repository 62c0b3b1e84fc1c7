import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/FilterChips';
import { formatLocalDate } from '../../../domain/format';
import { createLocalDate, parseLocalDate } from '../../../domain/localDate';
import { getYearMonth, type YearMonth } from '../../../domain/yearMonth';

interface Props {
  /** The months that have entries, newest first. */
  months: readonly YearMonth[];
  selectedMonth: YearMonth | null;
  onSelect(month: YearMonth | null): void;
  onClose(): void;
}

function getYear(month: YearMonth): number {
  return parseLocalDate(`${month}-01`).year;
}

export function MonthSheet({
  months,
  selectedMonth,
  onSelect,
  onClose,
}: Props): ReactElement {
  const years = [...new Set(months.map(getYear))];
  const [shownYear, setShownYear] = useState(
    selectedMonth === null ? Math.max(...years) : getYear(selectedMonth),
  );
  return (
    <BottomSheet isVisible title="Go to a month" onClose={onClose}>
      <FilterChips
        label="Year"
        options={years.map(year => ({ value: year, label: String(year) }))}
        selectedValue={shownYear}
        onSelect={setShownYear}
      />
      <View style={styles.grid}>
        {Array.from({ length: 12 }, (_, monthIndex) => {
          const firstDate = createLocalDate(shownYear, monthIndex + 1, 1);
          const month = getYearMonth(firstDate);
          return (
            <Button
              key={month}
              label={formatLocalDate(firstDate, 'MMM')}
              variant={month === selectedMonth ? 'primary' : 'secondary'}
              isDisabled={!months.includes(month)}
              onPress={() => onSelect(month)}
              style={styles.month}
            />
          );
        })}
      </View>
      <Button
        label="All months"
        variant="text"
        onPress={() => onSelect(null)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 4 },
});
