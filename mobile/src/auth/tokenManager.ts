import { endpoints, type Session } from '@hemlore/contract';
import { z } from 'zod';
import { hasErrorCode } from '../api/apiError';
import type { HttpTransport } from '../api/httpTransport';
import type { PlatformServices } from '../platform/platformServices';
import { createTaskQueue } from '../sync/tasks';

const REFRESH_TIMEOUT_MS = 15_000;

const sessionTokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Set on the token pair that requests the account's deletion. A later refresh proves that it failed, and unsets it. */
  deletionStatus: z.enum(['requested', 'confirmed']).optional(),
});
type SessionTokens = z.infer<typeof sessionTokensSchema>;
type DeletionStatus = SessionTokens['deletionStatus'];

export function getSessionTokens({ user, accessToken, refreshToken }: Session): SessionTokens {
  return { userId: user.id, accessToken, refreshToken };
}

/** Holds the session's tokens. Calls `onRejected` only when the server rejects the refresh token. */
export function createTokenManager(
  transport: HttpTransport,
  { tokenStore, crashReporter }: PlatformServices,
  onRejected: (rejection: { userId: string; isAccountDeleted: boolean }) => void,
) {
  const writeQueue = createTaskQueue();
  let tokens: SessionTokens | null = null;
  let activeRefresh: { promise: Promise<void>; controller: AbortController } | undefined;

  /** After a failed write the session still works until the app closes. */
  function setTokens(nextTokens: SessionTokens | null): Promise<void> {
    tokens = nextTokens;
    return writeQueue
      .run(() => (nextTokens ? tokenStore.write(JSON.stringify(nextTokens)) : tokenStore.clear()))
      .catch(crashReporter.recordError);
  }

  async function requestTokens(
    expiredTokens: SessionTokens,
    deletionStatus: DeletionStatus,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      const session = await transport.sendRequest<Session>({
        method: endpoints.refreshSession.method,
        url: endpoints.refreshSession.path,
        data: { refreshToken: expiredTokens.refreshToken },
        timeout: REFRESH_TIMEOUT_MS,
        signal,
      });
      if (tokens === expiredTokens) await setTokens({ ...getSessionTokens(session), deletionStatus });
    } catch (error) {
      if (tokens === expiredTokens && hasErrorCode(error, 'refresh_token_invalid', 'account_not_found')) {
        // A server on an empty or outdated database also lacks the account, so its response alone proves no deletion.
        const isAccountDeleted = hasErrorCode(error, 'account_not_found') && tokens.deletionStatus !== undefined;
        onRejected({ userId: tokens.userId, isAccountDeleted });
      }
      throw error;
    } finally {
      activeRefresh = undefined;
    }
  }

  return {
    getTokens: () => tokens,
    getHeaders: (): Record<string, string> => (tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : {}),
    saveSession: (session: Session) => setTokens(getSessionTokens(session)),
    markDeletionConfirmed: () => setTokens(tokens && { ...tokens, deletionStatus: 'confirmed' }),
    clearTokens: () => setTokens(null),
    cancelRefresh: () => activeRefresh?.controller.abort(),
    waitUntilRefreshed: () => activeRefresh?.promise,

    async loadTokens(): Promise<SessionTokens | null> {
      const storedValue = await tokenStore.read();
      tokens = storedValue === null ? null : sessionTokensSchema.parse(JSON.parse(storedValue));
      return tokens;
    },

    /** Replaces `expiredTokens`, unless that has happened already. Concurrent callers share one request. */
    async refreshTokens(expiredTokens: SessionTokens, deletionStatus?: DeletionStatus): Promise<void> {
      if (tokens !== expiredTokens) return;
      if (!activeRefresh) {
        const controller = new AbortController();
        activeRefresh = { controller, promise: requestTokens(expiredTokens, deletionStatus, controller.signal) };
      }
      await activeRefresh.promise;
    },
  };
}
export type TokenManager = ReturnType<typeof createTokenManager>;
