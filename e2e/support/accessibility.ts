import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const accessibilityFaults = async (page: Page) => {
  // Otherwise axe opens a second page for each run, which only frames from another origin need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 200)).join(' | ')}`);
};

export const expectAccessible = async (page: Page) => expect(await accessibilityFaults(page)).toEqual([]);
