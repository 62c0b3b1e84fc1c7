import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';

interface Props {
  /** The accessible name. */
  label: string;
  percent: number;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({
  label,
  percent,
  color,
  trackColor,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[
        styles.bar,
        { backgroundColor: trackColor ?? colors.surfaceMuted },
      ]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: color ?? colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
