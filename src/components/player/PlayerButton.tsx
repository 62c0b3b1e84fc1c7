import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { Icon } from '../Icon';
import type { IconAction } from '../IconButton';
import { Touchable } from '../Touchable';

interface Props extends IconAction {
  isPrimary?: boolean;
}

export function PlayerButton({
  icon,
  label,
  onPress,
  isPrimary = false,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon
        icon={icon}
        size={isPrimary ? 30 : 22}
        color={isPrimary ? onDarkColors.onHighlight : onDarkColors.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 52,
    height: 52,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: onDarkColors.control,
  },
  primary: { width: 76, height: 76, backgroundColor: onDarkColors.highlight },
});
