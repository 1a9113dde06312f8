import { expect, type Page } from '@playwright/test';
import type { EnrolledShopper } from '../../scripts/support/apiCaller';

/** Opens the app at `path` with the shopper signed in, as if they had been through the forms. */
export const openAs = async (page: Page, shopper: Pick<EnrolledShopper, 'token' | 'call'>, path = '/') => {
  const session = { status: 'signedIn', account: await shopper.call('GET /account'), lapsed: false };
  await page.goto('/api/health');
  await page.evaluate(
    ([token, saved]) => {
      localStorage.setItem('vault/token', token);
      localStorage.setItem('session', saved);
    },
    [shopper.token, JSON.stringify(session)] as const
  );
  await page.goto(path);
};

/** Waits until the whole web build is stored in the browser, so that the page can be reloaded with no network. */
export const readyForOffline = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 30_000 }).toBe('activated');
