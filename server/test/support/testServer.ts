import { randomBytes } from 'node:crypto';
import type { AccountChanges, Session } from '@hemlore/contract';
import { afterAll, beforeAll, inject, vi } from 'vitest';
import { findOrCreateUserId } from '../../src/features/account/repository.ts';
import { createSession } from '../../src/features/auth/sessions.ts';
import { createApiClient } from './apiClient.ts';
import { startTemporaryServer, type TemporaryServerOptions } from './temporaryServer.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

const generateHandle = () => `member_${randomBytes(5).toString('hex')}`;
export const generateEmail = () => `${generateHandle()}@hemlore.test`;

export async function startTestServer(options: TemporaryServerOptions = {}) {
  const server = await startTemporaryServer({ templateName: inject('templateName'), ...options });
  const { url, pool, smtp } = server;
  const anonymous = createApiClient(url);

  return {
    ...server,
    anonymous,

    /** Signs in with an e-mailed code. A new account has no handle yet. */
    async signIn(email = generateEmail()) {
      await anonymous.post('/auth/code', { email }).expect(204);
      const response = await anonymous.post('/auth/verify', { email, code: smtp.getLatestCode(email) }).expect(200);
      const session: Session = response.body;
      return { ...createApiClient(url, session.accessToken), ...session, id: session.user.id, email };
    },

    /** Creates a signed-in member with a complete profile, without the SMTP round trip. */
    async createMember({ isModerator = false, ...changes }: AccountChanges & { isModerator?: boolean } = {}) {
      const email = generateEmail();
      const id = await findOrCreateUserId(pool, email);
      if (isModerator) await pool.query('UPDATE users SET is_moderator = true WHERE id = $1', [id]);
      const tokens = await createSession(pool, id);
      const client = createApiClient(url, tokens.accessToken);
      const handle = changes.handle ?? generateHandle();
      await client.patch('/account', { displayName: 'Test Member', ...changes, handle }).expect(200);
      return { ...client, ...tokens, id, email, handle };
    },

    /** Waits until no job is running or due. */
    async waitUntilJobsFinish(): Promise<void> {
      const isQueueIdle = async () => {
        const { rowCount } = await pool.query(
          `SELECT FROM graphile_worker.jobs
           WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`,
        );
        return rowCount === 0;
      };
      await vi.waitUntil(isQueueIdle, { timeout: 50_000, interval: 20 });
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestMember = Awaited<ReturnType<TestServer['createMember']>>;

/** Runs one server for the current file or suite. The returned object is filled in by `beforeAll`. */
export function setUpTestServer(options?: TemporaryServerOptions): TestServer {
  const server: Partial<TestServer> = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop?.());
  return server as TestServer;
}
