import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/useTheme';

interface Props {
  /** The accessible name, such as "Opening your journal". */
  label: string;
}

export function LoadingIndicator({ label }: Props): ReactElement {
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={useTheme().colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: 32 } });
