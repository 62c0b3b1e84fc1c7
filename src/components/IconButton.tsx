import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { onDarkColors } from '../theme/colors';
import { radii, sizes } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress(): void;
}

/** What lies behind a control: the screen, a dark hero, or pale artwork. */
export type Backdrop = 'plain' | 'dark' | 'artwork';

interface Props extends IconAction {
  backdrop?: Backdrop;
}

export function IconButton({
  icon,
  label,
  onPress,
  backdrop = 'plain',
}: Props): ReactElement {
  const { colors } = useTheme();
  const backgrounds = {
    plain: colors.primaryTint,
    dark: onDarkColors.control,
    artwork: colors.surface,
  };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: backgrounds[backdrop] }]}
    >
      <Icon
        icon={icon}
        color={backdrop === 'dark' ? onDarkColors.text : colors.primary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
