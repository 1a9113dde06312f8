import { percentFloorOf, spreadCents, sumOf } from '../money';
import { applyOffers } from './applyOffers';
import type { LineShare, PricedTicket, Ticket, TicketVoucher } from './ticket';
import { compareText, gatherLines, type WorkingLine } from './workingLines';

/** By earliest expiry, each whole, and only while what remains is at least its value. */
function pickVouchers(vouchers: readonly TicketVoucher[], totalCents: number): TicketVoucher[] {
  let leftCents = totalCents;
  return vouchers
    .slice()
    .sort((a, b) => compareText(a.expiresAt, b.expiresAt) || b.valueCents - a.valueCents || compareText(a.id, b.id))
    .filter((voucher, index, sorted) => {
      if (voucher.valueCents > leftCents || voucher.id === sorted[index - 1]?.id) return false;
      leftCents -= voucher.valueCents;
      return true;
    });
}

/** Adds `cents` to one share of `lines`, in proportion to what is still due on each. */
function spreadOnto(lines: readonly WorkingLine[], field: Exclude<keyof LineShare, 'dueCents'>, cents: number): void {
  if (cents === 0) return;
  const weights = lines.map(({ share }) => share.dueCents);
  spreadCents(cents, weights).forEach((part, index) => {
    const { share } = lines[index]!;
    share[field] += part;
    if (field !== 'kittyEarnedCents') share.dueCents -= part;
  });
}

/** Prices a ticket for the phone, the basket and the till alike: offers, then vouchers, then the kitty, then earnings. */
export function priceTicket({ items, offers, vouchers = [], kittyCents = 0, earnPct }: Ticket): PricedTicket {
  const { entered, settled, byEan } = gatherLines(items);
  const outcomes = applyOffers(offers, byEan);
  for (const { line, share } of entered) share.dueCents = line.totalCents;

  const lines = entered.map(({ line }) => line);
  const shares = entered.map(({ share }) => share);
  const totalCents = sumOf(lines, line => line.totalCents);
  const discountCents = sumOf(lines, line => line.discountCents);

  const applied = pickVouchers(vouchers, totalCents);
  const voucherCents = sumOf(applied, voucher => voucher.valueCents);
  spreadOnto(settled, 'voucherCents', voucherCents);

  const kittySpentCents = Math.max(0, Math.min(kittyCents, totalCents - voucherCents));
  spreadOnto(settled, 'kittySpentCents', kittySpentCents);

  const eligible = settled.filter(({ excluded }) => !excluded);
  const eligibleCents = sumOf(eligible, ({ share }) => share.dueCents);
  spreadOnto(eligible, 'kittyEarnedCents', percentFloorOf(eligibleCents, earnPct));

  return {
    totals: {
      lines,
      offers: outcomes,
      subtotalCents: totalCents + discountCents,
      discountCents,
      totalCents,
      voucherCents,
      kittySpentCents,
      dueCents: totalCents - voucherCents - kittySpentCents,
      kittyEarnedCents: sumOf(shares, share => share.kittyEarnedCents),
    },
    shares,
    voucherIds: applied.map(voucher => voucher.id),
  };
}
