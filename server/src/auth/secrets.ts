import { createHmac, hash, hkdfSync, randomBytes } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** An unkeyed hash suffices for a random token, which cannot be enumerated. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Hashes an enumerable value (a code, an email or IP address) so that a dump cannot reveal it. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}

function deriveEncryptionKey(secret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'token encryption', 32));
}

export function encryptToken(secret: string, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(secret));
}

export async function decryptToken(secret: string, encryptedToken: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, deriveEncryptionKey(secret));
  return Buffer.from(plaintext).toString();
}
