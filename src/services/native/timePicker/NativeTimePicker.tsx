import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../../theme/useTheme';
import type { TimePickerProps } from '../../TimePicker';
import { AndroidTimeButton } from './AndroidTimeButton';
import { getPickerOptions } from './getPickerOptions';

export function NativeTimePicker(props: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  if (Platform.OS === 'android') {
    return <AndroidTimeButton {...props} />;
  }
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="compact"
      accentColor={colors.primary}
      accessibilityLabel={props.label}
    />
  );
}
