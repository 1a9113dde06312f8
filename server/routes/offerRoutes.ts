import type { ActivationService } from '../services/offers/activationService';
import type { OfferListService } from '../services/offers/offerListService';
import { offerReportCsv } from '../services/offers/offerReportCsv';
import type { OfferReportService } from '../services/offers/offerReportService';
import type { Api } from './api';

interface OfferServices {
  offerList: OfferListService;
  activations: ActivationService;
  offerReports: OfferReportService;
}

export const mountOfferRoutes = (api: Api, { offerList, activations, offerReports }: OfferServices): void => {
  api.handle('GET /offers', async ({ userId }) => ({ items: await offerList.list(userId) }));
  api.handle('GET /offers/:id/products', ({ userId, params, query }) => offerList.products(userId, params.id, query.storeId));
  api.handle('POST /offers/:id/activate', ({ userId, params }) => activations.activate(userId, params.id));
  api.handle('DELETE /offers/:id/activate', ({ userId, params }) => activations.deactivate(userId, params.id));
  api.handle('POST /offers/activations', ({ userId, body }) => activations.activateMany(userId, body.offerIds));
  api.handle('GET /admin/reports/offers', async ({ query }) => ({ items: await offerReports.report(query) }));
  api.handle('GET /admin/reports/offers.csv', async ({ query, reply }) => {
    const csv = offerReportCsv(await offerReports.report(query));
    reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="offers.csv"');
    return csv;
  });
};
