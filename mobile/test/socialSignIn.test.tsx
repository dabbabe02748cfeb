import { endpoints } from '@hemlore/contract';
import { expect, jest, test } from '@jest/globals';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { authorizeWithProvider } from '../src/features/socialSignIn/authorizeWithProvider';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'hemlore' } },
}));
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) => hash(algorithm, text, encoding),
  };
});

async function runAuthorization(browserResult) {
  const openBrowser = jest.mocked(openAuthSessionAsync).mockResolvedValue(browserResult);
  const request = jest.fn(async () => 'session');
  const result = await authorizeWithProvider({ baseUrl: 'https://api.hemlore.test', request }, 'apple');
  return { result, request, browserArguments: openBrowser.mock.lastCall };
}

test('the system browser returns to the app’s scheme, and its code is exchanged with the PKCE verifier', async () => {
  const { result, request, browserArguments } = await runAuthorization({
    type: 'success',
    url: 'hemlore://sign-in?code=a-b_c#',
  });

  expect(result).toEqual({ session: 'session' });
  const [endpoint, { body }] = request.mock.lastCall;
  expect([endpoint, body.code]).toEqual([endpoints.redeemExchangeCode, 'a-b_c']);
  expect(endpoint.body.parse(body)).toEqual(body);
  const expectedChallenge = createHash('sha256').update(body.codeVerifier).digest('base64url');
  expect(browserArguments).toEqual([
    `https://api.hemlore.test/auth/apple/start?redirectUri=hemlore%3A%2F%2Fsign-in&codeChallenge=${expectedChallenge}`,
    'hemlore://sign-in',
  ]);
});

test.each([
  [{ type: 'cancel' }, 'cancelled'],
  [{ type: 'dismiss' }, 'cancelled'],
  [{ type: 'success', url: 'hemlore://sign-in?error=email_unverified' }, 'email_unverified'],
  [{ type: 'success', url: 'hemlore://sign-in' }, 'provider_failed'],
])('the browser result %o ends as %s without a request', async (browserResult, expectedError) => {
  const { result, request } = await runAuthorization(browserResult);
  expect(result).toEqual({ error: expectedError });
  expect(request).not.toHaveBeenCalled();
});
