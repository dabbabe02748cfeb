import type pg from 'pg';
import type { Logger } from 'pino';
import type { AiProvider } from './ai/createAiProvider.ts';
import type { Config } from './config.ts';
import type { MediaStore } from './features/media/mediaStore.ts';
import type { PhotoProcessor } from './features/media/photoProcessor.ts';
import type { SignInProviders } from './features/socialSignIn/signInProvider.ts';
import type { RateLimiter } from './http/rateLimiter.ts';
import type { Mailer } from './mail/mailer.ts';

export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  aiProvider: AiProvider;
  mailer: Mailer;
  mediaStore: MediaStore;
  photoProcessor: PhotoProcessor;
  rateLimiter: RateLimiter;
  signInProviders: SignInProviders;
}
