import { generateKeyPairSync } from 'node:crypto';
import { OAuth2Server, type MutableToken, type TokenRequestIncomingMessage } from 'oauth2-mock-server';
import { allowInsecureRequests } from 'openid-client';
import { createAppleProvider } from '../../src/features/socialSignIn/appleProvider.ts';
import { createGoogleProvider } from '../../src/features/socialSignIn/googleProvider.ts';
import type { AuthorizationServer } from '../../src/features/socialSignIn/signInProvider.ts';

export type OpenIdProvider = Awaited<ReturnType<typeof startOpenIdProvider>>;

/**
 * Starts a local OpenID Connect server, and points the production Apple and Google clients at it. Their client ids are
 * `apple` and `google`. Browsers go to `signInPageUrl`, whose handler must call `authorize`.
 */
export async function startOpenIdProvider(signInPageUrl?: string) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = issuer;

  const claimsByCode = new Map<unknown, object>();
  server.service.on('beforeTokenSigning', (token: MutableToken, request: TokenRequestIncomingMessage) => {
    Object.assign(token.payload, claimsByCode.get(request.body.code));
  });

  const describeServer = (codeChallengeMethods: string[]): AuthorizationServer => ({
    configure: allowInsecureRequests,
    metadata: {
      issuer,
      authorization_endpoint: signInPageUrl ?? `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      revocation_endpoint: `${issuer}/revoke`,
      code_challenge_methods_supported: codeChallengeMethods,
    },
  });
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  return {
    issuer,
    service: server.service,
    applePublicKey: publicKey,
    signInProviders: {
      apple: createAppleProvider({ clientId: 'apple', teamId: 'TEAM', keyId: 'KEY', privateKey }, describeServer([])),
      google: createGoogleProvider({ clientId: 'google', clientSecret: 'secret' }, describeServer(['S256'])),
    },
    /** Approves an authorization request for a user with `claims`, and returns the URL of the response. */
    async authorize(requestParameters: URLSearchParams, claims: object): Promise<URL> {
      const response = await fetch(`${issuer}/authorize?${requestParameters}`, { redirect: 'manual' });
      const responseUrl = new URL(response.headers.get('location') ?? '');
      claimsByCode.set(responseUrl.searchParams.get('code'), claims);
      return responseUrl;
    },
    stop: () => server.stop(),
  };
}
