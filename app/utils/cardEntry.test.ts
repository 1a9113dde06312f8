import { readCardEntry, tidyCardEntry } from './cardEntry';

const typed = changes => tidyCardEntry({ number: '4242424242424242', expiry: '0330', securityCode: '123', ...changes });
const read = changes => readCardEntry(typed(changes), '2030-03-31');

test.each([
  ['4242-4242-4242-4242', 'Visa', '4242'],
  ['5555 5555 5555 4444', 'Mastercard', '4444'],
  ['378282246310005', 'Amex', '0005'],
])('of %s only the brand, last digits and expiry leave the form', (number, brand, last4) => {
  expect(read({ number }).facts).toEqual({ brand, last4, expMonth: 3, expYear: 2030 });
});

test.each([
  ['330', '03/30'],
  ['1/30', '01/30'],
  ['12/2031', '12/31'],
  ['12/', '12'],
])('the expiry %s is written %s', (expiry, written) => {
  expect(typed({ expiry }).expiry).toBe(written);
});

test('each wrong field has its error', () => {
  expect(read({ number: '4242424242424241', expiry: '1330', securityCode: '12' })).toEqual({
    errors: { number: 'number', expiry: 'expiry', securityCode: 'securityCode' },
  });
  expect(read({ expiry: '0230' })).toEqual({ errors: { expiry: 'expired' } });
});
