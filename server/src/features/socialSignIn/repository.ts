import type { SignInProviderName } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import { queryOptionalRow, queryRows } from '../../database/queries.ts';
import { hashSecret } from '../auth/secrets.ts';
import type { AuthorizationChecks, ProviderIdentity } from './signInProvider.ts';

const AUTHORIZATION_REQUEST_LIFETIME = '15 minutes';
const EXCHANGE_CODE_LIFETIME = '2 minutes';

export interface AuthorizationRequest extends AuthorizationChecks {
  provider: SignInProviderName;
  appCodeChallenge: string;
  appRedirectUri: string;
}

export async function insertAuthorizationRequest(database: Database, request: AuthorizationRequest): Promise<void> {
  await database.query(
    `INSERT INTO authorization_requests
       (state_hash, provider, nonce, code_verifier, app_code_challenge, app_redirect_uri, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, now() + $7::interval)`,
    [
      hashSecret(request.state),
      request.provider,
      request.nonce,
      request.codeVerifier,
      request.appCodeChallenge,
      request.appRedirectUri,
      AUTHORIZATION_REQUEST_LIFETIME,
    ],
  );
}

/** Deletes and returns the request, so that each `state` is accepted once. */
export async function consumeAuthorizationRequest(database: Database, provider: SignInProviderName, state: string) {
  const row = await queryOptionalRow<Omit<AuthorizationRequest, 'state'> & { hasExpired: boolean }>(
    database,
    `DELETE FROM authorization_requests WHERE state_hash = $1 AND provider = $2
     RETURNING provider, nonce, code_verifier AS "codeVerifier", app_code_challenge AS "appCodeChallenge",
       app_redirect_uri AS "appRedirectUri", expires_at < now() AS "hasExpired"`,
    [hashSecret(state), provider],
  );
  return row && { ...row, state };
}

export async function insertExchangeCode(database: Database, code: string, userId: string, codeChallenge: string) {
  await database.query(
    `INSERT INTO exchange_codes (code_hash, user_id, app_code_challenge, expires_at)
     VALUES ($1, $2, $3, now() + $4::interval)`,
    [hashSecret(code), userId, codeChallenge, EXCHANGE_CODE_LIFETIME],
  );
}

/** Deletes an unexpired code that was issued for `codeChallenge`, and returns its user's id. */
export async function consumeExchangeCode(database: Database, code: string, codeChallenge: string) {
  const row = await queryOptionalRow<{ userId: string }>(
    database,
    `DELETE FROM exchange_codes WHERE code_hash = $1 AND app_code_challenge = $2 AND expires_at > now()
     RETURNING user_id AS "userId"`,
    [hashSecret(code), codeChallenge],
  );
  return row?.userId;
}

export async function deleteExpiredAuthorizations(database: Database): Promise<void> {
  // An expired request is kept for a day, so that a late callback can still be redirected to the app.
  await database.query(`DELETE FROM authorization_requests WHERE expires_at < now() - interval '1 day'`);
  await database.query('DELETE FROM exchange_codes WHERE expires_at < now()');
}

export async function findLinkedUserId(database: Database, provider: SignInProviderName, subject: string) {
  const row = await queryOptionalRow<{ userId: string }>(
    database,
    'SELECT user_id AS "userId" FROM provider_identities WHERE provider = $1 AND subject = $2',
    [provider, subject],
  );
  return row?.userId;
}

export async function upsertIdentity(
  database: Database,
  userId: string,
  provider: SignInProviderName,
  { subject, refreshToken }: Pick<ProviderIdentity, 'subject' | 'refreshToken'>,
): Promise<void> {
  await database.query(
    `INSERT INTO provider_identities (provider, subject, user_id, refresh_token) VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject) DO UPDATE
     SET refresh_token = coalesce(excluded.refresh_token, provider_identities.refresh_token)`,
    [provider, subject, userId, refreshToken],
  );
}

export function listProviderTokens(database: Database, userId: string) {
  return queryRows<{ provider: SignInProviderName; refreshToken: string }>(
    database,
    `SELECT provider, refresh_token AS "refreshToken" FROM provider_identities
     WHERE user_id = $1 AND refresh_token IS NOT NULL`,
    [userId],
  );
}

export async function setInitialDisplayName(database: Database, userId: string, displayName: string): Promise<void> {
  await database.query(`UPDATE users SET display_name = $2 WHERE id = $1 AND display_name = ''`, [userId, displayName]);
}
