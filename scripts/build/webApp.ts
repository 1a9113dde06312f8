import { renameSync, rmSync } from 'node:fs';
import { runExpo } from '../support/expo';
import { precompress } from './compress';
import { buildDecoder } from './decoder';
import { buildServiceWorker } from './serviceWorker';

const OUTPUT = 'dist/web';

export const buildWebApp = async (): Promise<void> => {
  runExpo('export --platform web');
  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync('app/dist', OUTPUT);
  await buildDecoder(OUTPUT);
  await buildServiceWorker(OUTPUT);
  await precompress(OUTPUT);
};
