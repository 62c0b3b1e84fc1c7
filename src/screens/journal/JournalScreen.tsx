import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { TabScreen } from '../../components/screen/TabScreen';
import { StatusMessage } from '../../components/StatusMessage';
import { Timeline } from '../../components/timeline/Timeline';
import { filterEntries } from '../../domain/journalSearch';
import { useLoadOnOpen } from '../../hooks/useLoadOnOpen';
import { useAppSelector } from '../../store/hooks';
import { loadJournal } from '../../store/thunks/journal';
import { spacing } from '../../theme/layout';
import type { JournalEntry } from '../../types/records';
import { DraftCards } from './DraftCards';
import { EntryRow } from './list/EntryRow';
import { JournalFilters } from './list/JournalFilters';
import { JournalLoadNotice } from './list/JournalLoadNotice';
import { NewEntrySheet } from './list/NewEntrySheet';
import { useJournalFilter } from './list/useJournalFilter';

export function JournalScreen(): ReactElement {
  useLoadOnOpen(loadJournal);
  const { status, records } = useAppSelector(state => state.journal);
  const filterState = useJournalFilter();
  const { filter } = filterState;
  const entries = useMemo(
    () => filterEntries(records, filter),
    [records, filter],
  );
  const [isChoosingType, setIsChoosingType] = useState(false);

  const renderEntry = useCallback(
    (entry: JournalEntry) => (
      <EntryRow entry={entry} searchTerms={filter.terms} />
    ),
    [filter.terms],
  );

  function openTypeSheet(): void {
    Keyboard.dismiss();
    // A filter could hide the new entry once it is saved.
    filterState.clearFilter();
    setIsChoosingType(true);
  }

  const header = (
    <View style={styles.header}>
      {records.length > 0 && (
        <JournalFilters {...filterState} matchCount={entries.length} />
      )}
      <JournalLoadNotice />
      <DraftCards />
    </View>
  );
  const emptyMessage =
    records.length === 0 ? (
      <StatusMessage
        subject="journal"
        title="Your first page"
        message="Gratitude, intentions, reflections and session notes gather here. They stay on this phone."
      >
        <Button
          label="Write an entry"
          icon={IconPencil}
          onPress={openTypeSheet}
        />
      </StatusMessage>
    ) : (
      <StatusMessage
        subject="search"
        title="Nothing matches"
        message="Try fewer words, another month or another kind of entry."
      />
    );

  return (
    <>
      <TabScreen
        title="Journal"
        action={{ icon: IconPlus, label: 'New entry', onPress: openTypeSheet }}
      >
        {scrollProps => (
          <Timeline
            records={entries}
            renderRecord={renderEntry}
            monthHeading={filter.terms.length > 0 ? 'text' : 'banner'}
            {...scrollProps}
            ListHeaderComponent={header}
            ListEmptyComponent={status === 'loaded' ? emptyMessage : null}
            ListFooterComponent={
              status === 'loading' ? (
                <LoadingIndicator label="Opening your journal" />
              ) : null
            }
          />
        )}
      </TabScreen>
      {isChoosingType && (
        <NewEntrySheet onClose={() => setIsChoosingType(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingBottom: 4 },
});
