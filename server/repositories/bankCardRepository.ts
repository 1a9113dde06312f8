import { statement } from '../database/statement';
import type { BankCardsTable } from '../database/tables/money';

export type BankCardRow = Omit<BankCardsTable, 'userId' | 'createdAt'>;

const COLUMNS = 'id, provider_token, last4, brand, exp_month, exp_year, is_default';

export const bankCardsOf = statement<[userId: string], BankCardRow>(
  `select ${COLUMNS} from bank_cards where user_id = $1 order by created_at, id`
);

export const insertBankCard = statement<
  [userId: string, id: string, token: string, last4: string, brand: string, month: number, year: number, isDefault: boolean, at: Date]
>(`insert into bank_cards (user_id, ${COLUMNS}, created_at) values ($1, $2, $3, $4, $5, $6, $7, $8, $9)`);

export const makeDefaultBankCard = statement<[userId: string, id: string]>(
  'update bank_cards set is_default = (id = $2) where user_id = $1'
);

export const deleteBankCard = statement<[userId: string, id: string]>('delete from bank_cards where user_id = $1 and id = $2');

/** Answers with the shopper who had the token first. */
export const claimProviderToken = statement<[tokenHash: Buffer, userId: string], { userId: string }>(`
  insert into bank_card_lookup (token_hash, user_id) values ($1, $2)
  on conflict (token_hash) do update set user_id = bank_card_lookup.user_id returning user_id`);

export const releaseProviderToken = statement<[tokenHash: Buffer]>('delete from bank_card_lookup where token_hash = $1');

export const moveProviderToken = statement<[tokenHash: Buffer, toUserId: string]>(
  'update bank_card_lookup set user_id = $2 where token_hash = $1'
);
