import { z } from 'zod';
import { accountSchema } from './account.ts';
import type { EndpointTable } from './endpoint.ts';
import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from './limits.ts';
import { normalizeText } from './text.ts';

const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address.';

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .overwrite((text) => normalizeText(text).toLowerCase())
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string()
  .overwrite((text) => normalizeText(text).normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`);

export const sessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: accountSchema });
export type Session = z.output<typeof sessionSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const authEndpoints = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a one-time sign-in code by e-mail',
    access: 'anonymous',
    body: z.object({ email: emailSchema }),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session',
    access: 'anonymous',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: sessionSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the tokens of a session',
    access: 'anonymous',
    body: refreshTokenBodySchema,
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session identified by the bearer token or by `refreshToken`',
    access: 'anonymous',
    body: refreshTokenBodySchema.partial(),
  },
} as const satisfies EndpointTable;
