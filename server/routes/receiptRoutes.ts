import { listVouchers, readKitty } from '../services/receipts/kitty';
import { attachPdf, listReceipts, readReceipt, readSavings } from '../services/receipts/receipts';
import type { Money } from '../services/sales/money';
import type { Api } from './api';

export const mountReceiptRoutes = (api: Api, money: Money): void => {
  api.handle('GET /receipts', ({ userId, query }) => listReceipts(money, userId, query.cursor));
  api.handle('GET /receipts/:id', ({ userId, params }) => readReceipt(money, userId, params.id));
  api.handle('PATCH /receipts/:id', ({ userId, params, body }) => attachPdf(money, userId, params.id, body.pdfUrl));
  api.handle('GET /savings', ({ userId }) => readSavings(money, userId));
  api.handle('GET /kitty', ({ userId, query }) => readKitty(money, userId, query.cursor));
  api.handle('GET /vouchers', ({ userId, query }) => listVouchers(money, userId, query));
};
