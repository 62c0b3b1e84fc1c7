import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeasonName } from '../../../catalog/queries';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SEASON_ICONS } from '../../../components/seasonIcons';
import type { CheckinTimeline } from '../../../domain/checkinTimeline';
import { useTheme } from '../../../theme/useTheme';
import {
  AXIS_WIDTH,
  listSeasonBands,
  MIN_NAMED_BAND_WIDTH,
  SEASON_ICON_SIZE,
} from './chartGeometry';

interface Props {
  timeline: CheckinTimeline;
  width: number;
}

/** An icon for each season band, with the season's name where it fits. */
export function SeasonAxis({ timeline, width }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.axis}>
      {listSeasonBands(timeline, width).map(band => (
        <View key={band.x} style={[styles.band, { width: band.width }]}>
          {band.width >= SEASON_ICON_SIZE && (
            <Icon
              icon={SEASON_ICONS[band.season]}
              color={colors.textMuted}
              size={SEASON_ICON_SIZE}
            />
          )}
          {band.width >= MIN_NAMED_BAND_WIDTH && (
            <AppText
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.name}
            >
              {getSeasonName(band.season)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  name: { flexShrink: 1 },
});
