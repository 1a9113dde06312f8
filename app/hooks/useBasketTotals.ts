import type { SelfScanBasket } from '@loyalty/core/api/baskets';
import type { Choice } from '@loyalty/core/api/payments';
import type { Totals } from '@loyalty/core/api/totals';
import { ticketItemsOf } from '@loyalty/core/basket/lines';
import { sumOf } from '@loyalty/core/money';
import { priceTicket } from '@loyalty/core/pricing/priceTicket';
import { DEFAULT_EARN_PCT } from '@loyalty/core/pricing/ticket';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/servicesContext';
import { useCardBlocked } from './useAccount';
import { useBasket } from './useBasket';
import { useTicketOffers } from './useOffers';
import type { KnownPayMeans } from './usePayChoice';

function useEarnPct(): number {
  const earnPct = useStore(useServices().clock.store, state => state.settings?.earnPct ?? DEFAULT_EARN_PCT);
  return useCardBlocked() ? 0 : earnPct;
}

/** The open basket, priced on the phone by the function that the server and the till use. */
export function useBasketTotals(): Totals {
  const lines = useBasket(state => state.lines);
  const offers = useTicketOffers();
  const blocked = useCardBlocked();
  const earnPct = useEarnPct();
  return useMemo(
    () => priceTicket({ items: ticketItemsOf(lines), offers: blocked ? [] : offers, earnPct }).totals,
    [lines, offers, blocked, earnPct]
  );
}

const spendingOf = (choice?: Choice): string => [Boolean(choice?.useKitty), ...[...(choice?.voucherIds ?? [])].sort()].join();

/** A finished basket's totals under a choice. Its lines and offers are the server's; only vouchers and kitty are worked out here. */
export function useTotalsWithChoice(basket: SelfScanBasket, choice: Choice, means: KnownPayMeans): Totals {
  const earnPct = useEarnPct();
  if (spendingOf(basket.choice) === spendingOf(choice)) return basket;
  const { voucherCents, kittySpentCents, dueCents, kittyEarnedCents } = priceTicket({
    items: basket.lines.map(line => ({ maxBenefitPct: 100, ...line, qty: 1, unitCents: line.totalCents, weighed: true })),
    offers: [],
    vouchers: means.vouchers.filter(voucher => choice.voucherIds?.includes(voucher.id)),
    kittyCents: choice.useKitty ? means.kittyCents : 0,
    earnPct,
  }).totals;
  const fromOffers = sumOf(basket.offers, offer => offer.kittyCents);
  return { ...basket, voucherCents, kittySpentCents, dueCents, kittyEarnedCents: kittyEarnedCents + fromOffers };
}
