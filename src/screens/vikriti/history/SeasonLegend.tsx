import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeasonName } from '../../../catalog/queries';
import { AppText } from '../../../components/AppText';
import { IconLabel } from '../../../components/IconLabel';
import { SEASON_ICONS } from '../../../components/seasonIcons';
import type { CheckinTimeline } from '../../../domain/checkinTimeline';
import {
  listSeasonBands,
  MIN_NAMED_BAND_WIDTH,
  SEASON_ICON_SIZE,
} from './chartGeometry';

interface Props {
  timeline: CheckinTimeline;
  width: number;
}

/** Names the icons of bands that are too narrow for a name. */
export function SeasonLegend({ timeline, width }: Props): ReactElement | null {
  const unnamedBands = listSeasonBands(timeline, width).filter(
    band => band.width >= SEASON_ICON_SIZE && band.width < MIN_NAMED_BAND_WIDTH,
  );
  const seasons = new Set(unnamedBands.map(({ season }) => season));
  if (seasons.size === 0) {
    return null;
  }
  return (
    <View style={styles.legend}>
      <AppText variant="caption">Seasons:</AppText>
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
