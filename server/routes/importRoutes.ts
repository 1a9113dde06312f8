import { checkFileSize } from '../services/imports/file/textOf';
import type { ImportService } from '../services/imports/importService';
import type { Api } from './api';

export const mountImportRoutes = (api: Api, imports: ImportService): void => {
  api.handle('POST /admin/imports/:kind', async ({ params, query, request }) => {
    try {
      checkFileSize(Number(request.headers['content-length']));
      return await imports.load(params.kind, request.raw.iterator({ destroyOnReturn: false }), query);
    } finally {
      // A client that is still sending would otherwise never read the refusal.
      request.raw.resume();
    }
  });
};
