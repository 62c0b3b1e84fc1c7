import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radii } from '../theme/layout';
import { fonts } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface Props extends Omit<TextInputProps, 'onFocus'> {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  style,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        {
          color: colors.textPrimary,
          backgroundColor: colors.background,
          borderColor: isFocused ? colors.primary : colors.border,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 46,
    borderWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
    borderRadius: radii.iconTile,
    paddingHorizontal: 12,
    paddingVertical: 11,
    fontFamily: fonts.regular,
    fontSize: 14,
  },
});
