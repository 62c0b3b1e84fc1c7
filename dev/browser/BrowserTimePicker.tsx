import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../src/services/TimePicker';

export function BrowserTimePicker({
  label,
  time,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={time}
      onChange={event => onChange(event.target.value || time)}
    />
  );
}
