import { randomBytes } from 'node:crypto';
import type { SelfScanBasket } from '@loyalty/core/api/baskets';
import type { Choice } from '@loyalty/core/api/payments';
import { makeExitCode } from '@loyalty/core/barcodes/shopperCodes';
import type { StoredBasket } from '../../database/tables/baskets';
import type { ShopperTransaction } from '../../database/shopperTransaction';
import { bankCardsOf } from '../../repositories/bankCardRepository';
import { basketById, lockBasket } from '../../repositories/basketRepository';
import { insertTillCode } from '../../repositories/tillCodeRepository';
import { DAY_MS, shifted } from '../../utils/clock';
import { conflict, type Refusal } from '../../utils/refusal';
import { sha256 } from '../../utils/secrets';
import { basketAnswer, foundBasket } from '../baskets/basketAnswer';
import { offerUsesOf } from '../offers/offersAtCheckout';
import { checkChoice } from '../payments/choice';
import { nowMs } from '../platform';
import type { Money } from '../sales/money';
import { priceBasket, priceBooksOf, type Pricer } from '../sales/priceSale';
import { saveSale } from '../sales/sale';
import { checkAmount, itemRecalled } from '../sales/saleItems';
import { openChecksOf } from '../sales/saleView';
import { freezeLines, newExit } from './basketAtTill';
import { claimingSaleOf, exitEndsAt, hasLapsed, isConfirmedFor, openAgain, salePending, saveBasket } from './exitBasket';

type Step = (tx: ShopperTransaction, basket: StoredBasket, pricer: Pricer) => void | Promise<void>;

/** The basket decides when its code dies. The look-up row lasts longer, so that a late shopper does not count among a till's invalid codes. */
const EXIT_LOOKUP_MS = DAY_MS;

const basketClosed = (): Refusal => conflict('basket_closed', 'This basket has been paid or abandoned');

async function answerFor(money: Money, tx: ShopperTransaction, basket: StoredBasket, pricer: Pricer): Promise<SelfScanBasket> {
  const { exit, status } = basket;
  const sale = await claimingSaleOf(tx, basket);
  // From the commit on, the sale holds the offers and the kitty, so pricing the basket again would leave them out.
  const { totals } = sale && sale.status !== 'open' ? sale.quote : await priceBasket(money, pricer, basket, sale);
  const answer = basketAnswer(basket, totals);
  if (!exit) return answer;
  return Object.assign(answer, {
    exitCode: exit.code,
    exitExpiresInMs: exit.code ? Math.max(0, exitEndsAt(exit) - nowMs(money)) : undefined,
    choice: exit.choice,
    confirmed: exit.till !== 'declined' && isConfirmedFor(basket, totals),
    till: exit.till,
    declined: sale?.state.declined,
    checks: exit.till || status === 'paid' ? openChecksOf(basket) : answer.checks,
    receiptId: status === 'paid' ? sale?.id : undefined,
  });
}

/** Does one step on a basket under the lock, and answers with the basket. An exit that has run out is undone first. */
function onBasket(money: Money, userId: string, id: string, step?: Step): Promise<SelfScanBasket> {
  return money.db.forShopper(userId, [lockBasket(userId, id), offerUsesOf(userId)], async (tx, [[row], uses]) => {
    const basket = foundBasket(row);
    const books = await priceBooksOf(money, basket.storeId);
    const pricer = { queries: tx, shopper: tx.shopper, uses, ...books };
    if (hasLapsed(money, basket)) await openAgain(money, tx, basket);
    await step?.(tx, basket, pricer);
    return answerFor(money, tx, basket, pricer);
  });
}

/** A basket that is no longer open, as the phone shows it. */
export const readExitBasket = (money: Money, { userId, id }: StoredBasket): Promise<SelfScanBasket> => onBasket(money, userId, id);

/** Freezes the prices and gives the exit code. Finishing again answers with the same code. */
export async function finishBasket(money: Money, userId: string, id: string): Promise<SelfScanBasket> {
  foundBasket((await money.db.reads.run(basketById(userId, id)))[0]);
  const code = makeExitCode(randomBytes);
  await money.db.writes.run(insertTillCode(sha256(code), userId, shifted(money.clock.now(), EXIT_LOOKUP_MS), null, null));

  return onBasket(money, userId, id, (tx, basket, { shelf }) => {
    if (basket.status === 'awaiting_payment') return;
    if (basket.status !== 'open') throw basketClosed();
    if (basket.lines.length === 0) throw conflict('basket_empty', 'Scan something first');
    const { lines, recalled } = freezeLines(money, basket, shelf);
    if (recalled.length > 0) throw itemRecalled(recalled);
    checkAmount(lines);
    saveBasket(money, tx, basket, { status: 'awaiting_payment', editedAt: money.clock.now(), lines, exit: { ...newExit(money), code } });
  });
}

export const reopenBasket = (money: Money, userId: string, id: string): Promise<SelfScanBasket> =>
  onBasket(money, userId, id, async (tx, basket) => {
    if (basket.status === 'awaiting_payment') await openAgain(money, tx, basket, money.clock.now());
    else if (basket.status !== 'open') throw basketClosed();
  });

/** Records what the shopper agrees to pay, and how. After a decline this is what lets the till try again. */
export const confirmBasket = (
  money: Money,
  userId: string,
  id: string,
  request: Choice & { totalCents: number; dueCents?: number }
): Promise<SelfScanBasket> =>
  onBasket(money, userId, id, async (tx, basket, pricer) => {
    if (basket.status === 'open') throw conflict('basket_not_finished', 'Finish the basket first');
    if (basket.status !== 'awaiting_payment') throw basketClosed();
    if (basket.exit!.till === 'pending') throw salePending();

    const choice = await checkChoice(money, tx, tx.shopper, await tx.run(bankCardsOf(userId)), request);
    const exit = { ...basket.exit!, choice, confirmed: undefined };
    const { totals } = await priceBasket(money, pricer, { ...basket, exit });
    const { totalCents, dueCents } = totals;
    if (request.totalCents !== totalCents || (request.dueCents ?? dueCents) !== dueCents) {
      const asked = await answerFor(money, tx, { ...basket, exit }, pricer);
      throw conflict('quote_changed', `The total is now ${totalCents} cents, with ${dueCents} due`, { basket: asked });
    }

    const sale = await claimingSaleOf(tx, basket);
    if (sale) saveSale(money, tx, { ...sale, state: { ...sale.state, grant: undefined, setAside: undefined, declined: undefined } });
    saveBasket(money, tx, basket, { exit: { ...exit, confirmed: { totalCents, dueCents }, till: sale && 'scanned' } });
  });
