import type { PlatformServices } from '../../mobile/src/platform/platformServices';
import { storeSession } from '../../mobile/test/support/storeSession';

const INITIAL_SESSION_KEY = 'hemlore.initialSession';

/** Lets a browser test start signed in, with a session that it obtained from the API and left in `localStorage`. */
export function withInitialSession(platformServices: PlatformServices): PlatformServices {
  const { tokenStore } = platformServices;

  async function read(): Promise<string | null> {
    const sessionJson = localStorage.getItem(INITIAL_SESSION_KEY);
    if (sessionJson) {
      await storeSession(platformServices, JSON.parse(sessionJson));
      localStorage.removeItem(INITIAL_SESSION_KEY);
    }
    return tokenStore.read();
  }

  return { ...platformServices, tokenStore: { ...tokenStore, read } };
}
