import { z } from 'zod';
import { sessionSchema } from './auth.ts';
import type { EndpointTable } from './endpoint.ts';

export const SIGN_IN_PROVIDER_NAMES = ['apple', 'google'] as const;
export type SignInProviderName = (typeof SIGN_IN_PROVIDER_NAMES)[number];

/** The query with which the server redirects the browser back to the app. */
export const socialSignInResultSchema = z.union([
  z.object({ code: z.string() }),
  z.object({ error: z.enum(['cancelled', 'expired', 'email_unverified', 'provider_failed']) }),
]);
export type SocialSignInResult = z.output<typeof socialSignInResultSchema>;
export type SocialSignInError = Extract<SocialSignInResult, { error: string }>['error'];

const providerNameSchema = z.enum(SIGN_IN_PROVIDER_NAMES);

/** The provider's authorization response. openid-client validates the parameters other than `state`. */
const callbackParametersSchema = z.object({ state: z.string().max(200) }).catchall(z.string());

const redirectEndpoint = {
  access: 'anonymous',
  params: z.object({ provider: providerNameSchema }),
  responseContentType: 'text/plain',
  successStatus: 303,
} as const;

export const socialSignInEndpoints = {
  listSignInProviders: {
    method: 'GET',
    path: '/auth/providers',
    summary: 'List the configured social sign-in providers',
    access: 'anonymous',
    response: z.object({ providers: z.array(providerNameSchema) }),
  },
  startSocialSignIn: {
    ...redirectEndpoint,
    method: 'GET',
    path: '/auth/:provider/start',
    summary: 'Redirect the browser to the provider’s sign-in page',
    query: z.object({
      redirectUri: z.string().max(500),
      codeChallenge: z.string().regex(/^[\w-]{43}$/, 'codeChallenge must be a base64url SHA-256 digest'),
    }),
  },
  receiveProviderRedirect: {
    ...redirectEndpoint,
    method: 'GET',
    path: '/auth/:provider/callback',
    summary: 'Receive the provider’s response and redirect to the app with an exchange code or an error',
    query: callbackParametersSchema,
  },
  receiveProviderFormPost: {
    ...redirectEndpoint,
    method: 'POST',
    path: '/auth/:provider/callback',
    summary: 'Receive the provider’s response in `form_post` mode, which Apple uses',
    requestContentType: 'application/x-www-form-urlencoded',
    body: callbackParametersSchema,
  },
  redeemExchangeCode: {
    method: 'POST',
    path: '/auth/exchange',
    summary: 'Exchange a one-time code and its PKCE verifier for a session',
    access: 'anonymous',
    body: z.object({
      code: z.string().max(200),
      codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'codeVerifier must be 43–128 unreserved characters'),
    }),
    response: sessionSchema,
  },
} as const satisfies EndpointTable;
