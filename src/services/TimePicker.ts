/** A compact control that shows `time` and opens the system's picker. */
export interface TimePickerProps {
  /** The accessible name. */
  label: string;
  /** "HH:mm". */
  time: string;
  /** iOS calls it whenever a wheel stops, so calls can follow each other closely. */
  onChange(time: string): void;
}
