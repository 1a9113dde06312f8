import type { ShopperTransaction } from '../../database/shopperTransaction';
import type { ProviderCall } from '../../database/tables/money';
import { type SaleHead, saleHeadOf, saleOf } from '../../repositories/saleRepository';
import { habitsOf, type HabitsRow } from '../offers/offersAtCheckout';
import { checkOutcome, orUnknown, sendCall } from '../provider/askProvider';
import type { ProviderOutcome } from '../provider/paymentProvider';
import { type Money, providerOf } from '../sales/money';
import { type Sale, saleFrom } from '../sales/sale';
import type { SeenSale } from '../sales/seenSale';
import { applyOutcome } from './applyOutcome';

interface Recorded {
  sale: Sale;
  next: ProviderCall[];
}

interface Running {
  ask?: typeof sendCall;
  /** What the transaction that saved the calls had read. If the shopper is still as it left them, nothing is read again. */
  seen?: Pick<SeenSale, 'shopper' | 'habits'>;
}

/** Whoever first brings a call's final outcome applies it. The others find the key gone, and change nothing. */
function recordOutcome(money: Money, known: Sale, key: string, outcome: ProviderOutcome, seen: Running['seen']): Promise<Recorded> {
  const { userId, id } = known;
  const record = async (tx: ShopperTransaction, { status, state }: SaleHead, habits: readonly HabitsRow[]): Promise<Recorded> => {
    const call = state.calls?.find(each => each.key === key);
    if (!call) return { sale: saleFrom((await tx.one(saleOf(userId, id)))!), next: [] };
    // A quote cannot change while a call is under way, so the one in hand is not read again.
    const sale = { ...known, status, state };
    return { sale, next: await applyOutcome(money, tx, sale, call, outcome, habits) };
  };
  const underLock = (): Promise<Recorded> =>
    money.db.forShopper(userId, [saleHeadOf(userId, id), habitsOf(userId)], (tx, [[head], habits]) => record(tx, head!, habits));
  return seen ? money.db.forSeenShopper(seen.shopper, tx => record(tx, known, seen.habits), underLock) : underLock();
}

/** Puts saved calls to the provider, outside any transaction, and then those that follow from them. Answers with the sale after. */
export async function runCalls(
  money: Money,
  saved: Sale,
  calls: readonly ProviderCall[],
  { ask = sendCall, seen }: Running = {}
): Promise<Sale> {
  let sale = saved;
  for (const call of calls) {
    const outcome = await orUnknown(money.log, async () => checkOutcome(call, await ask(providerOf(money), saved.id, call)));
    const recorded = await recordOutcome(money, sale, call.key, outcome, sale === saved ? seen : undefined);
    sale = recorded.next.length > 0 ? await runCalls(money, recorded.sale, recorded.next) : recorded.sale;
  }
  return sale;
}
