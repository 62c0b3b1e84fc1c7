import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  children: ReactNode;
  justify?: 'center' | 'space-between';
}

/** A row that wraps when large text or a narrow phone leaves no room. */
export function WrapRow({ children, justify }: Props): ReactElement {
  return (
    <View style={[styles.row, { justifyContent: justify }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
