import type { Voucher } from '@loyalty/core/api/kitty';
import type { Day } from '@loyalty/core/calendar';
import { statement } from '../database/statement';
import { PAGE_LIMIT } from '../utils/paging';

/** `$2` is today in every statement that uses this. A voucher needs no job to expire. */
const VOUCHERS = `
  select id, label, value_cents, expires_at, created_at,
    case when sale_id is not null then 'used' when expires_at < $2 then 'expired' else 'available' end as status
  from vouchers where user_id = $1`;

export const vouchersById = statement<[userId: string, today: Day, ids: string[]], Voucher>(`${VOUCHERS} and id = any($3)`);

export const voucherPage = statement<
  [userId: string, today: Day, status: Voucher['status'] | null, beforeAt: string, beforeId: string],
  Voucher & { createdAt: Date }
>(`
  select id, label, value_cents, expires_at, created_at, status from (${VOUCHERS}) as own
  where status = coalesce($3, status) and (created_at, id) < ($4, $5) order by created_at desc, id desc ${PAGE_LIMIT}`);

/** With no sale, the vouchers are available again. */
export const assignVouchers = statement<[userId: string, ids: string[], saleId: string | null]>(
  'update vouchers set sale_id = $3 where user_id = $1 and id = any($2)'
);
