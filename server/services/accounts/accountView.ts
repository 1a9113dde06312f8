import type { ShopperAccount } from '@loyalty/core/api/accounts';
import type { UserRow } from '../../repositories/accountRepository';

export const accountView = (row: UserRow): ShopperAccount => {
  const id = row.accountId ?? row.userId;
  const { favouriteStoreId, preferredCategories, pushOptIn, language, useReceipts } = row;
  return {
    user: {
      id,
      email: row.email as string,
      createdAt: row.createdAt.toISOString(),
      favouriteStoreId,
      preferredCategories,
      pushOptIn,
      language,
      useReceipts,
      hasPassword: row.passwordHash !== null,
    },
    card: row.cardNumber === null ? null : { id: row.userId, userId: id, number: row.cardNumber, status: row.cardStatus },
  };
};
