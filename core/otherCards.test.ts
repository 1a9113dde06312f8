import { cardNumberProblem, likelyCardFormat, scannedCard } from './otherCards';

it.each([
  ['123456789', 'code128'],
  ['4260122390014', 'ean13'],
  ['4260122390015', 'code128'],
  ['426012239001', 'code128'],
  ['café-2041', 'qr'],
])('draws the typed number %s as %s', (number, format) => {
  expect(likelyCardFormat(number)).toBe(format);
});

it.each([
  ['123', 'code128', 'length'],
  ['1234', 'code128', undefined],
  ['x'.repeat(40), 'code128', undefined],
  ['x'.repeat(41), 'qr', 'length'],
  ['12\n34', 'qr', 'characters'],
  ['café', 'code128', 'format'],
  ['426012239001', 'ean13', 'format'],
] as const)('judges %j as %s: %s', (number, format, problem) => {
  expect(cardNumberProblem(number, format)).toBe(problem);
});

it.each([
  ['d0312345678', 'code128', { number: 'd0312345678', format: 'code128' }],
  ['4260122390014', 'code128', { number: '4260122390014', format: 'code128' }],
  ['4260122390014', 'qr', { number: '4260122390014', format: 'qr' }],
  ['036000291452', 'ean13', { number: '0036000291452', format: 'ean13' }],
  ['036000291452', 'upc_a', { number: '0036000291452', format: 'ean13' }],
  ['ABC123', 'code39', undefined],
])('keeps the bars of %s scanned as %s', (code, symbology, card) => {
  expect(scannedCard(code, symbology)).toEqual(card);
});
