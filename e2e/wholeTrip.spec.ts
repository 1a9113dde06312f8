import { formatCents } from '@loyalty/core/money';
import { createTillClient } from '../till/client/tillClient';
import { decodeScreenshot } from './support/decodeScreenshot';
import { expect, test } from './support/fixtures';
import { scanToken } from './support/paying';
import { storedOn } from './support/signIn';

test.use({ ownServer: true });

const EMAIL = 'camille@example.test';
const COFFEE = '3000000000014';

test('a whole shopping trip, from a new account to the receipt, which a restart does not lose', async ({ page, server }) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  const kitty = (cents: number) => page.getByRole('button', { name: `Your kitty ${formatCents(cents, 'en')}` });
  const sentByPhone: string[] = [];
  page.on('request', request => sentByPhone.push(`${request.url()} ${request.postData()}`));

  const { today } = await server.guest('GET /settings');
  await server.importCsv('products', `ean,label,category\n${COFFEE},Moka beans,Coffee`);
  await server.importCsv('prices', `ean,price\n${COFFEE},8.00`);
  await server.importCsv(
    'offers',
    `code,title,eans,discountType,value,category,validFrom,validTo,rank\nTRIP,Moka week,${COFFEE},percent,25,Coffee,${today},2099-01-01,1`
  );

  await test.step('a new account gets a barcode and an empty kitty', async () => {
    await page.goto('/');
    await press('Sign in or create an account');
    await page.getByLabel('E-mail', { exact: true }).fill(EMAIL);
    await press('Send me a code');
    const codeField = page.getByLabel('6-digit code');
    await codeField.waitFor();
    await codeField.pressSequentially(await server.mailedCode(EMAIL));
    await press('Continue');
    await press('Skip for now');
    await press('Turn on notifications');
    await press('Finish');
    await expect(kitty(0)).toBeVisible();
    await expect(page.getByTestId('loyalty-barcode').locator('svg')).toBeVisible();
    expect(await decodeScreenshot(page.getByTestId('loyalty-barcode'), 'EAN_13')).toMatch(/^299\d{10}$/);
  });

  await test.step('an offer is activated and a bank card added', async () => {
    await page.getByRole('tab', { name: 'Offers' }).click();
    await press('Activate: Moka week');
    await page.getByRole('tab', { name: 'Home' }).click();
    await press('Pay with my phone');
    await press('Add a bank card');
    await page.getByLabel('Card number').fill('5555555555554444');
    await page.getByLabel('Expiry date').fill('1299');
    await page.getByLabel('Security code').fill('737');
    await press('Save card');
  });

  await test.step('the till reads the code from the screen, and the offer comes off', async () => {
    const till = createTillClient({ baseUrl: server.url, key: server.setup.tills[0]!.key });
    const quote = await till.quote('trip', { code: await scanToken(page), lines: [{ code: COFFEE, qty: 2 }] });
    expect(quote).toMatchObject({ value: { subtotalCents: 1_600, discountCents: 200, dueCents: 1_400 } });
    expect(await till.commit('trip', { dueCents: 1_400, tender: 'phone' })).toMatchObject({ value: { status: 'paid' } });

    await expect(page.getByTestId('paid-amount')).toHaveText('€14.00');
    await press('See the receipt');
    await expect(page.getByText('Moka beans')).toBeVisible();
    await press('Back');
    await press('Done');
    await expect(kitty(14)).toBeVisible();
  });

  await test.step('the card number went to no server and no storage', async () => {
    const stored = await storedOn(page);
    expect(sentByPhone.join()).toContain('"last4":"4444"');
    expect(stored + sentByPhone.join()).not.toMatch(/5555 ?5555 ?5555/);
  });

  await test.step('it is all there after the server is killed, on a phone that has kept only its sign-in', async () => {
    await page.goto('/api/health');
    await page.evaluate(() =>
      Object.keys(localStorage).forEach(key => ['session.v1', 'vault/token'].includes(key) || localStorage.removeItem(key))
    );
    await server.restart();
    await page.goto('/');
    await expect(kitty(14)).toBeVisible();
    await page.getByRole('tab', { name: 'Wallet' }).click();
    await page.getByRole('button', { name: /€14\.00/ }).click();
    await expect(page.getByText('Moka week').first()).toBeVisible();
    await page.goto('/bank-cards');
    await expect(page.getByRole('group', { name: /^Mastercard.*4444/ })).toBeVisible();
  });
});
