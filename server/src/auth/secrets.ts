import { createHmac, hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** An unkeyed hash suffices for a value from `generateToken`, which cannot be enumerated. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Hashes an enumerable value (a code, an email or IP address) so that a dump cannot reveal it. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
