import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { CheckinTimeline } from '../../../domain/checkinTimeline';
import { formatLocalDate } from '../../../domain/format';
import { AXIS_WIDTH } from './chartGeometry';

interface Props {
  timeline: CheckinTimeline;
}

const MAX_DAY_LABEL_WEEK_COUNT = 8;

export function DateAxis({ timeline }: Props): ReactElement {
  const pattern =
    timeline.weekCount <= MAX_DAY_LABEL_WEEK_COUNT ? 'd MMM' : 'MMM yyyy';
  return (
    <View accessible style={styles.axis}>
      {[timeline.firstDate, timeline.lastDate].map(localDate => (
        <AppText key={localDate} variant="caption">
          {formatLocalDate(localDate, pattern)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: AXIS_WIDTH,
  },
});
