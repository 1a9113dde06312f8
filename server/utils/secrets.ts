import { hash, randomBytes, randomInt } from 'node:crypto';

export const sha256 = (text: string): Buffer => hash('sha256', text, 'buffer');

/** 256 random bits, safe in a header. */
export const randomSecret = (): string => randomBytes(32).toString('base64url');

export const randomDigits = (count: number): string => Array.from({ length: count }, () => randomInt(10)).join('');
