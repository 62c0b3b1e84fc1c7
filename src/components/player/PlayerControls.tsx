import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconAction } from '../IconButton';
import { PlayerButton } from './PlayerButton';

interface Props {
  leading: IconAction;
  primary: IconAction;
  trailing: IconAction;
}

export function PlayerControls({
  leading,
  primary,
  trailing,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <PlayerButton {...leading} />
      <PlayerButton {...primary} isPrimary />
      <PlayerButton {...trailing} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    paddingBottom: 12,
  },
});
