import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@hemlore/contract';
import type pg from 'pg';
import type { Database } from '../../database/pool.ts';
import { queryOptionalRow } from '../../database/queries.ts';
import { hashSecret } from './secrets.ts';

const MAX_ATTEMPT_COUNT = 5;

function hashCode(email: string, code: string): Buffer {
  return hashSecret(`${email}:${code}`);
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces the previous code of `email`. */
export async function storeSignInCode(database: Database, email: string, code: string): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, hashCode(email, code), SIGN_IN_CODE_LIFETIME_MINUTES],
  );
}

/** Counts an attempt and deletes the code when it matches. The caller must commit after a mismatch too. */
export async function redeemSignInCode(client: pg.PoolClient, email: string, code: string): Promise<boolean> {
  const attempt = await queryOptionalRow<{ isMatch: boolean }>(
    client,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > now() AND attempt_count < $3
     RETURNING code_hash = $2 AS "isMatch"`,
    [email, hashCode(email, code), MAX_ATTEMPT_COUNT],
  );
  if (!attempt?.isMatch) return false;
  await client.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  return true;
}

export async function deleteExpiredSignInCodes(database: Database): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
}
