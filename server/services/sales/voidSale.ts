import type { TillSale } from '@loyalty/core/api/till';
import { shrinkParts } from '@loyalty/core/instalments';
import { sumOf } from '@loyalty/core/money';
import type { ProviderCall } from '../../database/tables/money';
import type { ShopperTransaction } from '../../database/shopperTransaction';
import { saleOf } from '../../repositories/saleRepository';
import { conflict, type Refusal } from '../../utils/refusal';
import { basketOfSale, saveBasket } from '../basketExit/exitBasket';
import { runCalls } from '../payments/runCalls';
import { attemptInFlight, refundableOf, startHoldRelease, startRefunds } from '../payments/startCalls';
import { todayOf } from '../platform';
import { replacePdf } from '../receipts/receipts';
import type { Till } from '../tills/tillKeyService';
import type { Money } from './money';
import { spendableCentsOf } from './priceSale';
import { isCharging, newSale, owedOn, type Sale, saleFrom, saveSale } from './sale';
import { bindSale, tillTransactionId } from './saleLookup';
import { tellPhone, tillSaleOf } from './saleView';
import { addSavings, giveBackOffersAndVouchers, postToKitty, release } from './settlement';

const refundInstead = (reason: string, message: string): Refusal => conflict('void_refused', `${message}; refund it instead`, { reason });

async function undoPaidSale(money: Money, tx: ShopperTransaction, sale: Sale): Promise<ProviderCall[]> {
  const { commit, refunds, payment } = sale.state;
  const { totals } = sale.quote;
  if (commit!.day !== todayOf(money)) throw refundInstead('other_day', 'A sale can be voided only on its own day');
  if (refunds) throw refundInstead('refunded', 'Part of this sale has been refunded');
  if (spendableCentsOf(tx.shopper) < totals.kittyEarnedCents) throw refundInstead('earnings_spent', 'What this sale earned has been spent');
  if (isCharging(sale.state)) throw attemptInFlight();

  giveBackOffersAndVouchers(tx, sale);
  await postToKitty(money, tx, sale, sale.storeId, [
    ['reversal', -totals.kittyEarnedCents],
    ['reversal', totals.kittySpentCents],
  ]);
  addSavings(tx, commit!.day, -totals.discountCents - totals.voucherCents, -totals.kittyEarnedCents);
  if (payment) payment.parts = shrinkParts(payment.parts, owedOn(sale.state));
  const capturedCents = sumOf(refundableOf(sale.state), capture => capture.leftCents);
  return [...startRefunds(money, sale, capturedCents), ...startHoldRelease(money, sale)];
}

/** Undoes a sale in any state. A pending one is freed at once, and recovery gives back whatever the provider turns out to have taken. */
export async function voidSale(money: Money, till: Till, ref: string): Promise<TillSale> {
  const id = tillTransactionId(till, 'sale', ref);
  const userId = await bindSale(money, till, id, null);
  if (!userId) return tillSaleOf({ ...newSale('', id, till), status: 'voided' });

  const { sale, calls } = await money.db.forShopper(userId, [saleOf(userId, id)], async (tx, [[row]]) => {
    const sale = saleFrom(row!);
    if (sale.status === 'voided') return { sale, calls: [] };

    const wasPaid = sale.status === 'paid';
    const calls = wasPaid ? await undoPaidSale(money, tx, sale) : [];
    if (sale.status === 'pending') release(tx, sale);
    const basket = wasPaid ? undefined : await basketOfSale(tx, sale);
    if (basket) saveBasket(money, tx, basket, { status: 'open', exit: null });
    sale.status = 'voided';
    sale.state.declined = undefined;
    await replacePdf(tx, sale);
    saveSale(money, tx, sale);
    tellPhone(money, tx, sale, 'voided');
    return { sale, calls };
  });
  return tillSaleOf(await runCalls(money, sale, calls));
}
