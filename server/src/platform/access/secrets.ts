import { createHash, randomBytes, randomInt } from 'node:crypto';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Also PKCE's S256. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

// No look-alikes (0/O, 1/I/L), since people read these out, and no vowels, so no code spells a name.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';

export function readableCode(length: number): string {
  return Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}
