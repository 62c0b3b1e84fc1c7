import IconCalendarMonth from '@tabler/icons-react-native/IconCalendarMonth';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/FilterChips';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { WrapRow } from '../../../components/WrapRow';
import { formatLocalDate } from '../../../domain/format';
import { JOURNAL_ENTRY_TYPES } from '../../../domain/journal';
import { isFilterActive } from '../../../domain/journalSearch';
import { ENTRY_TYPES } from '../entryTypes';
import { formatEntryCount } from '../formatCounts';
import { MonthPicker } from './MonthPicker';
import type { JournalFilterState } from './useJournalFilter';

interface Props extends JournalFilterState {
  matchCount: number;
}

const TYPE_OPTIONS = [
  { value: null, label: 'All' },
  ...JOURNAL_ENTRY_TYPES.map(type => ({
    value: type,
    label: ENTRY_TYPES[type].filterName,
  })),
];

export function JournalFilters({
  filter,
  query,
  type,
  matchCount,
  setQuery,
  setType,
  setMonth,
  clearFilter,
}: Props): ReactElement {
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const monthSuffix =
    filter.month === null
      ? ''
      : ` in ${formatLocalDate(`${filter.month}-01`, 'MMMM yyyy')}`;

  function openMonthSheet(): void {
    Keyboard.dismiss();
    setIsChoosingMonth(true);
  }

  return (
    <View>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            label="Search your journal"
            query={query}
            onChange={setQuery}
          />
        </View>
        <IconButton
          icon={IconCalendarMonth}
          label="Go to a month"
          onPress={openMonthSheet}
        />
      </View>
      <FilterChips
        label="Kind of entry"
        options={TYPE_OPTIONS}
        selectedValue={type}
        onSelect={setType}
      />
      {isFilterActive(filter) && (
        <WrapRow justify="space-between">
          <AppText variant="detail" accessibilityLiveRegion="polite">
            {`${formatEntryCount(matchCount)}${monthSuffix}`}
          </AppText>
          <Button
            label="Show all"
            variant="text"
            onPress={clearFilter}
            style={styles.clearButton}
          />
        </WrapRow>
      )}
      <BottomSheet
        isVisible={isChoosingMonth}
        title="Go to a month"
        onClose={() => setIsChoosingMonth(false)}
      >
        <MonthPicker
          selectedMonth={filter.month}
          onSelect={month => {
            setMonth(month);
            setIsChoosingMonth(false);
          }}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 6,
  },
  searchField: { flex: 1 },
  clearButton: { paddingHorizontal: 0 },
});
