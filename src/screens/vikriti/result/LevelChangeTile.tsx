import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDoshaName } from '../../../catalog/queries';
import { AppText } from '../../../components/AppText';
import { DOSHA_ICONS } from '../../../components/doshaIcons';
import { IconLabel } from '../../../components/IconLabel';
import { radii } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import type { Dosha } from '../../../types/ayurveda';

interface Props {
  dosha: Dosha;
  previousLevel: number;
  level: number;
}

function formatChange(points: number): string {
  if (points === 0) {
    return 'Same';
  }
  return `${points > 0 ? 'Up' : 'Down'} ${Math.abs(points)}`;
}

export function LevelChangeTile({
  dosha,
  previousLevel,
  level,
}: Props): ReactElement {
  const { tint, text } = useTheme().tones[dosha];
  return (
    <View accessible style={[styles.tile, { backgroundColor: tint }]}>
      <IconLabel
        icon={DOSHA_ICONS[dosha]}
        label={getDoshaName(dosha)}
        color={text}
      />
      <AppText variant="cardTitle">
        {formatChange(level - previousLevel)}
      </AppText>
      <AppText
        variant="caption"
        color={text}
      >{`was ${previousLevel}%`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: radii.iconTile,
  },
});
