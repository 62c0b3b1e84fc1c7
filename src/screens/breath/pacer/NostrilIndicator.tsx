import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { onDarkColors } from '../../../theme/colors';
import { radii } from '../../../theme/layout';

interface Props {
  letter: 'L' | 'R';
  isOpen: boolean;
}

/** Decorative: the phase's instruction names the nostril. */
export function NostrilIndicator({ letter, isOpen }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, isOpen && styles.open]}>
      <AppText
        variant="cardTitle"
        allowFontScaling={false}
        color={isOpen ? onDarkColors.onHighlight : onDarkColors.textSecondary}
      >
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: onDarkColors.track,
    alignItems: 'center',
    justifyContent: 'center',
  },
  open: {
    borderColor: onDarkColors.accent,
    backgroundColor: onDarkColors.accent,
  },
});
