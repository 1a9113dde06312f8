import { findStoreProduct } from '../services/reference/productLookup';
import type { ReferenceData } from '../services/reference/referenceData';
import type { Api } from './api';

export const mountProductRoutes = (api: Api, reference: ReferenceData): void => {
  api.handle('GET /stores/:id/products/:ean', ({ params }) => findStoreProduct(reference, params.id, params.ean));
};
