import type { Session } from '@hemlore/contract';
import { withTransaction } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { findOrCreateUserId, getAccount } from '../account/repository.ts';
import { createSession, rotateTokens } from './sessions.ts';
import { generateSignInCode, redeemSignInCode, storeSignInCode } from './signInCodes.ts';
import { createSignInMail } from './signInMail.ts';

/** These count unused codes, which bounds both unwanted mail and guesses against one address. */
const EMAIL_RATE_LIMITS: RateLimit[] = [
  { name: 'codePerEmail', maxCount: 5, windowSeconds: 15 * 60 },
  { name: 'dailyCodePerEmail', maxCount: 20, windowSeconds: 24 * 60 * 60 },
];

async function refundEmailRateLimits({ rateLimiter, logger }: Dependencies, email: string): Promise<void> {
  await Promise.all(EMAIL_RATE_LIMITS.map((limit) => rateLimiter.refund(limit, email))).catch((err: unknown) =>
    logger.warn({ err }, 'rate limit refund failed'),
  );
}

export async function sendSignInCode(dependencies: Dependencies, email: string): Promise<void> {
  const { pool, mailer, rateLimiter } = dependencies;
  for (const limit of EMAIL_RATE_LIMITS) await rateLimiter.consume(limit, email);
  const code = generateSignInCode();
  try {
    await mailer.send(createSignInMail(email, code));
  } catch (cause) {
    await refundEmailRateLimits(dependencies, email);
    throw new ApiError('mail_unavailable', 'SMTP server did not accept the message', { cause });
  }
  // Stored last, so a failed send keeps the previous code and grants no new attempts.
  await storeSignInCode(pool, email, code);
}

export async function signInWithCode(dependencies: Dependencies, email: string, code: string): Promise<Session> {
  const { pool, config } = dependencies;
  const session = await withTransaction(pool, async (client) => {
    if (!(await redeemSignInCode(client, email, code))) return undefined;
    const userId = await findOrCreateUserId(client, email);
    return { ...(await createSession(client, userId)), user: await getAccount(client, config.publicUrl, userId) };
  });
  if (!session) throw new ApiError('code_invalid', 'code is wrong, used or expired');
  await refundEmailRateLimits(dependencies, email);
  return session;
}

export function refreshSession({ pool, config }: Dependencies, refreshToken: string): Promise<Session> {
  return withTransaction(pool, async (client) => {
    const { userId, ...tokens } = await rotateTokens(client, refreshToken);
    return { ...tokens, user: await getAccount(client, config.publicUrl, userId) };
  });
}
