import type { Dependencies } from '../../dependencies.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';

const DAY_SECONDS = 24 * 60 * 60;

export interface SignInRequester {
  email: string;
  network: string;
}

interface EmailRateLimit extends RateLimit {
  isPerNetwork: boolean;
}

// One network gets a tenth of an address's total, so it cannot lock the owner out. Each total comes last, so that
// it does not count requests that a network's limit refuses.

/** Counts unused codes, which bounds unwanted mail. */
export const UNUSED_CODE_LIMITS: EmailRateLimit[] = [
  { name: 'codePerEmailAndNetwork', maxCount: 5, windowSeconds: 15 * 60, isPerNetwork: true },
  { name: 'dailyCodePerEmailAndNetwork', maxCount: 10, windowSeconds: DAY_SECONDS, isPerNetwork: true },
  { name: 'dailyCodePerEmail', maxCount: 100, windowSeconds: DAY_SECONDS, isPerNetwork: false },
];

/** Counts failed verifications, which bounds guessing. */
export const FAILED_ATTEMPT_LIMITS: EmailRateLimit[] = [
  { name: 'dailyAttemptPerEmailAndNetwork', maxCount: 15, windowSeconds: DAY_SECONDS, isPerNetwork: true },
  { name: 'dailyAttemptPerEmail', maxCount: 150, windowSeconds: DAY_SECONDS, isPerNetwork: false },
];

function getLimitKey({ isPerNetwork }: EmailRateLimit, { email, network }: SignInRequester): string {
  return isPerNetwork ? `${email} ${network}` : email;
}

export async function consumeEmailLimits(
  { rateLimiter }: Dependencies,
  limits: EmailRateLimit[],
  requester: SignInRequester,
): Promise<void> {
  for (const limit of limits) await rateLimiter.consume(limit, getLimitKey(limit, requester));
}

export async function refundEmailLimits(
  { rateLimiter, logger }: Dependencies,
  limits: EmailRateLimit[],
  requester: SignInRequester,
): Promise<void> {
  const refunds = limits.map((limit) => rateLimiter.refund(limit, getLimitKey(limit, requester)));
  await Promise.all(refunds).catch((err: unknown) => logger.warn({ err }, 'rate limit refund failed'));
}
