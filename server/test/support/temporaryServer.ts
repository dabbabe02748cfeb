import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadConfig } from '../../src/config.ts';
import { startServer, type DependencyOverrides } from '../../src/startServer.ts';
import { createFakeVisionProvider } from './fakeVisionProvider.ts';
import { createTemporaryDatabase } from './postgres.ts';
import { startSmtpServer } from './smtpServer.ts';

export interface TemporaryServerOptions {
  env?: Record<string, string | undefined>;
  overrides?: DependencyOverrides;
  templateName?: string;
}

/** Starts the API on an ephemeral port with its own database, media directory and SMTP server. */
export async function startTemporaryServer({ env, overrides, templateName }: TemporaryServerOptions = {}) {
  const database = await createTemporaryDatabase({ templateName });
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hemlore-media-'));
  const smtp = await startSmtpServer();
  const deleteResources = () =>
    Promise.all([smtp.stop(), database.drop(), rm(mediaDirectory, { recursive: true, force: true })]);
  const serverEnv = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Hemlore <hello@hemlore.test>',
    MEDIA_DIRECTORY: mediaDirectory,
    // This directory holds no model, so an instance without the fake provider downloads nothing.
    VISION_MODEL_DIRECTORY: mediaDirectory,
    PORT: '0',
    LOG_LEVEL: 'error',
    ...env,
  };

  try {
    const config = loadConfig(serverEnv);
    const server = await startServer(env?.PUBLIC_URL ? config : { ...config, publicUrl: undefined }, {
      visionProvider: createFakeVisionProvider(),
      ...overrides,
    });
    return {
      ...server,
      pool: server.dependencies.pool,
      config: server.dependencies.config,
      /** The variables that start another instance on the same database and media directory. */
      env: serverEnv,
      smtp,
      async stop(): Promise<void> {
        await server.stop().finally(deleteResources);
      },
    };
  } catch (error) {
    await deleteResources();
    throw error;
  }
}
export type TemporaryServer = Awaited<ReturnType<typeof startTemporaryServer>>;
