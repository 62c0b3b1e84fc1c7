import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDoshaName } from '../catalog/queries';
import { useTheme } from '../theme/useTheme';
import type { Dosha } from '../types/ayurveda';
import { AppText } from './AppText';
import { DOSHA_ICONS } from './doshaIcons';
import { IconTile } from './IconTile';
import { ProgressBar } from './ProgressBar';
import { WrapRow } from './WrapRow';

interface Props {
  dosha: Dosha;
  percent: number;
  detail?: string;
  /** Draws a reference mark across the bar. */
  markerPercent?: number;
}

export function DoshaMeter({
  dosha,
  percent,
  detail,
  markerPercent,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const name = getDoshaName(dosha);
  return (
    <View style={styles.row}>
      <IconTile icon={DOSHA_ICONS[dosha]} tone={dosha} />
      <View style={styles.meter}>
        <View style={styles.labels}>
          <View style={styles.meter}>
            <WrapRow>
              <AppText variant="cardTitle">{name}</AppText>
              <AppText variant="detail">{detail}</AppText>
            </WrapRow>
          </View>
          <AppText
            variant="cardTitle"
            color={tones[dosha].text}
          >{`${percent}%`}</AppText>
        </View>
        <View>
          <ProgressBar
            label={name}
            percent={percent}
            color={tones[dosha].fill}
          />
          {markerPercent !== undefined && (
            <View
              style={[
                styles.marker,
                {
                  left: `${markerPercent}%`,
                  backgroundColor: colors.textPrimary,
                },
              ]}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  meter: { flex: 1, gap: 5 },
  marker: {
    position: 'absolute',
    top: -4,
    width: 3,
    height: 16,
    marginLeft: -1.5,
    borderRadius: 2,
  },
});
