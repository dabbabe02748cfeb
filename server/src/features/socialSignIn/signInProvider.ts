import type { SignInProviderName } from '@hemlore/contract';
import * as openid from 'openid-client';

const PROVIDER_TIMEOUT_SECONDS = 10;

/** The random values that tie a provider's response to the request that caused it. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProviderProfile {
  /** Set only when the provider confirms that the user owns the address now. */
  verifiedEmail: string | undefined;
  displayName: string | undefined;
}

export interface ProviderIdentity extends ProviderProfile {
  subject: string;
  refreshToken?: string;
}

export interface AuthorizationServer {
  metadata: openid.ServerMetadata;
  /** Adjusts each openid-client configuration before its first request. */
  configure?(configuration: openid.Configuration): void;
}

interface ProviderDefinition {
  server: AuthorizationServer;
  clientId: string;
  getClientSecret(): string | Promise<string>;
  authorizationParameters: Record<string, string>;
  readProfile(claims: openid.IDToken, callbackParameters: URLSearchParams): ProviderProfile;
}

export type SignInProvider = ReturnType<typeof createSignInProvider>;
export type SignInProviders = Partial<Record<SignInProviderName, SignInProvider>>;

/** Creates an OpenID Connect client for the authorization code flow. It uses PKCE if the server's metadata lists it. */
export function createSignInProvider(definition: ProviderDefinition) {
  async function createConfiguration() {
    const { server, clientId, getClientSecret } = definition;
    const clientAuthentication = openid.ClientSecretPost(await getClientSecret());
    const configuration = new openid.Configuration(server.metadata, clientId, undefined, clientAuthentication);
    configuration.timeout = PROVIDER_TIMEOUT_SECONDS;
    server.configure?.(configuration);
    return configuration;
  }

  return {
    async buildAuthorizationUrl(callbackUrl: string, { state, nonce, codeVerifier }: AuthorizationChecks) {
      const configuration = await createConfiguration();
      const url = openid.buildAuthorizationUrl(configuration, {
        ...definition.authorizationParameters,
        redirect_uri: callbackUrl,
        state,
        nonce,
        ...(configuration.serverMetadata().supportsPKCE() && {
          code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
          code_challenge_method: 'S256',
        }),
      });
      // Apple does not read `+` as the space between scopes.
      url.search = url.search.replaceAll('+', '%20');
      return url;
    },

    /** Redeems the authorization code in the query of `responseUrl` and validates the ID token. */
    async verifyResponse(responseUrl: URL, checks: AuthorizationChecks): Promise<ProviderIdentity> {
      const configuration = await createConfiguration();
      const tokens = await openid.authorizationCodeGrant(configuration, responseUrl, {
        expectedState: checks.state,
        expectedNonce: checks.nonce,
        pkceCodeVerifier: configuration.serverMetadata().supportsPKCE() ? checks.codeVerifier : undefined,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('token response has no id_token');
      return {
        ...definition.readProfile(claims, responseUrl.searchParams),
        subject: claims.sub,
        refreshToken: tokens.refresh_token,
      };
    },

    async revokeRefreshToken(refreshToken: string) {
      await openid.tokenRevocation(await createConfiguration(), refreshToken, { token_type_hint: 'refresh_token' });
    },
  };
}
