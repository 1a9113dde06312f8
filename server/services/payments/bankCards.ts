import { randomUUID } from 'node:crypto';
import type { BankCard, TokenizedCard } from '@loyalty/core/api/payments';
import type { Day } from '@loyalty/core/calendar';
import {
  type BankCardRow,
  bankCardsOf,
  claimProviderToken,
  deleteBankCard,
  insertBankCard,
  makeDefaultBankCard,
  releaseProviderToken,
} from '../../repositories/bankCardRepository';
import { saleOf, unsettledSalesOf } from '../../repositories/saleRepository';
import { badRequest, conflict } from '../../utils/refusal';
import { sha256 } from '../../utils/secrets';
import { todayOf } from '../platform';
import { type Money, providerOf } from '../sales/money';
import { isCharging, owedOn, saleFrom, saveSale } from '../sales/sale';
import { cardNotFound, isExpired } from './choice';
import { runCalls } from './runCalls';
import { attemptInFlight, startHoldRelease } from './startCalls';
import { killTokens } from './tokens';

const MAX_BANK_CARDS = 20;

const bankCardOf = ({ providerToken: _, ...card }: BankCardRow, today: Day): BankCard => ({ ...card, expired: isExpired(card, today) });

export async function listBankCards(money: Money, userId: string): Promise<{ items: BankCard[] }> {
  return { items: (await money.db.run(bankCardsOf(userId))).map(card => bankCardOf(card, todayOf(money))) };
}

/** Adding a card that the shopper already has answers with that card. */
export async function addBankCard(money: Money, userId: string, tokenized: TokenizedCard): Promise<BankCard> {
  const { providerToken, last4, brand, expMonth, expYear } = tokenized;
  if (!providerOf(money).acceptsToken(providerToken)) throw badRequest('card_invalid', "This is not a token of the payment provider's");
  const owner = await money.db.one(claimProviderToken(sha256(providerToken), userId));

  return money.db.forShopper(userId, [bankCardsOf(userId)], (tx, [cards]) => {
    const known = cards.find(card => card.providerToken === providerToken);
    if (known) return bankCardOf(known, todayOf(money));
    if (owner?.userId !== userId) throw conflict('card_taken', 'This card token belongs to another shopper');
    if (cards.length >= MAX_BANK_CARDS) throw conflict('too_many_cards', `A shopper can keep ${MAX_BANK_CARDS} bank cards`);

    const card = { id: randomUUID(), ...tokenized, isDefault: cards.length === 0 };
    tx.write(insertBankCard(userId, card.id, providerToken, last4, brand, expMonth, expYear, card.isDefault, money.clock.now()));
    return bankCardOf(card, todayOf(money));
  });
}

export const makeDefault = (money: Money, userId: string, id: string): Promise<BankCard> =>
  money.db.forShopper(userId, [bankCardsOf(userId)], (tx, [cards]) => {
    const card = cards.find(each => each.id === id);
    if (!card) throw cardNotFound();
    if (!card.isDefault) {
      tx.write(makeDefaultBankCard(userId, id));
      killTokens(tx);
    }
    return bankCardOf({ ...card, isDefault: true }, todayOf(money));
  });

/** The debts that the card backs move to the default card or, failing that, the newest one that has not expired. */
export async function removeBankCard(money: Money, userId: string, id: string): Promise<void> {
  const moved = await money.db.forShopper(userId, [bankCardsOf(userId), unsettledSalesOf(userId)], async (tx, [cards, unsettled]) => {
    const card = cards.find(each => each.id === id);
    if (!card) throw cardNotFound();
    const others = cards.filter(each => each !== card);
    const valid = others.filter(each => !isExpired(each, todayOf(money)));
    const heir = valid.find(each => each.isDefault) ?? valid.at(-1);

    const moved = [];
    for (const { id: saleId, state } of unsettled) {
      const backs = state.payment?.cardId === id;
      const isSentTo = state.calls?.some(call => 'providerToken' in call && call.providerToken === card.providerToken);
      if (isSentTo || (backs && isCharging(state))) throw attemptInFlight();
      if (!backs || owedOn(state) === 0) continue;
      if (!heir) throw conflict('card_backs_debt', 'This card still has payments to make; add another card or pay them first');

      const sale = saleFrom((await tx.one(saleOf(userId, saleId)))!);
      sale.state.payment!.cardId = heir.id;
      moved.push({ sale, calls: startHoldRelease(money, sale) });
      saveSale(money, tx, sale);
    }

    const nextDefault = card.isDefault && (heir ?? others.at(-1));
    if (nextDefault) tx.write(makeDefaultBankCard(userId, nextDefault.id));
    tx.write(deleteBankCard(userId, id));
    tx.write(releaseProviderToken(sha256(card.providerToken)));
    killTokens(tx);
    return moved;
  });
  await Promise.all(moved.map(({ sale, calls }) => runCalls(money, sale, calls)));
}
