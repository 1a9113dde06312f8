import type { CardPayment } from '@loyalty/core/api/payments';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../contexts/servicesContext';
import { isPassing } from '../utils/apiError';
import { payableNow } from '../utils/payChoice';
import { useRefresh } from './useApi';
import { usePhoneLock } from './usePhoneLock';

const TIMEOUT_MS = 20_000;

/** Pays a debt with the card given, once the phone's lock has been passed. */
export const usePayNow = (payment: CardPayment, onDone: () => void): UseMutationResult<void, Error, string> => {
  const { id, outstandingCents } = payment;
  const { api, newId, toasts, i18n } = useServices();
  const unlock = usePhoneLock();
  const refresh = useRefresh();
  // Kept until the server answers. Under a new id, a second tap after a lost reply would go on to pay all that remains.
  const opId = useRef<string>(undefined);

  // The debt has shrunk some other way, or by a try whose reply was lost: the amount that was offered no longer stands.
  const [offeredCents] = useState(outstandingCents);
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (outstandingCents !== offeredCents) finish();
  }, [outstandingCents, offeredCents]);

  return useMutation({
    async mutationFn(paymentMethodId: string) {
      if (!(await unlock())) return;
      const body = { opId: (opId.current ??= newId()), paymentMethodId, amountCents: payableNow(payment) };
      const { inFlight } = await api.call('POST /payments/:id/pay-now', { params: { id }, body }, { timeoutMs: TIMEOUT_MS });
      if (!inFlight) toasts.show({ tone: 'success', text: i18n.t('pay.plans.paid') });
      onDone();
    },
    onSettled(_nothing, error) {
      if (!isPassing(error)) opId.current = undefined;
      void refresh('GET /payments', 'GET /payments/credit');
    },
  });
};
