import { useCallback } from 'react';
import { useServices } from '../contexts/servicesContext';

/** Asks for the phone's lock, where it has one, unless it was given in the last five minutes. Resolves false if it is not given. */
export const usePhoneLock = (): (() => Promise<boolean>) => {
  const { payments, i18n } = useServices();
  return useCallback(() => payments.lock.confirm(i18n.t('pay.lock.prompt')), [payments, i18n]);
};
