import type { ReactElement } from 'react';
import { euros } from '../wording';

interface Props {
  /** Label and cents. A row of zero is left out. */
  rows: [string, number][];
  total: [string, number];
}

export const Amounts = ({ rows, total: [totalLabel, totalCents] }: Props): ReactElement => (
  <dl className="amounts">
    {rows
      .filter(([, cents]) => cents !== 0)
      .map(([label, cents]) => (
        <div key={label} className={cents < 0 ? 'saved' : undefined}>
          <dt>{label}</dt>
          <dd>{euros(cents)}</dd>
        </div>
      ))}
    <div className="total">
      <dt>{totalLabel}</dt>
      <dd data-testid="till-total">{euros(totalCents)}</dd>
    </div>
  </dl>
);
