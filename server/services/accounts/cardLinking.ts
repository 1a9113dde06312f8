import { lockShopper, type ShopperTransaction } from '../../database/shopperTransaction';
import {
  claimCardNumber,
  findUser,
  pointEmailAt,
  updateUser,
  userIdOfCard,
  wasCardErased,
  type UserRow,
} from '../../repositories/accountRepository';
import { anyVoucherOrReceiptOf } from '../../repositories/saleRepository';
import { moveSessions } from '../../repositories/sessionRepository';
import { copyShopperRows, deleteShopperRows, tablesWithRowsOf } from '../../repositories/shopperRows';
import { conflict, notFound, type Refusal } from '../../utils/refusal';
import { sha256 } from '../../utils/secrets';
import type { ShopperHooks } from './shopperHooks';

export const unknownCard = (): Refusal => notFound('unknown_card', 'No loyalty card has this number');

const lockLinkableCard = async (tx: ShopperTransaction, cardNumber: string, email: string | null): Promise<UserRow> => {
  const cardUserId = await userIdOfCard(tx, cardNumber);
  const card = cardUserId && (await tx.one(lockShopper(cardUserId))) && (await findUser(tx, cardUserId));
  if (!card) throw unknownCard();
  if (card.email !== null) throw conflict('card_claimed', "This card belongs to another account; ask at the store's desk");

  // A card's number is printed on it for anyone to read, so it cannot be the only key to something of value.
  const isProven =
    card.cardEmail === null
      ? card.kittyBalanceCents === 0 && !(await tx.one(anyVoucherOrReceiptOf(card.userId)))
      : card.cardEmail === email;
  if (!isProven) throw conflict('ask_at_desk', "This card is not registered to your e-mail address; ask at the store's desk");
  return card;
};

/**
 * Moves an account that has no card onto an imported card's row. The card's row stays because sales, vouchers and tills' references
 * already point at it, while an account without a card has little.
 */
export const linkCard = async (
  tx: ShopperTransaction,
  account: UserRow,
  cardNumber: string,
  hooks: readonly ShopperHooks[]
): Promise<UserRow> => {
  // No import brings back a deleted account's card. Whoever still holds it can, and it starts empty.
  if ((await wasCardErased(tx, sha256(cardNumber))) && (await claimCardNumber(tx, cardNumber, account.userId))) {
    return updateUser(tx, account.userId, { cardNumber });
  }
  const card = await lockLinkableCard(tx, cardNumber, account.email);
  const { userId, email, passwordHash, createdAt, favouriteStoreId, preferredCategories, language, useReceipts } = account;

  for (const each of hooks) await each.moving?.(tx, card.userId);
  for (const table of await tablesWithRowsOf(tx, userId)) if (table !== 'events') await copyShopperRows(tx, table, userId, card.userId);
  await deleteShopperRows(tx, userId);
  await pointEmailAt(tx, email as string, card.userId);
  tx.write(moveSessions(userId, card.userId));

  return updateUser(tx, card.userId, {
    ...{ accountId: userId, email, passwordHash, createdAt, favouriteStoreId, preferredCategories, language, useReceipts },
    kittyBalanceCents: card.kittyBalanceCents + account.kittyBalanceCents,
    kittyPendingCents: card.kittyPendingCents + account.kittyPendingCents,
    eventSeq: Math.max(card.eventSeq, account.eventSeq),
  });
};
