import { auditBooks } from '../services/books/audit';
import { listOverdueDebts } from '../services/books/overdueDebts';
import { localProviderOf, type Money } from '../services/sales/money';
import type { Api } from './api';

export const mountBookRoutes = (api: Api, money: Money): void => {
  api.handle('GET /admin/audit', () => auditBooks(money));
  api.handle('GET /admin/debts', ({ query }) => listOverdueDebts(money, query.cursor));
  api.handle('PUT /demo/provider', ({ body }) => localProviderOf(money).behave(body.behaviour, body.latencyMs));
  api.handle('GET /demo/provider', ({ query }) => localProviderOf(money).inspect(query.providerToken));
};
