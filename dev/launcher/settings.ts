import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ROOT_DIRECTORY } from '../rootDirectory.ts';

const LOOPBACK_ADDRESS = '127.0.0.1';

const portSchema = z.coerce.number().int().min(1).max(65_535);
const environmentSchema = z.object({
  DEV_APP_PORT: portSchema.default(8081),
  DEV_API_PORT: portSchema.default(4000),
  DEV_INBOX_PORT: portSchema.default(4001),
  DEV_LAN_ADDRESS: z.ipv4().optional(),
  DEV_DATABASE_NAME: z
    .string()
    .regex(/^[a-z_][a-z0-9_]{0,44}$/, 'expected at most 45 lower-case letters, digits and underscores')
    .optional(),
});

export type DevSettings = ReturnType<typeof loadDevSettings>;

function findLanAddress(): string {
  const interfaceAddresses = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
  const address = interfaceAddresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('--lan found no IPv4 network address. Connect to a network or set DEV_LAN_ADDRESS.');
  return address;
}

/** Reads the command-line options, the environment and `.env`. */
export function loadDevSettings() {
  const environmentPath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(environmentPath)) process.loadEnvFile(environmentPath);
  const result = environmentSchema.safeParse(process.env);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const { DEV_DATABASE_NAME, DEV_LAN_ADDRESS, ...ports } = result.data;
  const { values: options } = parseArgs({
    options: {
      photos: { type: 'string' },
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
    },
  });
  const publicHost = options.lan ? (DEV_LAN_ADDRESS ?? findLanAddress()) : LOOPBACK_ADDRESS;
  const appUrl = `http://localhost:${ports.DEV_APP_PORT}`;
  const expoGoUrl = `exp://${publicHost}:${ports.DEV_APP_PORT}`;
  const appBaseUrls = [appUrl, `http://${LOOPBACK_ADDRESS}:${ports.DEV_APP_PORT}`, `${expoGoUrl}/--`, 'hemlore:/'];

  return {
    ports,
    publicHost,
    isLan: options.lan,
    listenHost: options.lan ? '0.0.0.0' : LOOPBACK_ADDRESS,
    appUrl,
    expoGoUrl,
    appRedirectUris: appBaseUrls.map((baseUrl) => `${baseUrl}/sign-in`),
    apiUrl: `http://${publicHost}:${ports.DEV_API_PORT}`,
    inboxUrl: `http://${publicHost}:${ports.DEV_INBOX_PORT}`,
    databaseName: DEV_DATABASE_NAME,
    shouldReset: options.reset,
    // npm runs scripts in the package's directory and puts the caller's directory in INIT_CWD.
    photoDirectory: options.photos && path.resolve(process.env.INIT_CWD ?? '', options.photos),
  };
}
