import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CheckIndicator } from '../../components/CheckIndicator';
import { Touchable } from '../../components/Touchable';
import { onDarkColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

interface Props {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CautionsCheckbox({ isChecked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckIndicator isChecked={isChecked} />
      <AppText variant="bodyMedium" style={styles.label}>
        I have read these cautions, and none of the conditions applies to me
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: onDarkColors.accent,
    backgroundColor: onDarkColors.surface,
  },
  label: { flex: 1 },
});
