import type { Choice } from '@loyalty/core/api/payments';
import { useMemo, useState } from 'react';
import { FIRST_CHOICE, settleChoice, type PayMeans } from '../utils/payChoice';
import { useApiPages, useApiQuery } from './useApi';
import { usePhonePaymentOffered } from './useGroupSettings';

export interface KnownPayMeans extends PayMeans {
  /** False until the bank cards are known. The rest may follow later. */
  ready: boolean;
  phonePayment: boolean;
}

const ASK_AGAIN_MS = 2_000;

const usePayMeans = (): KnownPayMeans => {
  const phonePayment = usePhonePaymentOffered();
  // No code is shown and no basket confirmed until the cards are known, so a failed read is not left for the shopper to repeat.
  const cards = useApiQuery('GET /payment-methods', undefined, { refetchInterval: ({ state }) => !state.data && ASK_AGAIN_MS }).data?.items;
  const kitty = useApiQuery('GET /kitty').data;
  const vouchers = useApiPages('GET /vouchers', { query: { status: 'available' } }).items;
  const credit = useApiQuery('GET /payments/credit').data;
  return {
    ready: cards !== undefined,
    phonePayment,
    cards: (phonePayment && cards) || [],
    kittyCents: Math.max(0, kitty?.balanceCents ?? 0),
    vouchers,
    creditBlocked: credit?.blocked ?? false,
  };
};

export interface PayChoice {
  /** Always one that the server will take, and the same object for as long as it says the same thing. */
  choice: Choice;
  setChoice(choice: Choice): void;
  means: KnownPayMeans;
}

export const usePayChoice = (initial: Choice = FIRST_CHOICE): PayChoice => {
  const means = usePayMeans();
  const [wanted, setWanted] = useState(initial);
  const settled = JSON.stringify(settleChoice(wanted, means));
  const choice = useMemo(() => JSON.parse(settled) as Choice, [settled]);
  // With no card, paying at the till is forced and not chosen: a card that is added later must be used.
  const setChoice = (next: Choice): void => setWanted(means.cards.every(card => card.expired) ? { ...next, ...FIRST_CHOICE } : next);
  return { choice, setChoice, means };
};
