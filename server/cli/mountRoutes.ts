import { mountAccountRoutes } from '../routes/accountRoutes';
import type { Api } from '../routes/api';
import { mountBasketRoutes } from '../routes/basketRoutes';
import { mountDealRoutes } from '../routes/dealRoutes';
import { mountEventRoutes } from '../routes/eventRoutes';
import { mountImportRoutes } from '../routes/importRoutes';
import { mountOfferRoutes } from '../routes/offerRoutes';
import { mountProductRoutes } from '../routes/productRoutes';
import { mountStoreRoutes } from '../routes/storeRoutes';
import { mountTillKeyRoutes } from '../routes/tillKeyRoutes';
import { mountWalletRoutes } from '../routes/walletRoutes';
import type { Services } from './composeServices';

export const mountRoutes = (api: Api, services: Services): void => {
  mountAccountRoutes(api, services);
  mountStoreRoutes(api, services);
  mountDealRoutes(api, services.deals);
  mountWalletRoutes(api, services);
  mountBasketRoutes(api, services.baskets, services.priceLists);
  mountEventRoutes(api, services.platform.events);
  mountImportRoutes(api, services.imports);
  mountOfferRoutes(api, services);
  mountProductRoutes(api, services.reference);
  mountTillKeyRoutes(api, services.tills);
};
