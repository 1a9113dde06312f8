import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;

/** Writes `.gz` and `.br` beside each compressible file, so that the server never compresses while tills wait. */
export const precompress = async (folder: string): Promise<void> => {
  const names = (await readdir(folder, { recursive: true })).filter(name => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async name => {
      const file = join(folder, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
    })
  );
};
