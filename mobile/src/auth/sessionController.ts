import { endpoints, type Account, type Session } from '@hemlore/contract';
import { sessionEnded, sessionStarted, type SessionEndReason } from '../store/sessionSlice';
import { eraseCachedData, eraseUserData } from '../store/userStorage';
import type { AppContext } from '../sync/syncContext';
import { selectUnsentChangeCount } from '../sync/syncStatus';
import { createTaskQueue, ignoreError } from '../sync/tasks';
import { createUserClient, type UserClient } from '../sync/userClient';
import type { TokenManager } from './tokenManager';

/** Starts and ends sessions, one transition at a time. */
export function createSessionController(context: AppContext, tokens: TokenManager) {
  const { store, queryClient, api, platformServices } = context;
  const { crashReporter } = platformServices;
  const transitionQueue = createTaskQueue();
  /** Stays set after the session ends, because screens render once more before they unmount. */
  let userClient: UserClient | undefined;

  async function startSession(userId: string, account?: Account): Promise<boolean> {
    const nextClient = createUserClient(context, userId);
    if (!(await nextClient.start(account))) return false;
    userClient = nextClient;
    crashReporter.setUserId(userId);
    store.dispatch(sessionStarted());
    return true;
  }

  async function stopUserClient(): Promise<void> {
    tokens.cancelRefresh();
    await userClient?.stop();
  }

  async function endSession(reason: SessionEndReason | null): Promise<void> {
    await tokens.clearTokens();
    queryClient.clear();
    crashReporter.setUserId(null);
    store.dispatch(sessionEnded(reason));
  }

  /** Ends the session but keeps its unsent changes, which sync when the same user signs in again. */
  async function suspendSession(): Promise<void> {
    if (!userClient || store.getState().session.status !== 'signedIn') return;
    await stopUserClient();
    const eraseData = selectUnsentChangeCount(store.getState()) > 0 ? eraseCachedData : eraseUserData;
    await eraseData(platformServices, userClient.userId).catch(crashReporter.recordError);
    await endSession('expired');
  }

  async function eraseDeletedAccount(userId: string): Promise<void> {
    // The response to a slow deletion can arrive after another user has signed in.
    const isCurrentUser = tokens.getTokens()?.userId === userId;
    if (isCurrentUser) {
      await tokens.markDeletionConfirmed();
      await stopUserClient();
    }
    await eraseUserData(platformServices, userId).catch(crashReporter.recordError);
    if (isCurrentUser) await endSession('accountDeleted');
  }

  return {
    getUserClient: () => userClient,
    expireSession: () => transitionQueue.run(suspendSession),
    eraseDeletedAccount: (userId: string) => transitionQueue.run(() => eraseDeletedAccount(userId)),
    /** Resolves after the transitions that have already been requested. */
    getEndReason: () => transitionQueue.run(async () => store.getState().session.endReason),
    stop: () => transitionQueue.run(stopUserClient),

    restoreSession: () =>
      transitionQueue.run(async () => {
        try {
          const { userId, deletionStatus } = (await tokens.loadTokens()) ?? {};
          if (userId) {
            if (deletionStatus === 'confirmed') return await eraseDeletedAccount(userId);
            if (await startSession(userId)) return;
            // Tokens without a state remain after an interrupted sign-out, and in the iOS keychain after a reinstall.
            await eraseUserData(platformServices, userId);
            await tokens.clearTokens();
          }
        } catch (error) {
          crashReporter.recordError(error);
        }
        store.dispatch(sessionEnded(null));
      }),

    signIn: (session: Session) =>
      transitionQueue.run(async () => {
        await suspendSession();
        await tokens.saveSession(session);
        await startSession(session.user.id, session.user);
      }),

    /** Erases the user from the device, unsent changes included. Works offline. */
    signOut: () =>
      transitionQueue.run(async () => {
        if (!userClient) return;
        await stopUserClient();
        const refreshToken = tokens.getTokens()?.refreshToken;
        if (refreshToken) api.request(endpoints.signOut, { body: { refreshToken } }).catch(ignoreError);
        await eraseUserData(platformServices, userClient.userId).catch(crashReporter.recordError);
        await endSession(null);
      }),
  };
}
export type SessionController = ReturnType<typeof createSessionController>;
