import type { QuoteRequest, TillSale } from '@loyalty/core/api/till';
import type { ShopperTransaction } from '../../database/shopperTransaction';
import type { StoredBasket } from '../../database/tables/baskets';
import { saleOf } from '../../repositories/saleRepository';
import { badRequest, conflict, isShopperGone } from '../../utils/refusal';
import { digestOf } from '../../utils/secrets';
import { basketOfSale, salePending } from '../basketExit/exitBasket';
import { claimExitCode, correctBasket, takeLiveBasket } from '../basketExit/basketAtTill';
import { offerUsesOf } from '../offers/offersAtCheckout';
import { todayOf } from '../platform';
import type { Shelf } from '../reference/shelf';
import type { Till } from '../tills/tillKeyService';
import type { Money } from './money';
import { claimToken, identifyCode, type PresentedCode, unknownCode } from './presentedCode';
import { choiceOf, priceBooksOf, priceItems, repriceSale } from './priceSale';
import { newSale, type Sale, saleFrom, saveSale } from './sale';
import { resolveTillLines, saleItemsOf } from './saleItems';
import { bindSale, refUsed, saleNotFound, tillTransactionId, withShopperOfSale } from './saleLookup';
import { tillSaleOf } from './saleView';
import { onSale, type SeenSale, seeSale } from './seenSale';

const codeNeeded = (): Error => badRequest('code_needed', "A new sale needs the shopper's code");

/** Applies a code to the sale, and answers with the basket that the sale then holds. */
async function present(
  money: Money,
  tx: ShopperTransaction,
  sale: Sale,
  presented: PresentedCode | undefined,
  request: QuoteRequest,
  shelf: Shelf
): Promise<StoredBasket | undefined> {
  if (presented?.kind === 'exit') return claimExitCode(money, tx, sale, presented.code, shelf, request.takeOver === true);
  if (presented?.kind === 'token') claimToken(money, tx, sale, presented);
  if (presented?.kind === 'loyalty') {
    if (tx.shopper.cardNumber !== presented.code) throw unknownCode();
    sale.state.setAside = sale.state.grant ?? sale.state.setAside;
    sale.state.grant = undefined;
  }
  if (request.basket && (presented || !sale.state.basketId)) return takeLiveBasket(money, tx, sale, shelf, request.takeOver === true);
  return basketOfSale(tx, sale);
}

/** Opens a sale, or replaces its code or its lines, and prices it. */
export async function quoteSale(money: Money, till: Till, ref: string, request: QuoteRequest): Promise<TillSale> {
  const id = tillTransactionId(till, 'sale', ref);
  const digest = digestOf(JSON.stringify(request), 16);
  const books = await priceBooksOf(money, till.storeId);
  const presented = request.code === undefined ? undefined : await identifyCode(money, request.code);

  const quoteFor = async (userId: string | null | undefined, known?: SeenSale): Promise<TillSale> => {
    if (userId === null) throw refUsed();
    if (userId === undefined) throw presented ? unknownCode(presented.kind) : codeNeeded();

    const quote = async (tx: ShopperTransaction, seen: SeenSale): Promise<TillSale> => {
      const { sale = newSale(userId, id, till), uses } = seen;
      if (sale.status !== 'open') {
        if (sale.state.request === digest) return tillSaleOf(sale);
        throw sale.status === 'pending' ? salePending() : refUsed();
      }
      if (presented?.userId && presented.userId !== userId) throw conflict('other_shopper', 'This sale is open for another shopper');
      if (!seen.sale && !presented) throw codeNeeded();

      const pricedWith = { edition: books.offers.edition, day: todayOf(money) };
      const basket = await present(money, tx, sale, presented, request, books.shelf);
      const pricer = { shelf: books.shelf, offers: books.offers, queries: tx, shopper: tx.shopper, uses };
      // A correction can give lines new ids, so one that names the old ones cannot be applied twice.
      if (basket && request.lines?.length && sale.state.request !== digest) correctBasket(money, tx, basket, request.lines, books.shelf);
      if (request.lines && !basket) {
        const items = saleItemsOf(resolveTillLines(request.lines, books.shelf, money.settings.scaleTemplates), books.shelf);
        sale.quote = await priceItems(money, pricer, items, choiceOf(tx.shopper, sale, undefined));
      } else {
        sale.quote = await repriceSale(money, pricer, sale, basket);
      }
      sale.state.request = digest;
      saveSale(money, tx, sale);
      tx.afterCommit(() => money.recentSales.set(id, Object.assign(seen, { sale, pricedWith })));
      return tillSaleOf(sale, basket);
    };
    return onSale(money, userId, id, quote, known);
  };

  if (!presented?.userId) return withShopperOfSale(money, id, quoteFor);
  const [userId, known] = await Promise.all([bindSale(money, till, id, presented.userId), seeSale(money, presented.userId, id)]);
  return quoteFor(userId, known).catch(error => Promise.reject(isShopperGone(error) ? unknownCode(presented.kind) : error));
}

/** A sale's current state. An open one is priced afresh, since the shopper may have confirmed a choice since its quote. */
export async function readSale(money: Money, till: Till, ref: string): Promise<TillSale> {
  const id = tillTransactionId(till, 'sale', ref);
  const books = await priceBooksOf(money, till.storeId);
  return withShopperOfSale(money, id, async userId => {
    if (userId === undefined) throw saleNotFound();
    if (userId === null) return tillSaleOf({ ...newSale('', id, till), status: 'voided' });

    return money.db.forShopper(userId, [saleOf(userId, id), offerUsesOf(userId)], async (tx, [[row], uses]) => {
      if (!row) throw saleNotFound();
      const sale = saleFrom(row);
      if (sale.status !== 'open') return tillSaleOf(sale);
      const basket = await basketOfSale(tx, sale);
      sale.quote = await repriceSale(money, { ...books, queries: tx, shopper: tx.shopper, uses }, sale, basket);
      return tillSaleOf(sale, basket);
    });
  });
}
