import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const accessibilityFaults = async (page: Page) => {
  // Sending axe's source again is a large part of a run.
  const axeSource = page.frames().length === 1 && (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Outside its legacy mode axe opens a second page for each run, which only frames from another origin need.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 200)).join(' | ')}`);
};

export const expectAccessible = async (page: Page) => expect(await accessibilityFaults(page)).toEqual([]);
