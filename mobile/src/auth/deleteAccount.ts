import { endpoints } from '@hemlore/contract';
import type { ApiClient } from '../api/apiClient';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { SessionController } from './sessionController';
import type { TokenManager } from './tokenManager';

const DELETION_TIMEOUT_MS = 60_000;

interface DeletionContext {
  api: ApiClient;
  tokens: TokenManager;
  session: SessionController;
}

export interface DeletionOptions {
  shouldDeleteEntries: boolean;
}

/**
 * Deletes the account on the server, then erases it from the device. The stored tokens record the request first, so
 * that if the response is lost, the token refresh after the next 401 completes the erase, also after a restart.
 */
export async function deleteAccount(
  { api, tokens, session }: DeletionContext,
  options: DeletionOptions,
): Promise<void> {
  // A refresh that is already running would store its tokens without `deletionStatus`.
  await tokens.waitUntilRefreshed();
  const previousTokens = tokens.getTokens();
  if (!previousTokens) throw new ApiError('unauthenticated', 'deleteAccount requires a signed-in user');
  await tokens.refreshTokens(previousTokens, 'requested');

  try {
    const query = { shouldDeleteEntries: String(options.shouldDeleteEntries) };
    await api.request(endpoints.deleteAccount, { query }, { timeoutMs: DELETION_TIMEOUT_MS });
  } catch (cause) {
    // A sync retries until the server responds, and receives a 401 if the account no longer exists.
    await session.getUserClient()?.engine.refreshCloset();
    if ((await session.getEndReason()) === 'accountDeleted') return;
    if (!hasErrorCode(cause, 'offline', 'timeout', 'service_unavailable')) throw cause;
    throw new ApiError('deletion_unconfirmed', 'DELETE /account has an unknown result', { cause });
  }
  await session.eraseDeletedAccount(previousTokens.userId);
}
