/** Formats a hexadecimal digest as a version 8 UUID, the version for custom hashes. */
export function formatDigestAsUuid(hexDigest: string): string {
  return hexDigest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
