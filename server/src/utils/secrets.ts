import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A uniformly random digit string, leading zeros included. `digitCount` is at most 14. */
export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** For values with enough entropy that the hash cannot be reversed by enumeration. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For short values, such as PINs and phone numbers, that a plain hash would not protect. */
export function hashWithSecret(hashSecret: string, value: string): string {
  return createHmac('sha256', hashSecret).update(value).digest('base64url');
}
