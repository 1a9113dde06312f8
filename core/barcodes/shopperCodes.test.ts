import { randomBytes } from 'node:crypto';
import { hasCheckDigit } from './gtin';
import { parseProductCode } from './productCode';
import { makeExitCode, makeLoyaltyNumber, makePaymentToken, recogniseShopperCode } from './shopperCodes';

test('each code is recognised as what it is, scanned or typed', () => {
  const made = { loyalty: makeLoyaltyNumber(randomBytes), token: makePaymentToken(randomBytes), exit: makeExitCode(randomBytes) };
  expect(made).toEqual({
    loyalty: expect.stringMatching(/^299\d{10}$/),
    token: expect.stringMatching(/^990\d{17}$/),
    exit: expect.stringMatching(/^X[0-9A-F]{32}$/),
  });
  expect(hasCheckDigit(made.loyalty)).toBe(true);
  expect(parseProductCode(made.token)).toBeUndefined();
  for (const [kind, code] of Object.entries(made)) {
    for (const form of [code, `]C0${code}\r`, code.toLowerCase().replace(/.{4}/g, '$& ')]) {
      expect(recogniseShopperCode(form)).toEqual({ kind, code });
    }
  }
});

test('a mistyped token is no code at all', () => {
  const token = makePaymentToken(randomBytes);
  expect(recogniseShopperCode(token.slice(0, -1) + ((Number(token.at(-1)) + 1) % 10))).toBeUndefined();
});

test('bytes that would favour the low digits are not used', () => {
  const bytes = (count: number) => Uint8Array.from({ length: count }, (_, index) => (index % 2 ? 7 : 255));
  expect(makePaymentToken(bytes).slice(3, 19)).toBe('7'.repeat(16));
});
