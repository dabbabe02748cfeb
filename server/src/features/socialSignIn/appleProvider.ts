import type { KeyObject } from 'node:crypto';
import { emailSchema } from '@hemlore/contract';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { createSignInProvider, type AuthorizationServer, type SignInProvider } from './signInProvider.ts';

const APPLE_SERVER: AuthorizationServer = {
  metadata: {
    issuer: 'https://appleid.apple.com',
    authorization_endpoint: 'https://appleid.apple.com/auth/authorize',
    token_endpoint: 'https://appleid.apple.com/auth/token',
    revocation_endpoint: 'https://appleid.apple.com/auth/revoke',
  },
};

export interface AppleCredentials {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().default(''), lastName: z.string().default('') }),
});

/** Apple sends the name only at the first authorization, as JSON in the `user` form field. */
function parseDisplayName(userJson: string | null): string | undefined {
  try {
    const { name } = appleUserSchema.parse(JSON.parse(userJson ?? ''));
    return `${name.firstName} ${name.lastName}`;
  } catch {
    return undefined;
  }
}

export function createAppleProvider(credentials: AppleCredentials, server = APPLE_SERVER): SignInProvider {
  return createSignInProvider({
    server,
    clientId: credentials.clientId,
    getClientSecret: () =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
        .setIssuer(credentials.teamId)
        .setSubject(credentials.clientId)
        .setAudience(server.metadata.issuer)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(credentials.privateKey),
    // Apple requires form_post whenever a scope is requested.
    authorizationParameters: { scope: 'name email', response_mode: 'form_post' },
    readProfile: (claims, callbackParameters) => ({
      // Apple sends email_verified as a boolean or as a string.
      verifiedEmail: String(claims.email_verified) === 'true' ? emailSchema.safeParse(claims.email).data : undefined,
      displayName: parseDisplayName(callbackParameters.get('user')),
    }),
  });
}
