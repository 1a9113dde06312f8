import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDemo } from './demoServer';

/** Seeds one data folder, which every server of the run copies. */
export default async function seedTemplate() {
  const folder = mkdtempSync(join(tmpdir(), 'loyalty-template-'));
  await (await startDemo(folder)).stop();
  process.env.E2E_TEMPLATE = folder;
  return () => rmSync(folder, { recursive: true });
}
