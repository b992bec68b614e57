import { isIP } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { readHost } from './integrations/webhooks/allowedHosts.js';
import { OperatorError } from './operatorError.js';

const PORT_RULE = 'must be a number from 0 to 65535';
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const isRange = (text) => NAMED_RANGES.includes(text) || isIP(text.split('/')[0]) > 0;
const namesProxies = (value) =>
  /^(true|false|\d+)$/.test(value) || value.split(',').every((part) => isRange(part.trim()));

function parseTrustProxy(value) {
  if (value === 'true' || value === 'false') return value === 'true';
  return /^\d+$/.test(value) ? (_address, hop) => hop < Number(value) : value;
}

const SSL_MODE = /(?<=[?&]sslmode=)[^&]*/;
const VERIFIED_MODES = ['allow', 'prefer', 'require', 'verify-ca', 'verify-full'];
const sslModeOf = (url) => SSL_MODE.exec(url)?.[0];
const hasKnownSslMode = (url) =>
  [undefined, 'disable', 'no-verify', ...VERIFIED_MODES].includes(sslModeOf(url));

/** pg 8 checks the certificate in all of these modes, and warns that pg 9 will not. */
const pinSslMode = (url) =>
  VERIFIED_MODES.includes(sslModeOf(url)) && !url.includes('uselibpqcompat=true')
    ? url.replace(SSL_MODE, 'verify-full')
    : url;

const webAddress = z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' });

const settings = z
  .object({
    PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .refine(hasKnownSslMode, 'has an unknown sslmode: use verify-full, no-verify or disable')
      .transform(pinSslMode)
      .optional(),
    PUBLIC_URL: webAddress.optional(),
    PRIVACY_URL: webAddress.optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .refine(namesProxies, 'must be true, a number of hops, or IP addresses with commas between')
      .transform(parseTrustProxy)
      .default(false),
    BASEMAP: z.string().optional(),
    BASEMAP_ATTRIBUTION: z.string().optional(),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
    RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
    WEBHOOK_ALLOW: z
      .string()
      .transform((hosts) => (hosts.match(/[^\s,]+/g) ?? []).map(readHost))
      .refine(
        (hosts) => hosts.every(Boolean),
        'must be host names or IP addresses, with commas between and no http://',
      )
      .default([]),
    WEB_DIR: z.string().default(fileURLToPath(new URL('../web', import.meta.url))),
  })
  .refine(
    (env) => Boolean(env.TLS_CERT) === Boolean(env.TLS_KEY),
    'TLS_CERT and TLS_KEY must be set together',
  );

/** Reads the settings from environment variables; an empty one counts as unset. */
export function loadConfig(environment = process.env) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = settings.safeParse(given);
  if (error) {
    throw new OperatorError(
      error.issues.map((issue) => `${[...issue.path, issue.message].join(' ')}.`).join('\n'),
    );
  }
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL ?? null,
    inMemory: false,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, '') ?? null,
    privacyUrl: env.PRIVACY_URL,
    tls: env.TLS_CERT ? { cert: env.TLS_CERT, key: env.TLS_KEY } : null,
    trustProxy: env.TRUST_PROXY,
    basemap: env.BASEMAP ?? null,
    basemapAttribution: env.BASEMAP_ATTRIBUTION ?? null,
    logLevel: env.LOG_LEVEL,
    rateLimits: env.RATE_LIMITS === 'on',
    webhookAllow: env.WEBHOOK_ALLOW,
    webDir: path.resolve(env.WEB_DIR),
    cheapPasswords: false,
    demo: null,
  };
}

/** Where a browser on this machine reaches the server. */
export function localUrl({ tls, host, port }) {
  const name = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `${tls ? 'https' : 'http'}://${name.includes(':') ? `[${name}]` : name}:${port}`;
}
