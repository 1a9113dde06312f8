import type { TotalsLine } from '../api/totals';
import { percentFloorOf } from '../money';
import type { LineShare, TicketItem } from './ticket';

/** A line while it is being priced. */
export interface WorkingLine {
  line: TotalsLine;
  share: LineShare;
  weighed: boolean;
  excluded: boolean;
  unitCapCents: number;
  /** What offers may still give this line. */
  roomCents: number;
  /** Its place in the order that settles every tie. */
  place: number;
}

interface WorkingLines {
  /** As first entered: the order shown. */
  entered: WorkingLine[];
  /** By code, then price: an order that owes nothing to the scanning. */
  settled: WorkingLine[];
  byEan: Map<string, WorkingLine[]>;
}

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Codes carry no padding beyond their own length, so the shorter is the lower. */
function compareLines({ line: a, weighed: aWeighed }: WorkingLine, { line: b, weighed: bWeighed }: WorkingLine): number {
  return (
    a.ean.length - b.ean.length ||
    compareText(a.ean, b.ean) ||
    a.unitCents - b.unitCents ||
    +aWeighed - +bWeighed ||
    a.qty - b.qty ||
    (a.grams ?? 0) - (b.grams ?? 0) ||
    compareText(a.id, b.id)
  );
}

function openLine({ id, ean, label, unitCents, grams, maxBenefitPct }: TicketItem, weighed: boolean): WorkingLine {
  const line: TotalsLine = { id, ean, label, qty: 0, unitCents, discountCents: 0, totalCents: 0 };
  if (grams !== undefined) line.grams = grams;
  return {
    line,
    share: { voucherCents: 0, kittySpentCents: 0, dueCents: 0, kittyEarnedCents: 0 },
    weighed,
    excluded: maxBenefitPct === 0,
    unitCapCents: percentFloorOf(unitCents, maxBenefitPct),
    roomCents: 0,
    place: 0,
  };
}

export function gatherLines(items: readonly TicketItem[]): WorkingLines {
  const entered: WorkingLine[] = [];
  const byEan = new Map<string, WorkingLine[]>();
  for (const item of items) {
    const weighed = item.weighed === true || item.grams !== undefined;
    const siblings = byEan.get(item.ean);
    let working = weighed ? undefined : siblings?.find(other => !other.weighed && other.line.unitCents === item.unitCents);
    if (!working) {
      working = openLine(item, weighed);
      entered.push(working);
      if (siblings) siblings.push(working);
      else byEan.set(item.ean, [working]);
    }
    if (item.id < working.line.id) working.line.id = item.id;
    working.line.qty += item.qty;
    working.line.totalCents += item.qty * item.unitCents;
    working.roomCents += item.qty * working.unitCapCents;
  }

  const settled = entered.slice().sort(compareLines);
  settled.forEach((working, place) => (working.place = place));
  return { entered, settled, byEan };
}
