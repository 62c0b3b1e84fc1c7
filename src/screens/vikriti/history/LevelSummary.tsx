import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getDoshaName } from '../../../catalog/queries';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../theme/useTheme';
import type { Dosha } from '../../../types/ayurveda';
import type { VikritiCheckin } from '../../../types/records';
import { getLevelSummary } from '../checkinTexts';
import { getMarkerPath } from './chartGeometry';

interface Props {
  dosha: Dosha;
  checkins: readonly VikritiCheckin[];
}

/** A line's legend entry and its text equivalent. */
export function LevelSummary({ dosha, checkins }: Props): ReactElement {
  const { fill, text } = useTheme().tones[dosha];
  return (
    <View accessible style={styles.row}>
      <Svg aria-hidden width={14} height={14}>
        <Path d={getMarkerPath(dosha, { x: 7, y: 7 }, 5)} fill={fill} />
      </Svg>
      <AppText variant="label" color={text} style={styles.name}>
        {getDoshaName(dosha)}
      </AppText>
      <AppText variant="caption">{getLevelSummary(dosha, checkins)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  name: { flexGrow: 1 },
});
