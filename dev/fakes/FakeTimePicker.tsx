import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { TimePickerProps } from '../../src/services/TimePicker';

export function FakeTimePicker({
  label,
  time,
  onChange,
}: TimePickerProps): ReactElement {
  return <TextInput aria-label={label} value={time} onChangeText={onChange} />;
}
