import type { Session } from '@hemlore/contract';
import type pg from 'pg';
import { z } from 'zod';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRow, queryRows } from '../../database/queries.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Viewer } from '../../http/viewer.ts';
import { generateToken, hashSecret } from './secrets.ts';

const ACCESS_TOKEN_LIFETIME = '1 hour';
const SESSION_IDLE_LIFETIME = '180 days';

export type TokenPair = Pick<Session, 'accessToken' | 'refreshToken'>;

interface SessionRow {
  id: string;
  authId: string;
}

const FIND_VIEWERS_STATEMENT = prepareStatement(`
  SELECT (
    SELECT json_build_object('id', u.id, 'handle', u.handle, 'isModerator', u.is_moderator)
    FROM session_tokens t JOIN sessions s ON s.id = t.session_id JOIN users u ON u.id = s.user_id
    WHERE t.access_token_hash = token.hash AND t.access_expires_at > now()
  ) AS viewer
  FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY token (hash, ordinal) ORDER BY token.ordinal`);

/** Returns the viewer of each of `accessTokens` in order, or `undefined` for an unknown or expired one. */
export async function findViewers(database: Database, accessTokens: string[]): Promise<(Viewer | undefined)[]> {
  const tokenHashes = accessTokens.map(hashSecret);
  const rows = await queryRows<{ viewer: Viewer | null }>(database, FIND_VIEWERS_STATEMENT, [tokenHashes]);
  return rows.map(({ viewer }) => viewer ?? undefined);
}

/** The `authId` prefix identifies the account after its sessions are deleted. Other members never see that id. */
async function issueTokens(database: Database, session: SessionRow, generation: number): Promise<TokenPair> {
  const tokens = { accessToken: generateToken(), refreshToken: `${session.authId}.${generateToken()}` };
  await database.query(
    `INSERT INTO session_tokens (access_token_hash, refresh_token_hash, session_id, generation, access_expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval)`,
    [hashSecret(tokens.accessToken), hashSecret(tokens.refreshToken), session.id, generation, ACCESS_TOKEN_LIFETIME],
  );
  return tokens;
}

export async function createSession(database: Database, userId: string): Promise<TokenPair> {
  const session = await queryRow<SessionRow>(
    database,
    `INSERT INTO sessions (user_id, expires_at) VALUES ($1, now() + $2::interval)
     RETURNING id, (SELECT auth_id FROM users WHERE id = $1) AS "authId"`,
    [userId, SESSION_IDLE_LIFETIME],
  );
  return issueTokens(database, session, 0);
}

async function createRefreshError(database: Database, refreshToken: string): Promise<ApiError> {
  const authId = z.uuid().safeParse(refreshToken.split('.')[0]).data;
  return authId && !(await queryOptionalRow(database, 'SELECT FROM users WHERE auth_id = $1', [authId]))
    ? new ApiError('account_not_found', 'refreshToken belongs to an account that does not exist')
    : new ApiError('refresh_token_invalid', 'refreshToken is unknown, superseded or expired');
}

/**
 * Issues the next token pair of a session. `refreshToken` stays valid until one of its successors is used, so a
 * client that loses the response can repeat the request.
 */
export async function rotateTokens(
  client: pg.PoolClient,
  refreshToken: string,
): Promise<TokenPair & { userId: string }> {
  const refreshTokenHash = hashSecret(refreshToken);
  const session = await queryOptionalRow<SessionRow & { userId: string; generation: number }>(
    client,
    `UPDATE sessions s SET expires_at = now() + $2::interval
     FROM session_tokens t, users u
     WHERE t.refresh_token_hash = $1 AND s.id = t.session_id AND u.id = s.user_id AND s.expires_at > now()
     RETURNING s.id, u.auth_id AS "authId", s.user_id AS "userId", t.generation`,
    [refreshTokenHash, SESSION_IDLE_LIFETIME],
  );
  if (!session) throw await createRefreshError(client, refreshToken);
  await client.query(
    'DELETE FROM session_tokens WHERE session_id = $1 AND generation <= $2 AND refresh_token_hash <> $3',
    [session.id, session.generation, refreshTokenHash],
  );
  return { ...(await issueTokens(client, session, session.generation + 1)), userId: session.userId };
}

/** Deletes the session that issued either token, also when the access token has expired. */
export async function deleteSession(
  database: Database,
  { accessToken = '', refreshToken = '' }: Partial<TokenPair>,
): Promise<void> {
  await database.query(
    `DELETE FROM sessions
     WHERE id IN (SELECT session_id FROM session_tokens WHERE access_token_hash = $1 OR refresh_token_hash = $2)`,
    [hashSecret(accessToken), hashSecret(refreshToken)],
  );
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at < now()');
}
