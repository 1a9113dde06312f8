import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(node_modules|dist|testing|android|ios|\..*)$|\.test\.tsx?$|\.tsbuildinfo$/;
const STAMPS = 'dist/.built';

const sourcesIn = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true })
    .filter(entry => !NOT_SOURCE.test(entry.name))
    .flatMap(entry => (entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name)));

const fingerprint = (folders: string[]): string => {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...folders.flatMap(sourcesIn).sort()]) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
};

/** Runs `build` unless its last complete run saw the same sources. */
export const buildIfStale = async (name: string, folders: string[], build: () => Promise<void>): Promise<void> => {
  const stamp = join(STAMPS, name);
  const current = fingerprint([...folders, 'scripts/build']);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  rmSync(stamp, { force: true });
  await build();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, current);
};
