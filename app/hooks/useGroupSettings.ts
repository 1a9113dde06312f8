import { useStore } from 'zustand';
import { useServices } from '../contexts/servicesContext';

/** False only once the server has said that the group takes no payment by phone. */
export const usePhonePaymentOffered = (): boolean => useStore(useServices().clock.store, state => state.settings?.phonePayment !== false);
