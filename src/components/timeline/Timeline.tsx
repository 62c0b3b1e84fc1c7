import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import type { LocalDate } from '../../types/ayurveda';
import type { ScrollProps } from '../screen/ScreenContent';
import { TimelineRow } from './TimelineRow';

interface Props<Item> extends Pick<
  FlatListProps<Item>,
  | keyof ScrollProps
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
> {
  /** Newest first. */
  records: readonly Item[];
  renderRecord(record: Item): ReactElement;
  monthHeading?: 'banner' | 'text';
}

/**
 * A virtualised list grouped by month and date. Each row compares its date with
 * its neighbours', so a change never regroups the whole collection.
 */
export function Timeline<Item extends { id: string; localDate: LocalDate }>({
  records,
  renderRecord,
  monthHeading = 'banner',
  ...listProps
}: Props<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      data={records}
      initialNumToRender={7}
      windowSize={5}
      // Android would detach, and so blur, a search field in the header.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => (
        <TimelineRow
          record={item}
          dateAbove={records[index - 1]?.localDate}
          dateBelow={records[index + 1]?.localDate}
          monthHeading={monthHeading}
          renderRecord={renderRecord}
        />
      )}
      {...listProps}
    />
  );
}
