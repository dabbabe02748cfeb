import type { Session } from '@hemlore/contract';
import { withTransaction, type Database } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import { findOrCreateUserId, getAccount } from '../account/repository.ts';
import {
  consumeEmailLimits,
  FAILED_ATTEMPT_LIMITS,
  refundEmailLimits,
  UNUSED_CODE_LIMITS,
  type SignInRequester,
} from './emailRateLimits.ts';
import { createSession, rotateTokens } from './sessionRepository.ts';
import { generateSignInCode, redeemSignInCode, storeSignInCode } from './signInCodeRepository.ts';
import { createSignInMail } from './signInMail.ts';

export async function sendSignInCode(dependencies: Dependencies, requester: SignInRequester): Promise<void> {
  const { pool, mailer } = dependencies;
  const { email } = requester;
  await consumeEmailLimits(dependencies, UNUSED_CODE_LIMITS, requester);
  const code = generateSignInCode();
  try {
    await mailer.send(createSignInMail(email, code));
  } catch (cause) {
    await refundEmailLimits(dependencies, UNUSED_CODE_LIMITS, requester);
    throw new ApiError('mail_unavailable', 'SMTP server did not accept the message', { cause });
  }
  // Stored last, so a failed send keeps the previous code and grants no new attempts.
  await storeSignInCode(pool, email, code);
}

export async function signInUser(client: Database, publicUrl: string, userId: string): Promise<Session> {
  return { ...(await createSession(client, userId)), user: await getAccount(client, publicUrl, userId) };
}

export async function signInWithCode(
  dependencies: Dependencies,
  requester: SignInRequester,
  code: string,
): Promise<Session> {
  const { pool, config } = dependencies;
  const { email } = requester;
  await consumeEmailLimits(dependencies, FAILED_ATTEMPT_LIMITS, requester);
  const session = await withTransaction(pool, async (client) => {
    if (!(await redeemSignInCode(client, email, code))) return undefined;
    const userId = await findOrCreateUserId(client, email);
    return signInUser(client, config.publicUrl, userId);
  });
  if (!session) throw new ApiError('code_invalid', 'code is wrong, used or expired');
  await refundEmailLimits(dependencies, [...UNUSED_CODE_LIMITS, ...FAILED_ATTEMPT_LIMITS], requester);
  return session;
}

export function refreshSession({ pool, config }: Dependencies, refreshToken: string): Promise<Session> {
  return withTransaction(pool, async (client) => {
    const { userId, ...tokens } = await rotateTokens(client, refreshToken);
    return { ...tokens, user: await getAccount(client, config.publicUrl, userId) };
  });
}
