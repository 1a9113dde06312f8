import type { FastifyRequest } from 'fastify';
import type { MediaService } from '../services/media/mediaService';
import type { OtherCardService } from '../services/wallet/otherCardService';
import { badRequest } from '../utils/refusal';
import type { Api } from './api';

const MEDIA_HEADERS = {
  photo: { 'content-type': 'image/jpeg' },
  // A PDF can hold scripts, so a browser is told to save it and not to open it as one of our pages.
  pdf: { 'content-type': 'application/pdf', 'content-disposition': 'attachment' },
};

async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  const noFile = badRequest('invalid_request', 'Send one whole file as multipart/form-data');
  try {
    const file = await request.file();
    if (!file) throw noFile;
    const bytes = await file.toBuffer();
    // `toBuffer` misses a cut that comes after its last chunk, and would hand over the shortened file.
    if (file.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
    return bytes;
  } catch (error) {
    // The parser reports a broken form as a plain error, which would pass for a fault of ours.
    throw (error as { statusCode?: number }).statusCode === 413 ? error : noFile;
  }
}

export const mountWalletRoutes = (api: Api, { otherCards, media }: { otherCards: OtherCardService; media: MediaService }): void => {
  api.handle('GET /cards', async ({ userId }) => ({ items: await otherCards.list(userId) }));
  api.handle('POST /cards', ({ userId, body }) => otherCards.add(userId, body));
  api.handle('PATCH /cards/:id', ({ userId, params, body }) => otherCards.edit(userId, params.id, body));
  api.handle('DELETE /cards/:id', ({ userId, params }) => otherCards.delete(userId, params.id));

  api.handle('POST /media', async ({ userId, request }) => media.upload(userId, await uploadedBytes(request)));
  api.handle('GET /media/:id', async ({ userId, params, reply }) => {
    const { kind, bytes } = await media.read(userId, params.id);
    void reply.headers(MEDIA_HEADERS[kind]);
    return bytes;
  });
};
