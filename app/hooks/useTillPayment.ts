import type { Choice, LatestSale } from '@loyalty/core/api/payments';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/servicesContext';
import { FIRST_CHOICE, spendsSomething } from '../utils/payChoice';
import { useCardBlocked } from './useAccount';
import { useRefresh } from './useApi';
import { useBrightScreen } from './useBrightScreen';
import { useHeldFor } from './useHeldFor';
import { useInView } from './useInView';
import { useLatestSale } from './useLatestSale';
import { useOnline } from './useOnline';
import { usePayChoice, type PayChoice } from './usePayChoice';
import { usePayToken } from './usePayToken';
import { useShopperEvents } from './useShopperEvents';

/** What the till is shown. Every kind but the first two is the loyalty barcode, with the reason for it. */
export type ShownCode =
  | { kind: 'token'; token: string; secondsLeft: number }
  | { kind: 'preparing' }
  | { kind: 'loyalty' | 'offline' | 'locked' | 'idle' | 'blocked' }
  | { kind: 'refused'; error: unknown };

export interface TillPayment extends PayChoice {
  code: ShownCode;
  /** A sale that is paid, declined or waiting for the bank. It takes the place of the code. */
  outcome?: LatestSale;
  /** Where a sale that is under way stands: the till has this choice, has an earlier one, or cancelled. */
  till?: 'has_code' | 'has_earlier_choice' | 'voided';
  loyaltyOnly: boolean;
  setLoyaltyOnly(value: boolean): void;
  /** Leaves an outcome, a pause or the lock behind, and gets a fresh code. */
  showAgain(): void;
}

const IDLE_MS = 5 * 60_000;
const PATIENCE_MS = 4_000;
/** How far the phone's idea of the server's time may be out. */
const CLOCK_SLACK_MS = 5_000;

export const useTillPayment = (start: Partial<Choice>): TillPayment => {
  const { clock, preferences, onFault } = useServices();
  const blocked = useCardBlocked();
  const online = useOnline();
  const inView = useInView();
  const refresh = useRefresh();
  const { choice, setChoice, means } = usePayChoice({ ...FIRST_CHOICE, ...start });
  const [loyaltyOnly, setLoyaltyOnly] = useState(false);
  const [round, setRound] = useState(0);
  const [openedAt] = useState(() => clock.now());
  const [paid, setPaid] = useState<LatestSale>();
  const [atTill, setAtTill] = useState<{ choiceKey?: string; voided?: true }>();
  // The lock is not asked for while there is plainly no network. Once tokens are being asked for, they go on being asked for.
  const [reached, setReached] = useState(online);
  if (online && !reached) setReached(true);

  const choiceKey = JSON.stringify(choice);
  const idle = useHeldFor(inView && `${round} ${loyaltyOnly} ${choiceKey}`, IDLE_MS);
  const { sale, happenedHere, dismiss } = useLatestSale({ watch: inView && !idle });
  // Paid is only ever said of a sale that ended in front of the shopper. An earlier one would pass for this one.
  if (!paid && sale?.status === 'paid' && happenedHere) setPaid(sale);
  const outcome = paid ?? (sale?.status === 'pending' || sale?.status === 'declined' ? sale : undefined);

  const wantsToken = !loyaltyOnly && !blocked && (!means.ready || spendsSomething(choice));
  const active = wantsToken && inView && !idle && !outcome;
  const token = usePayToken(active && reached && means.ready ? choice : undefined, round);
  const slow = useHeldFor(active && token.status === 'fetching' && 'fetching', PATIENCE_MS);
  useBrightScreen(!idle && !outcome);

  useShopperEvents(event => {
    if (event.kind !== 'sale' || event.basketId || Date.parse(event.createdAt) < openedAt - CLOCK_SLACK_MS) return;
    if (event.status === 'paid') setPaid({ status: 'paid', receiptId: event.receiptId });
    if (event.status === 'voided' && paid && paid.receiptId === event.receiptId) {
      setPaid(undefined);
      setChoice(FIRST_CHOICE);
    }
    setAtTill(
      event.status === 'open' && token.status === 'live' ? { choiceKey } : event.status === 'voided' ? { voided: true } : undefined
    );
    // The token that the till took is of no use to another sale, or to a second try.
    if (event.status === 'voided' || event.status === 'declined') setRound(count => count + 1);
  });

  useEffect(() => {
    if (paid) dismiss(paid);
  }, [paid, dismiss]);

  // A refusal means that the cards, vouchers or credit are not what the phone thought; knowing them settles the choice.
  const refused = token.status === 'refused';
  useEffect(() => {
    if (refused) void refresh('GET /payment-methods', 'GET /vouchers', 'GET /payments/credit');
  }, [refused, refresh]);

  // The debit date must be the server's, and no event tells of a loyalty card that was blocked or freed at the desk.
  useEffect(() => void Promise.all([clock.sync(), preferences.refresh()]).catch(onFault), [refused, clock, preferences, onFault]);

  const shownCode = (): ShownCode => {
    if (blocked) return { kind: 'blocked' };
    if (!online && !loyaltyOnly) return { kind: 'offline' };
    if (!wantsToken) return { kind: 'loyalty' };
    if (idle) return { kind: 'idle' };
    if (token.status === 'live') return { kind: 'token', token: token.token, secondsLeft: token.secondsLeft };
    if (token.status === 'refused') return { kind: 'refused', error: token.error };
    if (token.status === 'locked') return { kind: 'locked' };
    return { kind: slow || token.status === 'unreachable' ? 'offline' : 'preparing' };
  };

  return {
    choice,
    setChoice,
    means,
    code: shownCode(),
    outcome,
    till: atTill && (atTill.voided ? 'voided' : !loyaltyOnly && atTill.choiceKey === choiceKey ? 'has_code' : 'has_earlier_choice'),
    loyaltyOnly,
    setLoyaltyOnly,
    showAgain() {
      if (outcome) {
        dismiss(outcome);
        setAtTill(undefined);
      }
      setRound(count => count + 1);
    },
  };
};
