import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onDarkColors, type ToneName } from '../theme/colors';
import { radii } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  label: string;
  icon?: IconComponent;
  tone?: ToneName | 'onDark';
}

const ON_DARK_TONE = { tint: onDarkColors.chip, text: onDarkColors.text };

/** A label that cannot be pressed. */
export function Chip({ label, icon, tone = 'primary' }: Props): ReactElement {
  const { tones } = useTheme();
  const { tint, text } = tone === 'onDark' ? ON_DARK_TONE : tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      {icon && <Icon icon={icon} color={text} size={14} />}
      <AppText variant="label" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    borderRadius: radii.largeCard,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
});
