import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { radii, sizes } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

/** A single choice in a row that scrolls to the edges of the screen. */
export function FilterChips<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { horizontalPadding } = useScreenLayout();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, { marginHorizontal: -horizontalPadding }]}
      contentContainerStyle={[
        styles.chips,
        { paddingHorizontal: horizontalPadding },
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                {
                  backgroundColor: isSelected
                    ? colors.primary
                    : colors.surfaceMuted,
                },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? colors.onPrimary : colors.textBody}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8 },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: { borderRadius: radii.pill, paddingHorizontal: 15, paddingVertical: 8 },
});
