import type { CSSProperties, ReactElement } from 'react';
import type { TimePickerProps } from '../../src/services/TimePicker';
import { radii, sizes } from '../../src/theme/layout';
import { fonts } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';

export function BrowserTimePicker({
  label,
  time,
  onChange,
}: TimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const style: CSSProperties = {
    minHeight: sizes.touchTarget,
    padding: '0 12px',
    border: 0,
    borderRadius: radii.iconTile,
    background: colors.primaryTint,
    color: colors.primary,
    colorScheme: isDark ? 'dark' : 'light',
    font: `15px ${fonts.semiBold}`,
  };
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={time}
      // Clearing the hour or the minute gives an empty value.
      onChange={event => onChange(event.target.value || time)}
      style={style}
    />
  );
}
