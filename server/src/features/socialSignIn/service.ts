import {
  accountChangesSchema,
  endpoints,
  type Session,
  type SignInProviderName,
  type SocialSignInResult,
} from '@hemlore/contract';
import { calculatePKCECodeChallenge } from 'openid-client';
import { withTransaction, type Database } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createFieldError, requireFound } from '../../http/apiError.ts';
import { findOrCreateUserId } from '../account/repository.ts';
import { generateToken } from '../auth/secrets.ts';
import { signInUser } from '../auth/service.ts';
import {
  consumeAuthorizationRequest,
  consumeExchangeCode,
  findLinkedUserId,
  insertAuthorizationRequest,
  insertExchangeCode,
  setInitialDisplayName,
  upsertIdentity,
  type AuthorizationRequest,
} from './repository.ts';
import type { ProviderIdentity } from './signInProvider.ts';

/** OAuth 2.0's error code for a user who declines, and Apple's. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

type CallbackParameters = Record<string, string> & { state: string };

function requireProvider({ signInProviders, config }: Dependencies, name: SignInProviderName) {
  return {
    provider: requireFound(signInProviders[name], 'sign-in provider'),
    callbackUrl: new URL(config.publicUrl + endpoints.receiveProviderRedirect.path.replace(':provider', name)).href,
  };
}

function appendQuery(url: string, parameters: Record<string, string>): URL {
  return new URL(`?${new URLSearchParams(parameters)}`, url);
}

/** Records an authorization request and returns the URL of the provider's sign-in page. */
export async function startSocialSignIn(
  dependencies: Dependencies,
  providerName: SignInProviderName,
  { redirectUri, codeChallenge }: { redirectUri: string; codeChallenge: string },
): Promise<URL> {
  const { provider, callbackUrl } = requireProvider(dependencies, providerName);
  if (!dependencies.config.appRedirectUris.includes(redirectUri)) {
    throw createFieldError('redirectUri', 'redirectUri is not listed in APP_REDIRECT_URIS');
  }
  const request: AuthorizationRequest = {
    provider: providerName,
    state: generateToken(),
    nonce: generateToken(),
    codeVerifier: generateToken(),
    appCodeChallenge: codeChallenge,
    appRedirectUri: redirectUri,
  };
  await insertAuthorizationRequest(dependencies.pool, request);
  return provider.buildAuthorizationUrl(callbackUrl, request);
}

/** Returns the id of the identity's user. An unknown identity joins or creates an account only by a verified address. */
async function linkIdentity(client: Database, providerName: SignInProviderName, identity: ProviderIdentity) {
  const userId =
    (await findLinkedUserId(client, providerName, identity.subject)) ??
    (identity.verifiedEmail && (await findOrCreateUserId(client, identity.verifiedEmail)));
  if (!userId) return undefined;
  await upsertIdentity(client, userId, providerName, identity);
  const displayName = accountChangesSchema.shape.displayName.safeParse(identity.displayName).data;
  if (displayName) await setInitialDisplayName(client, userId, displayName);
  return userId;
}

async function issueExchangeCode(
  dependencies: Dependencies,
  request: AuthorizationRequest,
  parameters: CallbackParameters,
): Promise<SocialSignInResult> {
  if (CANCELLATION_ERRORS.includes(parameters.error ?? '')) return { error: 'cancelled' };
  const { provider, callbackUrl } = requireProvider(dependencies, request.provider);
  const identity = await provider.verifyResponse(appendQuery(callbackUrl, parameters), request).catch((err) => {
    dependencies.logger.warn({ err, provider: request.provider, oauthError: err.error }, 'provider response rejected');
  });
  if (!identity) return { error: 'provider_failed' };

  return withTransaction(dependencies.pool, async (client) => {
    const userId = await linkIdentity(client, request.provider, identity);
    if (!userId) return { error: 'email_unverified' };
    const code = generateToken();
    await insertExchangeCode(client, code, userId, request.appCodeChallenge);
    return { code };
  });
}

/** Handles the provider's callback and returns the app's redirect URI with an exchange code or an error. */
export async function completeSocialSignIn(
  dependencies: Dependencies,
  providerName: SignInProviderName,
  parameters: CallbackParameters,
): Promise<URL> {
  const request = await consumeAuthorizationRequest(dependencies.pool, providerName, parameters.state);
  if (!request) throw createFieldError('state', 'This sign-in has ended. Close this window and try again.');
  const result: SocialSignInResult = request.hasExpired
    ? { error: 'expired' }
    : await issueExchangeCode(dependencies, request, parameters);
  return appendQuery(request.appRedirectUri, result);
}

export async function redeemExchangeCode(
  { pool, config }: Dependencies,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<Session> {
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  return withTransaction(pool, async (client) => {
    const userId = await consumeExchangeCode(client, code, codeChallenge);
    if (!userId) throw new ApiError('code_invalid', 'code is unknown, used, expired or bound to another codeVerifier');
    return signInUser(client, config.publicUrl, userId);
  });
}
