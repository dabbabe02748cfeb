import type { Session } from '@hemlore/contract';
import { getSessionTokens } from '../../src/auth/tokenManager';
import type { PlatformServices } from '../../src/platform/platformServices';
import { accountReceived } from '../../src/store/accountSlice';
import { createStatePersistence } from '../../src/store/statePersistence';
import { createAppStore, stateRestored } from '../../src/store/store';

/** Stores what a sign-in stores, so that the next start of the app is signed in. */
export async function storeSession(platformServices: PlatformServices, session: Session): Promise<void> {
  const store = createAppStore();
  const statePersistence = createStatePersistence(store, platformServices, session.user.id);
  store.dispatch(stateRestored(await statePersistence.readState()));
  statePersistence.start();
  await statePersistence.dispatchDurably(accountReceived(session.user));
  await statePersistence.stop();
  await platformServices.tokenStore.write(JSON.stringify(getSessionTokens(session)));
}
