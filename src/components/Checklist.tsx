import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { CheckIndicator } from './CheckIndicator';
import { Touchable } from './Touchable';
import { WrapRow } from './WrapRow';

interface Props {
  /** Titles are unique. */
  items: readonly {
    title: string;
    quantity: string;
    detail?: string;
    isChecked: boolean;
  }[];
  onToggle(title: string): void;
}

export function Checklist({ items, onToggle }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {items.map(({ title, quantity, detail, isChecked }, index) => (
        <Touchable
          key={title}
          role="checkbox"
          aria-checked={isChecked}
          onPress={() => onToggle(title)}
          style={[
            styles.row,
            index > 0 && styles.dividedRow,
            { borderColor: colors.border },
          ]}
        >
          <CheckIndicator isChecked={isChecked} />
          <View style={styles.texts}>
            <WrapRow justify="space-between">
              <AppText
                variant="bodyMedium"
                color={isChecked ? colors.textMuted : undefined}
                style={isChecked && styles.checkedTitle}
              >
                {title}
              </AppText>
              <AppText
                variant="label"
                color={isChecked ? colors.textMuted : colors.primary}
              >
                {quantity}
              </AppText>
            </WrapRow>
            {detail !== undefined && (
              <AppText variant="caption">{detail}</AppText>
            )}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.touchTarget,
    paddingVertical: 8,
  },
  dividedRow: { borderTopWidth: 1 },
  texts: { flex: 1 },
  checkedTitle: { textDecorationLine: 'line-through' },
});
