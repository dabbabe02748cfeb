import type { Session } from '@hemlore/contract';
import { afterAll, beforeAll, inject } from 'vitest';
import { createApiClient } from './apiClient.ts';
import { waitUntilJobsFinish } from './jobs.ts';
import { generateHandle, registerMember, type MemberOptions } from './members.ts';
import { startTemporaryServer, type TemporaryServerOptions } from './temporaryServer.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

export const generateEmail = () => `${generateHandle()}@hemlore.test`;

export async function startTestServer(options: TemporaryServerOptions = {}) {
  const server = await startTemporaryServer({ templateName: inject('templateName'), ...options });
  const { url, pool, smtp } = server;
  const anonymous = createApiClient(url);

  async function createMember(memberOptions?: MemberOptions) {
    const { client, tokens, user, handle } = await registerMember(url, pool, {
      email: generateEmail(),
      ...memberOptions,
    });
    return { ...client, ...tokens, id: user.id, email: user.email, handle };
  }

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

    createMember,
    createMembers: (count: number) => Promise.all(Array.from({ length: count }, () => createMember())),

    waitUntilJobsFinish: () => waitUntilJobsFinish(pool),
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
