import type { ApiClient } from '../api/apiClient';
import { createLocalCardForm, type LocalCardFormStore, type PaymentProvider } from './cardProvider';
import { createPhoneLock, type LockDevice, type PhoneLock } from './phoneLock';
import { createSeenSales, type SeenSales, type SeenSalesDependencies } from './seenSales';
import { createSpotlight, type DisplayDevice, type Spotlight } from './spotlight';
import { createTokenRotation, type TokenRotation } from './tokenRotation';

export interface PaymentDevices {
  lock: LockDevice;
  display: DisplayDevice;
  /** A provider with a form of its own ignores the local one. */
  createPaymentProvider(localForm: LocalCardFormStore, newId: () => string): PaymentProvider;
}

export interface PaymentServices {
  tokens: TokenRotation;
  lock: PhoneLock;
  spotlight: Spotlight;
  provider: PaymentProvider;
  cardForm: LocalCardFormStore;
  seenSales: SeenSales;
}

type Dependencies = SeenSalesDependencies & { api: ApiClient; newId(): string };

export const createPaymentServices = (foundation: Dependencies, devices: PaymentDevices): PaymentServices => {
  const { api, session, newId } = foundation;
  const lock = createPhoneLock(devices.lock);
  const cardForm = createLocalCardForm();
  session.onLeave(lock.forget);
  return {
    lock,
    cardForm,
    tokens: createTokenRotation((body, timeoutMs) => api.call('POST /payments/token', { body }, { timeoutMs })),
    spotlight: createSpotlight(devices.display),
    provider: devices.createPaymentProvider(cardForm, newId),
    seenSales: createSeenSales(foundation),
  };
};
