import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Returns the subject of a per-address rate limit. One IPv6 subscriber has a whole /64 prefix. */
export function getClientAddress({ ip = '' }: Request): string {
  return ipaddr.isValid(ip)
    ? ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.')
    : ip;
}
