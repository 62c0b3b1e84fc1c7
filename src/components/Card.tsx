import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
  /** A larger radius and a shadow, for a card that overlaps a hero. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  isRaised = false,
  style,
}: Props): ReactElement {
  const { colors, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    isRaised && [styles.raised, { boxShadow: shadows.card }],
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radii.card,
    padding: spacing.card,
    gap: 12,
  },
  raised: { borderRadius: radii.largeCard, padding: 16 },
});
