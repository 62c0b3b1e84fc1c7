import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends Pick<
  ListRowProps,
  'icon' | 'tone' | 'title' | 'detail'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.controlBorder },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, borderRadius: 14, padding: 3 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
