import path from 'node:path';
import { z } from 'zod';
import { chatSettingsSchema, checkChatSettings } from './ai/chat/settings.ts';
import { visionSettingsSchema } from './ai/vision/settings.ts';
import { checkProviderSettings, socialSignInSettingsSchema } from './features/socialSignIn/settings.ts';

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

/** Maps `TRUST_PROXY` to Express's `trust proxy` value: a hop count or a list of addresses and subnets. */
const trustProxySchema = z
  .string()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : text.split(/\s*,\s*/)))
  .refine(
    (value) => typeof value === 'number' || z.array(proxyAddressSchema).safeParse(value).success,
    'must be a proxy count or a list of addresses and subnets',
  );

/** Each key is read from the environment variable of the same name in upper snake case. */
const configSchema = z.object({
  databaseUrl: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  publicUrl: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  smtpUrl: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  mailFrom: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  mediaDirectory: z.string().transform((directory) => path.resolve(directory)),
  ...socialSignInSettingsSchema.shape,
  ...visionSettingsSchema.shape,
  ...chatSettingsSchema.shape,
  host: z.string().default('127.0.0.1'),
  port: z.coerce.number().int().min(0).max(65_535).default(3000),
  trustProxy: trustProxySchema.default(0),
  databasePoolSize: z.coerce.number().int().min(2).default(10),
  shutdownTimeoutSeconds: z.coerce.number().int().min(1).max(3600).default(28),
  logLevel: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Config = z.output<typeof configSchema>;

export class ConfigError extends Error {}

function getVariableName(configKey: string): string {
  return configKey.replace(/[A-Z]/g, '_$&').toUpperCase();
}

/** Throws a `ConfigError` that names every missing or invalid variable. A blank variable counts as unset. */
export function loadConfig(env: Record<string, string | undefined>): Config {
  const readVariable = (configKey: string) => env[getVariableName(configKey)]?.trim() || undefined;
  const result = configSchema
    .superRefine(checkProviderSettings)
    .superRefine(checkChatSettings)
    .safeParse(
      Object.fromEntries(Object.keys(configSchema.shape).map((configKey) => [configKey, readVariable(configKey)])),
    );
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => {
    const configKey = String(issue.path[0]);
    return `  ${getVariableName(configKey)}: ${readVariable(configKey) ? issue.message : 'is required'}`;
  });
  throw new ConfigError(`Invalid environment variables:\n${lines.join('\n')}`);
}
