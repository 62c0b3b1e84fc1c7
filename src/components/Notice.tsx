import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  title: string;
  /** One paragraph each. */
  lines?: readonly string[];
  icon?: IconComponent;
  tone?: ToneName;
  children?: ReactNode;
}

/** A tinted box for cautions, tips and status. */
export function Notice({
  title,
  lines = [],
  icon = IconInfoCircle,
  tone = 'primary',
  children,
}: Props): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <View style={styles.heading}>
        <Icon icon={icon} color={text} size={18} />
        <AppText variant="cardTitle" color={text} style={styles.title}>
          {title}
        </AppText>
      </View>
      {lines.map(line => (
        <AppText key={line}>{line}</AppText>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.card, padding: spacing.card, gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
