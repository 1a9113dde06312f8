import { hash, randomBytes, randomInt } from 'node:crypto';

export const sha256 = (text: string): Buffer => hash('sha256', text, 'buffer');

/** The first `length` characters of the hash, each worth 6 bits. For telling texts apart, not for hiding them. */
export const digestOf = (text: string, length: number): string => hash('sha256', text, 'base64url').slice(0, length);

/** 256 random bits, safe in a header. */
export const randomSecret = (): string => randomBytes(32).toString('base64url');

export const randomDigits = (count: number): string => Array.from({ length: count }, () => randomInt(10)).join('');
