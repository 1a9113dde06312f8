import { LIMITS } from '@loyalty/core/limits';
import type { MediaFile } from '../../repositories/mediaRepository';
import { badRequest, tooLarge } from '../../utils/refusal';

/** Not SVG, which sharp reads too: it is a document, not a picture. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const PHOTO_SIDE = 1600;

const unreadable = (): never => {
  throw badRequest('unsupported_media', 'The file must be a whole JPEG, PNG, WebP, GIF or AVIF picture, or a PDF');
};

const checkPdf = (bytes: Buffer): Buffer => {
  if (bytes.length > LIMITS.pdfBytes) throw tooLarge('too_large', `A PDF may be ${LIMITS.pdfBytes / 2 ** 20} MB at most`);
  return bytes.subarray(-1024).includes('%%EOF') ? bytes : unreadable();
};

/** Encoding the pixels afresh leaves all metadata behind, the location included. */
const redrawPhoto = async (bytes: Buffer): Promise<Buffer> => {
  // Loaded on first use: most processes serve tills and never see a photo.
  const { default: sharp } = await import('sharp');
  const photo = sharp(bytes, { limitInputPixels: false, failOn: 'truncated' });
  const { format, width, height } = await photo.metadata().catch(unreadable);
  if (!PHOTO_FORMATS.includes(format)) unreadable();
  if (width * height > LIMITS.photoPixels) throw tooLarge('too_large', `A photo may have ${LIMITS.photoPixels / 1e6} megapixels at most`);
  return photo
    .autoOrient()
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(unreadable);
};

/** What is kept of an upload. Its contents decide its kind, never its name or declared type. */
export const cleanUpload = async (bytes: Buffer): Promise<MediaFile> => {
  if (bytes.length === 0) unreadable();
  return bytes.toString('latin1', 0, 5) === '%PDF-'
    ? { kind: 'pdf', bytes: checkPdf(bytes) }
    : { kind: 'photo', bytes: await redrawPhoto(bytes) };
};
