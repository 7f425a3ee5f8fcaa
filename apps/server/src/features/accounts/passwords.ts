import { hash, verify } from '@node-rs/argon2';

// Keyboards encode an accented letter in different ways.
const UNICODE_FORM = 'NFKC';

/** The library's defaults are argon2id with 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

/** Takes as long without a passwordHash, so that timing does not reveal a missing account. */
export async function verifyPassword(password: string, passwordHash?: string): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
