import { nextTryOf } from '@loyalty/core/instalments';
import type { CallTarget, ProviderCall } from '../../database/tables/money';
import { type BankCardRow, bankCardsOf } from '../../repositories/bankCardRepository';
import { type DueSales, saleOf, salesToDebit, salesToRecover } from '../../repositories/saleRepository';
import type { Job } from '../../utils/job';
import { nowMs, todayOf } from '../platform';
import { recoverCall } from '../provider/askProvider';
import type { Money } from '../sales/money';
import { isCharging, type Sale, saleFrom, saveSale } from '../sales/sale';
import { runCalls } from './runCalls';
import { CALL_LEASE_MS, startCall } from './startCalls';

/** How many sales a process works on side by side. They spend their time waiting for the provider. */
const BATCH = 64;

function startDueDebit(money: Money, sale: Sale, cards: readonly BankCardRow[]): ProviderCall[] {
  const { payment } = sale.state;
  const today = todayOf(money);
  const part = payment?.parts.find(each => (nextTryOf(each) ?? '9999') <= today);
  if (!payment || !part || isCharging(sale.state)) return [];

  const { providerToken } = cards.find(card => card.id === payment.cardId)!;
  const target: CallTarget = payment.hold ? { kind: 'capture', of: payment.hold } : { kind: 'charge', providerToken };
  return [startCall(money, sale, { purpose: 'debit', ...target, amountCents: part.amountCents, parts: [part.index] })];
}

/** Takes the lease on what is due, under the shopper's lock, so that of several processes only one finds anything to do. */
async function workOn(money: Money, userId: string, id: string): Promise<void> {
  const { sale, stale, debits } = await money.db.forShopper(userId, [saleOf(userId, id), bankCardsOf(userId)], (tx, [[row], cards]) => {
    const sale = saleFrom(row!);
    const now = nowMs(money);
    const stale = sale.state.calls?.filter(call => call.askAt <= now) ?? [];
    for (const call of stale) call.askAt = now + CALL_LEASE_MS;
    const debits = startDueDebit(money, sale, cards);
    saveSale(money, tx, sale);
    return { sale, stale, debits };
  });
  await runCalls(money, await runCalls(money, sale, stale, { ask: recoverCall }), debits);
}

function dueSalesJob(money: Money, name: string, dueSales: DueSales): Job {
  return {
    name,
    everySeconds: 2,
    async runDue() {
      if (!money.provider) return 0;
      const due = await money.db.run(dueSales(money.clock.now(), BATCH));
      const results = await Promise.allSettled(due.map(({ userId, id }) => workOn(money, userId, id)));
      const failures = results.filter(result => result.status === 'rejected');
      for (const { reason } of failures) money.log.error({ err: reason, job: name }, 'work on a sale failed');
      return due.length - failures.length;
    },
  };
}

/** Two jobs, so that the day's debits, which all fall due at midnight, never keep a pending sale waiting. */
export const paymentJobs = (money: Money): Job[] => [
  dueSalesJob(money, 'payment recovery', salesToRecover),
  dueSalesJob(money, 'debits', salesToDebit),
];
