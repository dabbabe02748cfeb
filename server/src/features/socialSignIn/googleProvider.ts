import { emailSchema } from '@hemlore/contract';
import { createSignInProvider, type AuthorizationServer, type SignInProvider } from './signInProvider.ts';

const GOOGLE_SERVER: AuthorizationServer = {
  metadata: {
    issuer: 'https://accounts.google.com',
    authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    token_endpoint: 'https://oauth2.googleapis.com/token',
    revocation_endpoint: 'https://oauth2.googleapis.com/revoke',
    code_challenge_methods_supported: ['S256'],
  },
};

export interface GoogleCredentials {
  clientId: string;
  clientSecret: string;
}

export function createGoogleProvider(credentials: GoogleCredentials, server = GOOGLE_SERVER): SignInProvider {
  return createSignInProvider({
    server,
    clientId: credentials.clientId,
    getClientSecret: () => credentials.clientSecret,
    authorizationParameters: { scope: 'openid email profile', prompt: 'select_account' },
    readProfile(claims) {
      const email = emailSchema.safeParse(claims.email).data;
      // Outside Gmail and Workspace (`hd`), email_verified means only that the user once owned the address.
      const isHostedByGoogle = /@(gmail|googlemail)\.com$/.test(email ?? '') || Boolean(claims.hd);
      return {
        verifiedEmail: claims.email_verified === true && isHostedByGoogle ? email : undefined,
        displayName: typeof claims.name === 'string' ? claims.name : undefined,
      };
    },
  });
}
