import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { IconAction } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { onDarkColors } from '../../../theme/colors';
import { radii, sizes } from '../../../theme/layout';

export interface PillButtonProps extends IconAction {
  /** Tells a screen reader what a press does, where `label` is a status. */
  hint?: string;
  progressPercent?: number;
}

export function PillButton({
  icon,
  label,
  hint,
  progressPercent = 0,
  onPress,
}: PillButtonProps): ReactElement {
  return (
    <Touchable accessibilityHint={hint} onPress={onPress} style={styles.pill}>
      <View style={[styles.progress, { width: `${progressPercent}%` }]} />
      <View style={styles.content}>
        <Icon icon={icon} color={onDarkColors.text} size={18} />
        <AppText variant="label" color={onDarkColors.text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 136,
    maxWidth: '100%',
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: onDarkColors.control,
  },
  progress: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: onDarkColors.track,
  },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
  },
  label: { flexShrink: 1 },
});
