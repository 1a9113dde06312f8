import type { ProviderCall } from '../../database/tables/money';
import { saleHeadOf, saleOf } from '../../repositories/saleRepository';
import { habitsOf } from '../offers/offersAtCheckout';
import { checkOutcome, orUnknown, sendCall } from '../provider/askProvider';
import type { ProviderOutcome } from '../provider/paymentProvider';
import { type Money, providerOf } from '../sales/money';
import { type Sale, saleFrom } from '../sales/sale';
import { applyOutcome } from './applyOutcome';

/** Whoever first brings a call's final outcome applies it. The others find the key gone, and change nothing. */
function recordOutcome(money: Money, known: Sale, key: string, outcome: ProviderOutcome): Promise<{ sale: Sale; next: ProviderCall[] }> {
  const { userId, id } = known;
  return money.db.forShopper(userId, [saleHeadOf(userId, id), habitsOf(userId)], async (tx, [[head], habits]) => {
    const call = head!.state.calls?.find(each => each.key === key);
    if (!call) return { sale: saleFrom((await tx.one(saleOf(userId, id)))!), next: [] };
    // A quote cannot change while a call is under way, so the one in hand is not read again.
    const sale = { ...known, status: head!.status, state: head!.state };
    return { sale, next: await applyOutcome(money, tx, sale, call, outcome, habits) };
  });
}

/** Puts saved calls to the provider, outside any transaction, and then those that follow from them. Answers with the sale after. */
export async function runCalls(money: Money, saved: Sale, calls: readonly ProviderCall[], ask = sendCall): Promise<Sale> {
  let sale = saved;
  for (const call of calls) {
    const outcome = await orUnknown(money.log, async () => checkOutcome(call, await ask(providerOf(money), saved.id, call)));
    const recorded = await recordOutcome(money, sale, call.key, outcome);
    sale = recorded.next.length > 0 ? await runCalls(money, recorded.sale, recorded.next) : recorded.sale;
  }
  return sale;
}
