import { isIPv6 } from 'node:net';
import type { Request } from 'express';

/** Returns the rate limit key of a client: its IPv4 address, or the prefix of its IPv6 address. */
export function getClientNetwork({ ip = '' }: Pick<Request, 'ip'>, ipv6PrefixLength: 48 | 64 = 64): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [leadingGroups = [], trailingGroups = []] = ip.split('::').map((part) => (part ? part.split(':') : []));
  const zeroGroups = Array<string>(8 - leadingGroups.length - trailingGroups.length).fill('0');
  return [...leadingGroups, ...zeroGroups, ...trailingGroups].slice(0, ipv6PrefixLength / 16).join(':');
}
