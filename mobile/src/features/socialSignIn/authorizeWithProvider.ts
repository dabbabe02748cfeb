import {
  endpoints,
  socialSignInResultSchema,
  type Session,
  type SignInProviderName,
  type SocialSignInError,
} from '@hemlore/contract';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL, parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { buildPath, type ApiClient } from '../../api/apiClient';

async function createPkcePair() {
  const codeVerifier = randomUUID() + randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return { codeVerifier, codeChallenge: digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '') };
}

/** Opens the provider's sign-in page in the system browser, and exchanges the returned code for a session. */
export async function authorizeWithProvider(
  api: Pick<ApiClient, 'baseUrl' | 'request'>,
  provider: SignInProviderName,
): Promise<{ session: Session } | { error: SocialSignInError }> {
  const { codeVerifier, codeChallenge } = await createPkcePair();
  // Android also passes the redirect to the router, so it names the screen that is already open.
  const redirectUri = createURL('sign-in');
  const startPath = buildPath(endpoints.startSocialSignIn, { provider });
  const startUrl = `${api.baseUrl}${startPath}?${new URLSearchParams({ redirectUri, codeChallenge })}`;

  const browserResult = await openAuthSessionAsync(startUrl, redirectUri);
  if (browserResult.type !== 'success') return { error: 'cancelled' };
  const result = socialSignInResultSchema
    .catch({ error: 'provider_failed' })
    .parse(parse(browserResult.url).queryParams);
  if ('error' in result) return result;
  return { session: await api.request(endpoints.redeemExchangeCode, { body: { code: result.code, codeVerifier } }) };
}
