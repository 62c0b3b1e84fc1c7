import type { TimePickerProps } from '../../TimePicker';

interface PickerOptions {
  mode: 'time';
  timeZoneName: string;
  value: Date;
  onValueChange(event: unknown, date: Date): void;
}

/** The picker works in UTC, so neither daylight saving nor Hermes's cached time zone shifts a time. */
export function getPickerOptions({
  time,
  onChange,
}: TimePickerProps): PickerOptions {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${time}:00Z`),
    onValueChange: (_event, date) => onChange(date.toISOString().slice(11, 16)),
  };
}
