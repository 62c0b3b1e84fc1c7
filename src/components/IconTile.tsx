import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { radii } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import { Icon } from './Icon';

interface Props {
  icon: IconComponent;
  tone?: ToneName;
}

export function IconTile({ icon, tone = 'primary' }: Props): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon icon={icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
