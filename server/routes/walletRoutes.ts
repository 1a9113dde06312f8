import { finished } from 'node:stream/promises';
import { LIMITS } from '@loyalty/core/limits';
import type { FastifyRequest } from 'fastify';
import type { MediaService } from '../services/media/mediaService';
import type { OtherCardService } from '../services/wallet/otherCardService';
import { badRequest, tooLarge } from '../utils/refusal';
import type { Api } from './api';

const MEDIA_HEADERS = {
  photo: { 'content-type': 'image/jpeg' },
  // A PDF can hold scripts, so a browser is told to save it and not to open it as one of our pages.
  pdf: { 'content-type': 'application/pdf', 'content-disposition': 'attachment' },
};

/** Room for the form's boundaries and headers round a file of the largest size. */
const FORM_BYTES = 64 * 1024;

async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  const noFile = badRequest('invalid_request', 'Send one whole file as multipart/form-data');
  const pastLimit = tooLarge('too_large', `A file may be ${LIMITS.photoBytes / 2 ** 20} MB at most`);
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_BYTES) throw pastLimit;
  const chunks: Buffer[] = [];
  try {
    const { file } = (await request.file()) ?? {};
    if (!file) throw noFile;
    // The parser would otherwise read on to the end of the file, however far that is.
    const cut = new Promise((_, reject) => file.once('limit', () => reject(pastLimit)));
    await Promise.race([cut, finished(file.on('data', chunk => chunks.push(chunk)))]);
    if (file.truncated) throw pastLimit;
    return Buffer.concat(chunks);
  } catch (error) {
    // The parser reports a broken form as a plain error, which would pass for a fault of ours.
    throw error === pastLimit || (error as { statusCode?: number }).statusCode === 413 ? error : noFile;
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
