import type { ReactElement } from 'react';

interface Props {
  label: string;
  /** The label of each option, by value. */
  options: Record<string, string>;
  value: string;
  onChange(value: string): void;
}

export function SelectField({
  label,
  options,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
