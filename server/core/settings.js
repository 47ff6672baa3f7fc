import { resolve } from 'node:path';
import * as z from 'zod';
import { SetupError } from './errors.js';

const seconds = z.coerce.number('must be a number of seconds').positive('must be above zero');
const port = z.coerce.number('must be a port number').int().min(0).max(65535);

const environment = z.object({
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SECRET_KEY: z
    .string()
    .regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional(),
  TRUST_PROXY: z
    .string()
    .regex(
      /^(true|false|(loopback|linklocal|uniquelocal|[\da-f.:/, ])+)$/i,
      "must be true, a number of hops or the proxies' IP addresses",
    )
    .optional(),
  ACCESS_TOKEN_SECONDS: seconds.default(900),
  PLATFORM_TIMEOUT_SECONDS: seconds.default(20),
  HEARTBEAT_SECONDS: seconds.default(15),
  REQUESTS_PER_MINUTE: z.coerce.number('must be a number').int().positive().default(6000),
  BACKUP_DIR: z.string().optional(),
  BACKUP_PASSPHRASE: z.string().optional(),
  BACKUPS_KEPT: z.coerce.number('must be a number').int().positive('must be above zero').default(7),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** `true`, a number of hops, or the proxies' addresses. */
function trustedProxies(value = 'false') {
  if (value === 'true' || value === 'false') return value === 'true';
  return /^\d+$/.test(value) ? (_address, hop) => hop < Number(value) : value;
}

export function readSettings(env = process.env) {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`${error.issues[0].path[0]}: ${error.issues[0].message}`);
  if (data.DATABASE_URL && !data.SECRET_KEY) {
    throw new SetupError('DATABASE_URL needs SECRET_KEY too; make one with: openssl rand -hex 32');
  }

  return {
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    secretKey: data.SECRET_KEY,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: trustedProxies(data.TRUST_PROXY),
    accessTokenMs: data.ACCESS_TOKEN_SECONDS * 1000,
    platformTimeoutMs: data.PLATFORM_TIMEOUT_SECONDS * 1000,
    heartbeatMs: data.HEARTBEAT_SECONDS * 1000,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    backupDir: data.BACKUP_DIR && resolve(data.BACKUP_DIR),
    backupPassphrase: data.BACKUP_PASSPHRASE,
    backupsKept: data.BACKUPS_KEPT,
    metricsPort: data.METRICS_PORT,
    metricsHost: data.METRICS_HOST,
    logLevel: data.LOG_LEVEL,
  };
}
