import type { Registry } from 'prom-client';
import type { Installation } from '../services/installation';
import type { Api } from './api';

export const mountSystemRoutes = (api: Api, installation: Installation, metrics: Registry): void => {
  api.handle('GET /health', () => installation.checkReady().then(() => ({ status: 'ok' as const })));
  api.handle('GET /settings', () => installation.groupSettings());
  api.handle('GET /admin/metrics', ({ reply }) => {
    reply.type(metrics.contentType);
    return metrics.metrics();
  });
};
