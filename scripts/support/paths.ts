import { resolve } from 'node:path';

/** npm runs every script from the project's root. */
export const COMMAND_FILE = resolve('dist/loyalty.mjs');
