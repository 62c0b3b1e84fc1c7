import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: IconComponent;
  label: string;
  color?: string;
}

/** A caption with a small icon, such as a duration. */
export function IconLabel({ icon, label, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color ?? colors.textMuted} size={14} />
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
