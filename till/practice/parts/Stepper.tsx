import type { ReactElement } from 'react';

interface Props {
  label: string;
  value: number;
  max?: number;
  disabled?: boolean;
  onChange(value: number): void;
}

export const Stepper = ({ label, value, max = Infinity, disabled, onChange }: Props): ReactElement => (
  <span className="stepper">
    <button aria-label={`One less: ${label}`} disabled={disabled || value <= 0} onClick={() => onChange(value - 1)}>
      −
    </button>
    <span>{value}</span>
    <button aria-label={`One more: ${label}`} disabled={disabled || value >= max} onClick={() => onChange(value + 1)}>
      +
    </button>
  </span>
);
