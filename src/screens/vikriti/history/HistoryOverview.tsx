import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getCheckinTimeline } from '../../../domain/checkinTimeline';
import { useAppSelector } from '../../../store/hooks';
import {
  selectCheckinPattern,
  selectPastCheckins,
} from '../../../store/selectors/checkins';
import { spacing } from '../../../theme/layout';
import { getPatternText } from '../checkinTexts';
import { LevelChart } from './LevelChart';
import { NextCheckinCard } from './NextCheckinCard';

const DEFAULT_WEEK_COUNT = 8;
const PERIOD_OPTIONS = [
  { value: DEFAULT_WEEK_COUNT, label: '8 weeks' },
  { value: 26, label: '6 months' },
  { value: 52, label: 'Year' },
];

/** Everything above the list of past check-ins. */
export function HistoryOverview(): ReactElement {
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const checkins = useAppSelector(selectPastCheckins);
  const profile = useAppSelector(state => state.profile);
  const pattern = useAppSelector(selectCheckinPattern);
  // The segment responds to the tap first; its chart follows in a background render.
  const shownWeekCount = useDeferredValue(weekCount);
  const timeline = useMemo(
    () => getCheckinTimeline(checkins, shownWeekCount, profile),
    [checkins, shownWeekCount, profile],
  );
  return (
    <View style={styles.overview}>
      <NextCheckinCard />
      {timeline && (
        <>
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            selectedValue={weekCount}
            onSelect={setWeekCount}
          />
          <LevelChart timeline={timeline} />
        </>
      )}
      {pattern && (
        <Notice
          title="Your pattern"
          icon={IconChartLine}
          tone={pattern.dosha}
          lines={[getPatternText(pattern)]}
        />
      )}
      <AppText variant="section" role="heading" style={styles.listTitle}>
        Past check-ins
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.card },
  listTitle: { paddingTop: 4 },
});
