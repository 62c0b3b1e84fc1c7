import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { gradients, onDarkColors, type Theme } from '../theme/colors';
import { radii, sizes } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** 'highlight' is the primary action on a player's dark green. */
export type ButtonVariant =
  'primary' | 'secondary' | 'text' | 'danger' | 'highlight';

interface Props {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isDisabled?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(
  variant: ButtonVariant,
  { colors, tones }: Theme,
): { color: string; frame?: ViewStyle } {
  switch (variant) {
    case 'primary':
      return {
        color: onDarkColors.text,
        frame: { backgroundColor: gradients.button[0] },
      };
    case 'secondary':
      return {
        color: colors.primary,
        frame: {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
        },
      };
    case 'text':
      return { color: colors.primary, frame: { minHeight: sizes.touchTarget } };
    case 'danger':
      return {
        color: tones.danger.text,
        frame: { backgroundColor: tones.danger.tint },
      };
    case 'highlight':
      return {
        color: onDarkColors.onHighlight,
        frame: { backgroundColor: onDarkColors.highlight },
      };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isPending = false,
  style,
}: Props): ReactElement {
  const { color, frame } = getAppearance(variant, useTheme());
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      style={[styles.button, frame, isDisabled && styles.disabled, style]}
    >
      {variant === 'primary' && (
        <GradientFill colors={gradients.button} direction="horizontal" />
      )}
      {isPending && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isPending && <Icon icon={icon} color={color} />}
      <AppText
        variant="cardTitle"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    paddingHorizontal: 18,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
