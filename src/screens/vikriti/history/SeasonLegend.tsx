import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeasonName } from '../../../catalog/queries';
import { IconLabel } from '../../../components/IconLabel';
import { SEASON_ICONS } from '../../../components/seasonIcons';
import type { CheckinTimeline } from '../../../domain/checkinTimeline';

interface Props {
  timeline: CheckinTimeline;
}

/** Names the icons of bands that are too narrow for a name. */
export function SeasonLegend({ timeline }: Props): ReactElement {
  const seasons = new Set(timeline.seasonSpans.map(({ season }) => season));
  return (
    <View style={styles.legend}>
      {[...seasons].map(season => (
        <IconLabel
          key={season}
          label={getSeasonName(season)}
          icon={SEASON_ICONS[season]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
});
