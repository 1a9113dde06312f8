import { useStore } from 'zustand';
import { useServices } from '../contexts/servicesContext';

/** The server's day. It follows each fresh reading of the server's clock. */
export const useToday = (): string => {
  const { clock } = useServices();
  return useStore(clock.store, () => clock.today());
};
