import { expect, test } from 'vitest';
import { getClientNetwork } from '../src/http/clientAddress.ts';

test.each([
  ['2001:db8::1', '2001:0DB8:0:0:a:b:c:d', 64, true],
  ['2001:db8::1', '2001:db8:0:1::1', 64, false],
  ['2001:db8::1', '2001:db8:0:1::1', 48, true],
  ['2001:db8::1', '2001:db8:1::1', 48, false],
  ['fe80::1%eth0', 'fe80::2', 64, true],
  ['192.0.2.1', '192.0.2.2', 48, false],
  ['192.0.2.1', '::ffff:192.0.2.1', 64, true],
  ['::ffff:c000:201', '::ffff:c000:202', 64, false],
  ['unknown', '192.0.2.1', 64, false],
] as const)('%s and %s share a network at prefix length %i: %s', (firstIp, secondIp, prefixLength, isShared) => {
  const [firstNetwork, secondNetwork] = [firstIp, secondIp].map((ip) => getClientNetwork({ ip }, prefixLength));
  expect(firstNetwork === secondNetwork).toBe(isShared);
});
