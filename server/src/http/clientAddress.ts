import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the rate limit key of a client: its IPv4 address, or the prefix of its IPv6 address. */
export function getClientNetwork({ ip = '' }: Pick<Request, 'ip'>, ipv6PrefixLength: 48 | 64 = 64): string {
  if (!ipaddr.isValid(ip)) return ip;
  // `process` converts an IPv4-mapped IPv6 address to IPv4.
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return Buffer.from(address.toByteArray()).toString('hex', 0, ipv6PrefixLength / 8);
}
