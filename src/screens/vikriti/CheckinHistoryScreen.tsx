import type { ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { StackScreen } from '../../components/screen/StackScreen';
import { spacing } from '../../theme/layout';
import type { VikritiCheckin } from '../../types/records';
import { CheckinCard } from './CheckinCard';
import { EmptyHistory } from './history/EmptyHistory';
import { HistoryOverview } from './history/HistoryOverview';
import { HistoryLoadError } from './HistoryLoadError';
import { useCheckinHistory } from './useCheckinHistory';

const TITLE = 'Your balance';
/** The chart fills most of the first screen. */
const INITIAL_ROW_COUNT = 6;
const RENDERED_SCREEN_COUNT = 5;

function renderCheckin({
  item,
}: ListRenderItemInfo<VikritiCheckin>): ReactElement {
  return (
    <View style={styles.row}>
      <CheckinCard checkin={item} />
    </View>
  );
}

/** Needs no purchase, so that the history stays readable after a refund. */
export function CheckinHistoryScreen(): ReactElement {
  const { status, records } = useCheckinHistory();
  if (status === 'failed') {
    return (
      <StackScreen title={TITLE}>
        <HistoryLoadError />
      </StackScreen>
    );
  }
  if (records.length === 0) {
    return (
      <StackScreen title={TITLE}>
        {status === 'loaded' ? (
          <EmptyHistory />
        ) : (
          <LoadingIndicator label="Opening your check-ins" />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen title={TITLE}>
      {scrollProps => (
        <FlatList
          data={records}
          renderItem={renderCheckin}
          ListHeaderComponent={HistoryOverview}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={RENDERED_SCREEN_COUNT}
          {...scrollProps}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.cardGap } });
