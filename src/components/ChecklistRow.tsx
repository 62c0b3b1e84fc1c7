import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { CheckIndicator } from './CheckIndicator';
import { Touchable } from './Touchable';
import { WrapRow } from './WrapRow';

export interface ChecklistItem {
  title: string;
  quantity: string;
  detail?: string;
  isChecked: boolean;
}

interface Props extends ChecklistItem {
  hasDivider: boolean;
  onToggle(title: string): void;
}

export const ChecklistRow = memo(
  ({
    title,
    quantity,
    detail,
    isChecked,
    hasDivider,
    onToggle,
  }: Props): ReactElement => {
    const { colors } = useTheme();
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onToggle(title)}
        style={[
          styles.row,
          hasDivider && styles.dividedRow,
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
    );
  },
);

const styles = StyleSheet.create({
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
