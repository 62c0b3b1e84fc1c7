import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';

interface Props {
  /** Draws the line just outside this edge of the parent, so it is hidden at a window's edge. */
  edge?: 'top' | 'bottom';
}

export function Divider({ edge }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.line,
        edge && styles[edge],
        { backgroundColor: colors.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: 1 },
  top: { position: 'absolute', left: 0, right: 0, top: -1 },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: -1 },
});
