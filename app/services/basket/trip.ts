import type { BasketEdit, EditResult, SelfScanBasket } from '@loyalty/core/api/baskets';
import type { ScaleTemplates } from '@loyalty/core/barcodes/scaleLabel';
import { applyEdit, type AddEdit } from '@loyalty/core/basket/edits';
import { scannedLineOf, type ScannedLine, type ShelfPrices, type ShelfProduct } from '@loyalty/core/basket/lines';
import { sumOf } from '@loyalty/core/money';

export interface WaitingEdit {
  edit: BasketEdit;
  /** For an added code, what it was priced from, so that its line can be shown again before any price list has loaded. */
  product?: ShelfProduct;
  label: string;
}

/** Something that the shopper saw in the basket and the server then refused. It stays on screen until dismissed. */
export interface LateRefusal {
  id: string;
  code: string;
  label: string;
}

/** A line whose amount on the server is not the one that was shown. No amount means no line. */
export interface LineChange {
  id: string;
  label: string;
  fromCents?: number;
  toCents?: number;
}

/** One visit to a store, as it is saved on the phone. The basket on screen is `basket` with `waiting` applied over it. */
export interface Trip {
  id: string;
  store: { id: string; name?: string };
  templates: ScaleTemplates;
  /** The server's last answer; absent while the trip was begun without a connection. */
  basket?: SelfScanBasket;
  /** On the server's clock. */
  exitExpiresAt?: number;
  waiting: WaitingEdit[];
  /** Scans made with neither a price list nor a connection. They join `waiting` once either is there. */
  unpriced: AddEdit[];
  refusals: LateRefusal[];
  changes: LineChange[];
  /** The lines that were on screen when Finish was sent. Kept until the server's next answer, in case that of Finish is lost. */
  shownAtFinish?: Amounted[];
}

export const statusOf = (trip: Trip): SelfScanBasket['status'] => trip.basket?.status ?? 'open';

export const unsentCount = (trip: Trip): number => trip.waiting.length + trip.unpriced.length;

const PAID_SHOWN_MS = 12 * 3_600_000;

/** Whether a trip is over with nothing left to tell: closed while empty, or paid long ago. */
export const isSpent = ({ basket, unpriced, refusals }: Trip, lineCount: number, now: number): boolean => {
  if (basket?.status === 'paid') return refusals.length === 0 && now - Date.parse(basket.createdAt) > PAID_SHOWN_MS;
  return basket?.status === 'abandoned' && lineCount + unpriced.length === 0;
};

export const pricesOf = (product: ShelfProduct | undefined, templates: ScaleTemplates): ShelfPrices => ({
  find: ean => (ean === product?.ean ? product : undefined),
  templates,
});

export const linesOf = ({ basket, waiting, templates }: Trip): readonly ScannedLine[] =>
  waiting.reduce<readonly ScannedLine[]>(
    (lines, { edit, product }) => {
      const outcome = applyEdit(lines, edit, pricesOf(product, templates));
      return outcome.refused ? lines : outcome.lines;
    },
    basket?.lines.map(scannedLineOf) ?? []
  );

interface Amounted {
  id: string;
  label: string;
  totalCents: number;
}

const changesBetween = (shown: readonly Amounted[], actual: readonly Amounted[]): LineChange[] => {
  const lines = new Map<string, LineChange>(shown.map(({ id, label, totalCents }) => [id, { id, label, fromCents: totalCents }]));
  for (const { id, label, totalCents } of actual) lines.set(id, { ...lines.get(id), id, label, toCents: totalCents });
  return [...lines.values()].filter(line => line.fromCents !== line.toCents);
};

/** Takes in the server's basket, and its results for the edits that were sent. */
export const withAnswer = (trip: Trip, basket: SelfScanBasket, results: readonly EditResult[] = []): Trip => {
  const answered = new Map(results.map(({ opId, refusal }) => [opId, refusal?.code]));
  const waiting: WaitingEdit[] = [];
  const refusals = [...trip.refusals];
  for (const each of trip.waiting) {
    const { opId } = each.edit;
    const code = answered.get(opId);
    // What an abandoned basket turned down is kept, to go into the next one if the shopper carries on.
    if (!answered.has(opId) || (code && basket.status === 'abandoned')) waiting.push(each);
    else if (code && code !== 'line_not_found') refusals.push({ id: opId, code, label: each.label });
  }

  const answeredTrip = { ...trip, basket, waiting, refusals, shownAtFinish: undefined };

  // From Finish on, whole lines are compared: offers may differ from the phone's, and staff may correct a line at the till.
  const seen = statusOf(trip) === 'open' ? trip.shownAtFinish : trip.basket?.lines;
  if (seen && basket.status === 'awaiting_payment') {
    const same = sumOf(seen, line => line.totalCents) === basket.totalCents;
    const changes = !same ? changesBetween(seen, basket.lines) : trip.shownAtFinish ? [] : trip.changes;
    return { ...answeredTrip, changes };
  }

  const shown = new Map(linesOf(trip).map(line => [line.id, line.unitCents]));
  const repriced = basket.lines.flatMap(({ id, label, unitCents }) => {
    const fromCents = shown.get(id) ?? unitCents;
    return fromCents === unitCents ? [] : { id, label, fromCents, toCents: unitCents };
  });
  const changes = [...trip.changes.filter(old => !repriced.some(line => line.id === old.id)), ...repriced];
  return { ...answeredTrip, changes };
};
