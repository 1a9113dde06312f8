import { createHash, randomBytes, randomInt } from 'node:crypto';

export const sha256 = (text: string): Buffer => createHash('sha256').update(text).digest();

/** 256 random bits, safe in a header. */
export const randomSecret = (): string => randomBytes(32).toString('base64url');

export const randomDigits = (count: number): string => Array.from({ length: count }, () => randomInt(10)).join('');
