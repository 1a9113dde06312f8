import { mountAccountRoutes } from '../routes/accountRoutes';
import type { Api } from '../routes/api';
import { mountEventRoutes } from '../routes/eventRoutes';
import { mountTillKeyRoutes } from '../routes/tillKeyRoutes';
import { mountWalletRoutes } from '../routes/walletRoutes';
import type { Services } from './composeServices';

export const mountRoutes = (api: Api, services: Services): void => {
  mountAccountRoutes(api, services);
  mountWalletRoutes(api, services);
  mountEventRoutes(api, services.platform.events);
  mountTillKeyRoutes(api, services.tills);
};
