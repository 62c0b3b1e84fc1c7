import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { formatWallTime } from '../../../domain/format';
import { parseWallTime } from '../../../domain/reminders';
import { radii, sizes } from '../../../theme/layout';
import { typography } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import type { TimePickerProps } from '../../TimePicker';
import { getPickerOptions } from './getPickerOptions';

/** Android's picker is only a dialog, so the control that opens it is drawn here. */
export function AndroidTimeButton(props: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  const { hour, minute } = parseWallTime(props.time);
  const timeText = formatWallTime(hour, minute);
  return (
    <Pressable
      role="button"
      aria-label={`${props.label}, ${timeText}`}
      onPress={() => DateTimePickerAndroid.open(getPickerOptions(props))}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.primaryTint },
        pressed && styles.pressed,
      ]}
    >
      <Text style={[typography.cardTitle, { color: colors.primary }]}>
        {timeText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 16,
    borderRadius: radii.iconTile,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
});
