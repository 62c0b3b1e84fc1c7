import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  };
  const unselectedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  // Equal widths, unless large text makes a segment wider and wraps the row.
  const minWidth = `${99.9 / options.length}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <View key={option.label} style={[styles.cell, { minWidth }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={[
                styles.segment,
                isSelected ? selectedStyle : unselectedStyle,
              ]}
            >
              <AppText
                variant="bodyMedium"
                color={isSelected ? colors.onPrimary : undefined}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { flexGrow: 1, padding: 4 },
  label: { fontSize: 13 },
  segment: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
