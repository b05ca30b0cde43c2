import { join } from 'node:path';
import { z } from 'zod';
import { LOCAL_CLIENT_ID } from '../contract/api';
import { parseVariables } from './variables';

export const GOOGLE_ISSUER = 'https://accounts.google.com';

const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host);

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const webAddress = z.url({ protocol: /^https?$/ });

const envSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATA_DIR: z.string().default('.data'),
  GOOGLE_ISSUER: webAddress.default(GOOGLE_ISSUER),
  GOOGLE_CLIENT_IDS: list,
  WEB_ORIGINS: list.pipe(z.array(webAddress)),
  TRUSTED_PROXIES: list,
  RATE_LIMIT: z.coerce.number().int().positive().optional(),
  DEVELOPMENT: z.stringbool().default(false),
});

/** Reads the settings, and refuses those that would let strangers sign in as anyone. */
export function readConfig(variables: Record<string, string | undefined>) {
  const env = parseVariables(
    envSchema,
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  const issuer = new URL(env.GOOGLE_ISSUER);

  if (env.DEVELOPMENT && !isLoopback(env.HOST)) {
    throw new Error('DEVELOPMENT=1 takes unsigned receipts, so HOST must be a loopback address.');
  }
  if (!env.DEVELOPMENT && env.GOOGLE_CLIENT_IDS.includes(LOCAL_CLIENT_ID)) {
    throw new Error(
      `GOOGLE_CLIENT_IDS: "${LOCAL_CLIENT_ID}" lets anyone sign in, so it needs DEVELOPMENT=1.`,
    );
  }
  if (issuer.protocol === 'http:' && !isLoopback(issuer.hostname)) {
    throw new Error('GOOGLE_ISSUER must use https.');
  }

  return {
    host: env.HOST,
    port: env.PORT,
    databaseUrl: env.DATABASE_URL,
    dataDir: env.DATA_DIR,
    migrationsFolder: join(__dirname, 'migrations'),
    issuer: env.GOOGLE_ISSUER,
    clientIds: env.DEVELOPMENT && !env.GOOGLE_CLIENT_IDS.length ? [LOCAL_CLIENT_ID] : env.GOOGLE_CLIENT_IDS,
    webOrigins: env.WEB_ORIGINS.map((address) => new URL(address).origin),
    trustedProxies: env.TRUSTED_PROXIES,
    // In development every client has the same address.
    requestsPerMinute: env.RATE_LIMIT ?? (env.DEVELOPMENT ? 6000 : 600),
    development: env.DEVELOPMENT,
  };
}

export type Config = ReturnType<typeof readConfig>;
