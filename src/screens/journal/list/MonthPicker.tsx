import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/FilterChips';
import { formatLocalDate } from '../../../domain/format';
import { createLocalDate, parseLocalDate } from '../../../domain/localDate';
import {
  getYearMonth,
  listYearMonths,
  type YearMonth,
} from '../../../domain/yearMonth';
import { useAppSelector } from '../../../store/hooks';

interface Props {
  selectedMonth: YearMonth | null;
  onSelect(month: YearMonth | null): void;
}

function getYear(month: YearMonth): number {
  return parseLocalDate(`${month}-01`).year;
}

/** Only the months that have entries are enabled. */
export function MonthPicker({ selectedMonth, onSelect }: Props): ReactElement {
  const entries = useAppSelector(state => state.journal.records);
  const months = useMemo(() => listYearMonths(entries), [entries]);
  const years = [...new Set(months.map(getYear))];
  const [shownYear, setShownYear] = useState(
    selectedMonth === null ? Math.max(...years) : getYear(selectedMonth),
  );
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 4 },
});
