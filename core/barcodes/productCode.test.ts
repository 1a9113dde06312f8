import fc from 'fast-check';
import { canonicalEan, checkDigit, expandUpcE, withCheckDigit } from './gtin';
import { parseProductCode } from './productCode';

const SEEDED = { seed: 5, numRuns: 500 };
const GS = '\x1d';
const digits = (length: number) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));
const gtins = fc.constantFrom(7, 11, 12, 13).chain(length => digits(length).map(withCheckDigit));

describe('check digits', () => {
  test.each(['4260122390014', '036000291452', '96385074', '94019097685457'])('%s ends in its own', code => {
    expect(checkDigit(code.slice(0, -1))).toBe(code.at(-1));
  });

  test('any one wrong digit is refused', () => {
    fc.assert(
      fc.property(gtins, fc.nat(), fc.integer({ min: 1, max: 9 }), (gtin, place, shift) => {
        const at = place % gtin.length;
        const wrong = gtin.slice(0, at) + ((Number(gtin[at]) + shift) % 10) + gtin.slice(at + 1);
        expect(canonicalEan(wrong)).toBeUndefined();
      }),
      SEEDED
    );
  });

  test.each([
    ['04252614', '0042100005264'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('UPC-E %s expands to %s', (short, full) => expect(expandUpcE(short)).toBe(full));
});

describe('parseProductCode', () => {
  test.each([
    ['036000291452', 'upc_a', { ean: '0036000291452' }],
    ['212345002650', 'ean13', { ean: '0212345002650' }],
    [' 4 260122 390014\n', undefined, { ean: '4260122390014' }],
    ['00000096385074', undefined, { ean: '96385074' }],
    ['01234565', 'upc_e', { ean: '0012345000065' }],
    ['01234565', 'ean8', { ean: '01234565' }],
    ['01234565', undefined, { ean: '01234565', otherEan: '0012345000065' }],
    [']E04260122390014', undefined, { ean: '4260122390014' }],
    [']C10103000000000014', 'code128', { ean: '3000000000014' }],
    [`]d2010300000000001410LOT(7)${GS}3103001250`, 'datamatrix', { ean: '3000000000014', grams: 1250 }],
    [
      `${GS}0103000000000014310200012539221234${GS}17280229`,
      undefined,
      { ean: '3000000000014', grams: 1250, cents: 1234, expiry: '280229' },
    ],
    ['(01)03000000000014(3932)978450', undefined, { ean: '3000000000014', cents: 450 }],
    ['(01)03000000000014(3932)840450', undefined, { ean: '3000000000014' }],
    ['https://brand.example/p/01/3000000000014/10/A?3103=000400&utm=1#top', 'qr', { ean: '3000000000014', grams: 400 }],
  ])('reads %j as %s', (code, symbology, expected) => expect(parseProductCode(code, symbology)).toEqual(expected));

  test.each([
    '',
    '4260122390015',
    '12345',
    'https://recipes.example/2027/01/20270106/tart',
    'https://id.gs1.org/01/03000000000015',
    '0103000000000014310300',
    '1003000000000014',
    '__proto__',
  ])('finds no product in %j', code => expect(parseProductCode(code)).toBeUndefined());

  test('every way of writing a GTIN gives the same product', () => {
    fc.assert(
      fc.property(gtins, gtin => {
        const long = gtin.padStart(14, '0');
        const forms = [gtin, long, `01${long}`, `]C101${long}10AB`, `(01)${long}`, `HTTPS://A.EXAMPLE/01/${long}`];
        for (const form of forms) expect(parseProductCode(form)?.ean.padStart(14, '0')).toBe(long);
      }),
      SEEDED
    );
  });

  test('any text gives a valid product code or nothing, and never throws or hangs', () => {
    const pieces = ['01', '03000000000014', '3103', '3922', '3939978', '17', GS, '(', ')', ']C1', 'https://', '/', '?', '&', '=', '#', ' '];
    const almostCodes = fc.array(fc.oneof(fc.constantFrom(...pieces), digits(6), fc.string()), { maxLength: 12 }).map(all => all.join(''));
    const repeats = fc
      .tuple(almostCodes, fc.constantFrom(...pieces), fc.nat(600))
      .map(([start, piece, times]) => start + piece.repeat(times));
    const afterGtin = almostCodes.map(rest => `0103000000000014${rest}`);
    fc.assert(
      fc.property(fc.oneof(almostCodes, repeats, afterGtin, fc.string({ unit: 'binary' })), text => {
        const code = parseProductCode(text);
        if (!code) return;
        expect(canonicalEan(code.ean)).toBe(code.ean);
        expect([code.grams ?? 0, code.cents ?? 0].every(value => Number.isInteger(value) && value >= 0)).toBe(true);
      }),
      { ...SEEDED, numRuns: 5000 }
    );
  });
});
