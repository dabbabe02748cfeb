import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const ENV_FILE_URL = new URL('../../../.env', import.meta.url);
const SETUP_INSTRUCTION = `Start PostgreSQL 15 or later, and set DATABASE_URL, in the environment or in .env at the \
project root, to a role that may create databases. For example:

  DATABASE_URL=postgres://hemlore:secret@localhost:5432/postgres`;

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

async function runStatement(databaseUrl: string, statement: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 20_000 });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

function getConfiguredDatabaseUrl(): string | undefined {
  const envFile: { DATABASE_URL?: string } = existsSync(ENV_FILE_URL)
    ? parseEnv(readFileSync(ENV_FILE_URL, 'utf8'))
    : {};
  return process.env.DATABASE_URL || envFile.DATABASE_URL || undefined;
}

function getLocalDatabaseUrl(): string {
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(path.join(directory, '.s.PGSQL.5432')));
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;
  return socketDirectory ? `${url}?host=${socketDirectory}` : url;
}

/** Returns `DATABASE_URL` from the environment or `.env`, else the local server as the operating-system user. */
export async function resolveDatabaseUrl(): Promise<string> {
  const configuredUrl = getConfiguredDatabaseUrl();
  const databaseUrl = configuredUrl ?? getLocalDatabaseUrl();
  const failureReason = await runStatement(
    databaseUrl,
    'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
  ).then(
    ({ rowCount }) => (rowCount === 1 ? undefined : 'the role lacks the CREATEDB privilege'),
    (error: NodeJS.ErrnoException) => error.message || String(error.code),
  );
  if (failureReason === undefined) return databaseUrl;
  const target = configuredUrl ? 'at DATABASE_URL' : `on this machine as "${userInfo().username}"`;
  throw new Error(`Cannot use PostgreSQL ${target}: ${failureReason}.\n\n${SETUP_INSTRUCTION}\n`);
}

/** Replaces the path of `databaseUrl`. `URL` cannot parse the valid form `postgres://user@/name?host=/socket`. */
function withDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(name)}`);
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(serverUrl: string, name: string, templateName = 'template0'): Promise<string> {
  const { rowCount } = await runStatement(serverUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runStatement(
      serverUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
  return withDatabaseName(serverUrl, name);
}

export async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`;
  // FORCE is refused to an ordinary role while autovacuum is connected; the plain form stops autovacuum itself.
  await runStatement(serverUrl, `${statement} WITH (FORCE)`).catch(() => runStatement(serverUrl, statement));
}

/** Creates a uniquely named database, empty or cloned from `templateName`. */
export async function createTemporaryDatabase(options: { templateName?: string } = {}): Promise<TemporaryDatabase> {
  const serverUrl = await resolveDatabaseUrl();
  const name = `hemlore_test_${randomBytes(8).toString('hex')}`;
  const url = await ensureDatabase(serverUrl, name, options.templateName);
  return { name, url, drop: () => dropDatabase(serverUrl, name) };
}
