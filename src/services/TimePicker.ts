export interface TimePickerProps {
  /** The accessible name. */
  label: string;
  /** "HH:mm". */
  time: string;
  onChange(time: string): void;
}
