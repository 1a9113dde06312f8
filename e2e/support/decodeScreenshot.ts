import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { BarcodeFormat, BinaryBitmap, DecodeHintType, HybridBinarizer, MultiFormatReader, RGBLuminanceSource } from '@zxing/library';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'))).buffer },
});

/** ZXing's JavaScript port misses about one valid QR code in twenty, so those go to its C++ port. */
const decodeQr = async (png: Buffer) => {
  const [code] = await readBarcodes(png, { formats: ['QRCode'] });
  if (!code) throw new Error('The picture holds no QR code');
  return code.text;
};

/** Reads a code from pixels with a decoder that shares nothing with the code that draws it. Throws if there is none. */
export const decodeScreenshot = async (target: Page | Locator, format: 'EAN_13' | 'CODE_128' | 'QR_CODE', rotate = 0) => {
  if (format === 'QR_CODE') return decodeQr(await target.screenshot());
  const picture = sharp(await target.screenshot()).rotate(rotate);
  const { data, info } = await picture.removeAlpha().greyscale().raw().toBuffer({ resolveWithObject: true });
  const source = new RGBLuminanceSource(new Uint8ClampedArray(data), info.width, info.height);
  const hints = new Map<DecodeHintType, unknown>([
    [DecodeHintType.POSSIBLE_FORMATS, [BarcodeFormat[format]]],
    [DecodeHintType.TRY_HARDER, true],
  ]);
  return new MultiFormatReader().decode(new BinaryBitmap(new HybridBinarizer(source)), hints).getText();
};
