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

/** A quoted weight goes back as a GS1 string, since the sale does not keep the label that it came from. */
const codeOf = ({ ean, grams }: TotalsLine): string => (grams ? `01${ean.padStart(14, '0')}3103${String(grams).padStart(6, '0')}` : ean);

/** A basket's line is named by its id, which keeps its frozen price through a correction. Any other keeps the price that it was quoted. */
export const rowsOfSale = ({ lines, basketId }: TillSale): TicketRow[] =>
  lines.map(line => ({ ...line, sent: basketId ? { code: line.id } : { code: codeOf(line), unitCents: line.unitCents } }));
