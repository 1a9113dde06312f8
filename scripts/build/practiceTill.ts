import { cpSync, rmSync } from 'node:fs';
import { extname } from 'node:path';
import { build } from 'esbuild';
import { precompress } from './compress';

const SOURCE = 'till/practice';
const OUTPUT = 'dist/till';

export const buildPracticeTill = async (): Promise<void> => {
  rmSync(OUTPUT, { recursive: true, force: true });
  await build({ entryPoints: [`${SOURCE}/main.tsx`, `${SOURCE}/barcodes.tsx`], outdir: OUTPUT, bundle: true, minify: true });
  cpSync(SOURCE, OUTPUT, { recursive: true, filter: path => path === SOURCE || extname(path) === '.html' });
  await precompress(OUTPUT);
};
