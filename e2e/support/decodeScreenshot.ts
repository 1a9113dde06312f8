import type { Locator, Page } from '@playwright/test';
import { BarcodeFormat, BinaryBitmap, DecodeHintType, HybridBinarizer, MultiFormatReader, RGBLuminanceSource } from '@zxing/library';
import sharp from 'sharp';

/** Reads a code from pixels with a decoder that shares nothing with the code that draws it. Throws if there is none. */
export const decodeScreenshot = async (target: Page | Locator, format: 'EAN_13' | 'CODE_128' | 'QR_CODE', rotate = 0) => {
  const picture = sharp(await target.screenshot()).rotate(rotate);
  const { data, info } = await picture.removeAlpha().greyscale().raw().toBuffer({ resolveWithObject: true });
  const source = new RGBLuminanceSource(new Uint8ClampedArray(data), info.width, info.height);
  const hints = new Map<DecodeHintType, unknown>([
    [DecodeHintType.POSSIBLE_FORMATS, [BarcodeFormat[format]]],
    [DecodeHintType.TRY_HARDER, true],
  ]);
  return new MultiFormatReader().decode(new BinaryBitmap(new HybridBinarizer(source)), hints).getText();
};
