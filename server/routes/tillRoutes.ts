import { findTillReceipt } from '../services/receipts/receipts';
import { commitSale } from '../services/sales/commitSale';
import type { Money } from '../services/sales/money';
import { quoteSale, readSale } from '../services/sales/quoteSale';
import { refundSale } from '../services/sales/refundSale';
import { voidSale } from '../services/sales/voidSale';
import type { Api } from './api';

export const mountTillRoutes = (api: Api, money: Money): void => {
  api.handle('PUT /till/sales/:ref', ({ till, params, body }) => quoteSale(money, till, params.ref, body));
  api.handle('GET /till/sales/:ref', ({ till, params }) => readSale(money, till, params.ref));
  api.handle('POST /till/sales/:ref/void', ({ till, params }) => voidSale(money, till, params.ref));
  api.handle('GET /till/receipts/:number', ({ params }) => findTillReceipt(money, params.number));
  api.handle('PUT /till/refunds/:ref', ({ till, params, body }) => refundSale(money, till, params.ref, body));
  api.handle('POST /till/sales/:ref/commit', async ({ till, params, body, reply }) => {
    const sale = await commitSale(money, till, params.ref, body);
    if (sale.status === 'pending') reply.code(202);
    return sale;
  });
};
