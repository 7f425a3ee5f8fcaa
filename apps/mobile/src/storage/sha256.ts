import type { RuntimeServices } from '../services';
import type { Bytes } from '../services/fileStore';

export async function getSha256(
  { crypto }: Pick<RuntimeServices, 'crypto'>,
  bytes: Bytes,
): Promise<string> {
  const digest = new Uint8Array(await crypto.digestSha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
