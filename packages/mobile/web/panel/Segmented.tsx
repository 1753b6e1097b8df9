// One choice among a few, as a row of radio buttons.

import { useId } from 'react';
import type { ReactElement } from 'react';

interface Props<T> {
  label: string;
  options: [value: T, text: string][];
  value: T;
  onChange(value: T): void;
}

export default function Segmented<T>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  const id = useId();
  return (
    <div className="setting" role="radiogroup" aria-labelledby={id}>
      <span id={id}>{label}</span>
      <div className="segments">
        {options.map(([option, text]) => (
          <label key={text}>
            <input
              type="radio"
              name={id}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {text}
          </label>
        ))}
      </div>
    </div>
  );
}
