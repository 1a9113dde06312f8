import type { Devices } from './composeDevices';
import { composeFoundation } from './composeFoundation';
import type { AppServices } from './contexts/servicesContext';
import { startServices } from './startServices';

/** The composition root. */
export function composeServices(devices: Devices): AppServices {
  const foundation = composeFoundation(devices);

  return {
    ...foundation,
    // Offers and receipts

    // Payment

    // Self-scan

    // Wallet, deals and stores
    links: devices.links,
    hasMap: devices.hasMap,

    start: () => startServices(foundation),
  };
}
