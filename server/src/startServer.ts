import type { VisionProvider } from './ai/visionProvider.ts';
import { createChatModel } from './ai/chat/chatModel.ts';
import { createAiProvider } from './ai/createAiProvider.ts';
import { startVisionProvider } from './ai/vision/startVisionProvider.ts';
import { createApp } from './app.ts';
import type { Config } from './config.ts';
import { migrateDatabase } from './database/migrations.ts';
import { createRequestPool } from './database/pool.ts';
import type { Dependencies } from './dependencies.ts';
import { createDirectoryMediaStore } from './features/media/mediaStore.ts';
import { createPhotoProcessor } from './features/media/photoProcessor.ts';
import { createSignInProviders } from './features/socialSignIn/providers.ts';
import { scheduleBackfills } from './features/vision/jobs.ts';
import { startListener } from './http/listener.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import { startJobRunner } from './jobs/runner.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';

/** `publicUrl` defaults to the bound address, which is not known in advance when `port` is 0. */
export type ServerConfig = Omit<Config, 'publicUrl'> & { publicUrl?: string };
export type DependencyOverrides = Partial<
  Pick<Dependencies, 'logger' | 'signInProviders'> & { visionProvider: VisionProvider }
>;

export interface RunningServer {
  url: string;
  port: number;
  dependencies: Dependencies;
  /** Finishes active requests and jobs, then closes every resource. Repeated calls share one shutdown. */
  stop(): Promise<void>;
}

/** Applies migrations, then serves the API and runs jobs. */
export async function startServer(config: ServerConfig, overrides: DependencyOverrides = {}): Promise<RunningServer> {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  const mediaStore = await createDirectoryMediaStore(config.mediaDirectory);
  await migrateDatabase(config.databaseUrl, logger);

  const listener = await startListener(config.host, config.port);
  const pool = createRequestPool(config.databaseUrl, config.databasePoolSize, logger);
  let ownVisionProvider: ReturnType<typeof startVisionProvider> | undefined;
  const visionProvider = overrides.visionProvider ?? (ownVisionProvider = startVisionProvider(config, logger));
  const dependencies: Dependencies = {
    config: { ...config, publicUrl: config.publicUrl ?? listener.url },
    logger,
    pool,
    mediaStore,
    aiProvider: createAiProvider(visionProvider, createChatModel(config), logger),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    photoProcessor: createPhotoProcessor(),
    rateLimiter: createRateLimiter(pool),
    signInProviders: overrides.signInProviders ?? createSignInProviders(config),
  };
  listener.serve(createApp(dependencies));
  const jobRunner = startJobRunner(dependencies);
  const cancelBackfills = scheduleBackfills(dependencies);
  logger.info({ url: listener.url }, 'server listening');

  async function shutDownServer(): Promise<void> {
    logger.info('server draining');
    await Promise.all([listener.drain(), jobRunner.stop()]);
    cancelBackfills();
    await Promise.all([dependencies.photoProcessor.close(), ownVisionProvider?.close()]);
    await pool.end();
    logger.info('server stopped');
  }

  let shutdown: Promise<void> | undefined;
  return { url: listener.url, port: listener.port, dependencies, stop: () => (shutdown ??= shutDownServer()) };
}
