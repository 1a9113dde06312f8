import { expect, type Page } from '@playwright/test';
import type { DemoClient, EnrolledShopper } from '../../scripts/support/apiCaller';

type SignedIn = Pick<EnrolledShopper, 'token' | 'call'>;

/** What the app keeps in `localStorage` once the shopper has been through the forms. */
export const signedInStorage = async (shopper: SignedIn) => [
  { name: 'vault/token', value: shopper.token },
  { name: 'session', value: JSON.stringify({ status: 'signedIn', account: await shopper.call('GET /account'), lapsed: false }) },
];

/** Opens the app at `path` with the shopper signed in. */
export const openAs = async (page: Page, shopper: SignedIn, path = '/') => {
  await page.goto('/api/health');
  await page.evaluate(entries => entries.forEach(({ name, value }) => localStorage.setItem(name, value)), await signedInStorage(shopper));
  await page.goto(path);
};

/** Waits until the whole web build is stored in the browser, so that the page can be reloaded with no network. */
export const readyForOffline = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 30_000 }).toBe('activated');

/** Fills in the sign-in screen, which must be open. */
export const signInByCode = async (page: Page, server: DemoClient, email: string) => {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const code = page.getByLabel('6-digit code');
  await code.waitFor();
  await code.fill(await server.mailedCode(email));
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
};
