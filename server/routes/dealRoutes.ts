import type { DealService } from '../services/deals/dealService';
import type { Api } from './api';

export const mountDealRoutes = (api: Api, deals: DealService): void => {
  api.handle('GET /merchants', ({ query }) => deals.merchants(query));
  api.handle('POST /cashback/click', ({ userId, body }) => deals.click(userId, body.merchantId));
};
