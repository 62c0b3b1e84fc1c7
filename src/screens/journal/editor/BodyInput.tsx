import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typography } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';

type Props = Pick<
  TextInputProps,
  'value' | 'placeholder' | 'autoFocus' | 'readOnly' | 'onChangeText'
>;

/** Grows with its text inside a scroll view. It has no `maxLength`, which would truncate a paste. */
export function BodyInput(inputProps: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label="Your entry"
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[typography.reading, styles.input, { color: colors.textPrimary }]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    minHeight: 104,
    paddingHorizontal: 4,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
