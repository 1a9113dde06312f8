import type { TillLine, TillSale } from '@loyalty/core/api/till';
import type { TotalsLine } from '@loyalty/core/api/totals';

/** A line as it is drawn, with what is sent for it. */
export interface TicketRow extends Pick<TotalsLine, 'id' | 'label' | 'qty' | 'unitCents' | 'grams' | 'offers'> {
  sent: Omit<TillLine, 'qty'>;
}

export const asTillLines = (rows: readonly TicketRow[]): TillLine[] => rows.map(({ sent, qty }) => ({ ...sent, qty }));

export const withQuantity = (rows: readonly TicketRow[], id: string, qty: number): TicketRow[] =>
  rows.flatMap(row => (row.id !== id ? row : qty > 0 ? { ...row, qty } : []));

export const withUnit = (rows: readonly TicketRow[], unit: TicketRow): TicketRow[] => {
  const same = rows.find(row => row.sent.code === unit.sent.code);
  return same ? withQuantity(rows, same.id, same.qty + 1) : [...rows, unit];
};

/** A quoted line goes back with its price, so that correcting a basket keeps its frozen prices, and with its weight as a GS1 string. */
export const rowsOfSale = ({ lines }: TillSale): TicketRow[] =>
  lines.map(line => ({
    ...line,
    sent: {
      code: line.grams ? `01${line.ean.padStart(14, '0')}3103${String(line.grams).padStart(6, '0')}` : line.ean,
      unitCents: line.unitCents,
    },
  }));
