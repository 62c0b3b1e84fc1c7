import type { ReactElement } from 'react';

interface Props {
  label: string;
  options: readonly string[];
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
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
