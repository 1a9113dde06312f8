import { addBankCard, listBankCards, makeDefault, removeBankCard } from '../services/payments/bankCards';
import { listPayments, payNow } from '../services/payments/cardPayments';
import { readCreditStanding } from '../services/payments/credit';
import { issueToken, readLatestSale } from '../services/payments/tokens';
import type { Money } from '../services/sales/money';
import type { Api } from './api';

export const mountPaymentRoutes = (api: Api, money: Money): void => {
  api.handle('GET /payment-methods', ({ userId }) => listBankCards(money, userId));
  api.handle('POST /payment-methods', ({ userId, body }) => addBankCard(money, userId, body));
  api.handle('PATCH /payment-methods/:id', ({ userId, params }) => makeDefault(money, userId, params.id));
  api.handle('DELETE /payment-methods/:id', ({ userId, params }) => removeBankCard(money, userId, params.id));

  api.handle('POST /payments/token', ({ userId, body }) => issueToken(money, userId, body));
  api.handle('GET /payments', ({ userId, query }) => listPayments(money, userId, query));
  api.handle('GET /payments/credit', ({ userId }) => readCreditStanding(money, userId));
  api.handle('GET /payments/latest-sale', ({ userId }) => readLatestSale(money, userId));
  api.handle('POST /payments/:id/pay-now', ({ userId, params, body }) => payNow(money, userId, params.id, body));
};
