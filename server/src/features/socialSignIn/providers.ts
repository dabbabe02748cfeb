import { createAppleProvider } from './appleProvider.ts';
import { createGoogleProvider } from './googleProvider.ts';
import type { SocialSignInSettings } from './settings.ts';
import type { SignInProviders } from './signInProvider.ts';

export function createSignInProviders(settings: SocialSignInSettings): SignInProviders {
  const { googleClientId, googleClientSecret, appleClientId, appleTeamId, appleKeyId, applePrivateKey } = settings;
  const providers: SignInProviders = {};
  if (googleClientId && googleClientSecret) {
    providers.google = createGoogleProvider({ clientId: googleClientId, clientSecret: googleClientSecret });
  }
  if (appleClientId && appleTeamId && appleKeyId && applePrivateKey) {
    providers.apple = createAppleProvider({
      clientId: appleClientId,
      teamId: appleTeamId,
      keyId: appleKeyId,
      privateKey: applePrivateKey,
    });
  }
  return providers;
}
