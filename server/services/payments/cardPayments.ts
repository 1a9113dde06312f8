import { randomUUID } from 'node:crypto';
import type { CardPayment } from '@loyalty/core/api/payments';
import { isOverdue, isUnpaid, outstandingOf, overdueOf } from '@loyalty/core/instalments';
import { sumOf } from '@loyalty/core/money';
import { bankCardsOf } from '../../repositories/bankCardRepository';
import { debtPage, paymentPage, saleOf } from '../../repositories/saleRepository';
import type { Page } from '../../utils/paging';
import { conflict, declined, notFound } from '../../utils/refusal';
import { todayOf } from '../platform';
import { newestFirst, readNewestCursor, saleKeyOf } from '../receipts/newestFirst';
import type { StoreBook } from '../reference/storeBook';
import { type Money, providerOf } from '../sales/money';
import { hasReceipt, isCharging, owedOn, type Sale, saleFrom, saveSale } from '../sales/sale';
import { usableCard } from './choice';
import { runCalls } from './runCalls';
import { attemptInFlight, startCall } from './startCalls';

function statusOf({ status, state, quote }: Sale): CardPayment['status'] {
  const givenBackCents = sumOf(state.refunds ?? [], refund => refund.debtReducedCents + refund.cardCents);
  if (status === 'voided' || givenBackCents === quote.totals.dueCents) return 'refunded';
  if (state.payment!.parts.some(part => part.status === 'failed')) return 'failed';
  return owedOn(state) > 0 ? 'scheduled' : 'captured';
}

function cardPaymentOf(money: Money, stores: StoreBook, sale: Sale): CardPayment {
  const { id, storeId, state } = sale;
  const { mode, deferDays, cardId, parts } = state.payment!;
  return {
    id,
    basketId: state.basketId ?? null,
    receiptId: id,
    storeId,
    storeName: stores.byId(storeId)?.name ?? '',
    createdAt: new Date(state.commit!.at).toISOString(),
    amountCents: sale.quote.totals.dueCents,
    mode,
    deferDays: deferDays ?? null,
    status: statusOf(sale),
    paymentMethodId: cardId ?? null,
    outstandingCents: outstandingOf(parts),
    overdueCents: overdueOf(parts, todayOf(money)),
    inFlight: isCharging(state),
    instalments: parts.map(({ failedTries: _, ...instalment }) => ({ paymentId: id, ...instalment })),
  };
}

export async function listPayments(money: Money, userId: string, query: { cursor?: string; open?: boolean }): Promise<Page<CardPayment>> {
  const stores = await money.reference.stores();
  const rows = await money.db.run((query.open ? debtPage : paymentPage)(userId, ...readNewestCursor(query.cursor)));
  return newestFirst(rows, saleKeyOf, row => cardPaymentOf(money, stores, saleFrom(row)));
}

/** Pays what is overdue or, if nothing is, all that remains. A repeat with the same `opId` answers with the first one's result. */
export async function payNow(
  money: Money,
  userId: string,
  id: string,
  request: { opId?: string; paymentMethodId?: string; amountCents?: number }
): Promise<CardPayment> {
  const requestId = request.opId ?? randomUUID();
  const resultIn = ({ state }: Sale): boolean | undefined => state.payment!.payNows?.find(([opId]) => opId === requestId)?.[1];

  const begun = await money.db.forShopper(userId, [saleOf(userId, id), bankCardsOf(userId)], (tx, [[row], cards]) => {
    if (!row?.state.payment || !hasReceipt(row)) throw notFound('payment_not_found', 'There is no such payment');
    const sale = saleFrom(row);
    const first = sale.state.calls?.filter(call => call.requestId === requestId) ?? [];
    if (first.length > 0 || resultIn(sale) !== undefined) return { sale, calls: first };
    if (isCharging(sale.state)) throw attemptInFlight();

    const today = todayOf(money);
    const { parts, cardId } = row.state.payment;
    const overdue = parts.filter(part => isOverdue(part, today));
    const paying = overdue.length > 0 ? overdue : parts.filter(isUnpaid);
    if (paying.length === 0) throw conflict('nothing_to_pay', 'Nothing is left to pay');
    const amountCents = outstandingOf(paying);
    if ((request.amountCents ?? amountCents) !== amountCents)
      throw conflict('quote_changed', `${amountCents} cents would now be taken`, { amountCents });
    providerOf(money);
    const { providerToken } = usableCard(cards, request.paymentMethodId ?? cardId, today);
    const charge = { kind: 'charge', providerToken, amountCents } as const;
    const call = startCall(money, sale, { purpose: 'pay_now', ...charge, parts: paying.map(part => part.index), requestId });
    saveSale(money, tx, sale);
    return { sale, calls: [call] };
  });

  const sale = await runCalls(money, begun.sale, begun.calls);
  if (resultIn(sale) === false) throw declined('declined', 'The card was declined', { reason: 'card_declined' });
  return cardPaymentOf(money, await money.reference.stores(), sale);
}
