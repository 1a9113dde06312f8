import { mountAccountRoutes } from '../routes/accountRoutes';
import type { Api } from '../routes/api';
import { mountBasketRoutes } from '../routes/basketRoutes';
import { mountEventRoutes } from '../routes/eventRoutes';
import { mountImportRoutes } from '../routes/importRoutes';
import { mountProductRoutes } from '../routes/productRoutes';
import { mountTillKeyRoutes } from '../routes/tillKeyRoutes';
import { mountWalletRoutes } from '../routes/walletRoutes';
import type { Services } from './composeServices';

export const mountRoutes = (api: Api, services: Services): void => {
  mountAccountRoutes(api, services);
  mountWalletRoutes(api, services);
  mountBasketRoutes(api, services.baskets, services.priceLists);
  mountEventRoutes(api, services.platform.events);
  mountImportRoutes(api, services.imports);
  mountProductRoutes(api, services.reference);
  mountTillKeyRoutes(api, services.tills);
};
