import { createHmac, timingSafeEqual } from 'node:crypto';

const ID_BYTE_COUNT = 16;
const SIGNATURE_BYTE_COUNT = 20;

/** A token is the link's id and its signature, so the database holds nothing that opens a link. */
export function createFollowToken(secret: string, linkId: string): string {
  const idBytes = Buffer.from(linkId.replaceAll('-', ''), 'hex');
  const signature = createHmac('sha256', secret).update('follow-link:').update(idBytes).digest();
  return Buffer.concat([idBytes, signature.subarray(0, SIGNATURE_BYTE_COUNT)]).toString(
    'base64url',
  );
}

/** Returns the link's id as 32 hexadecimal digits, or undefined if the token is invalid. */
export function verifyFollowToken(secret: string, token: string): string | undefined {
  const linkId = Buffer.from(token, 'base64url').toString('hex', 0, ID_BYTE_COUNT);
  const actualBytes = Buffer.from(token);
  const expectedBytes = Buffer.from(createFollowToken(secret, linkId));
  const isValid =
    actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
  return isValid ? linkId : undefined;
}
