import { mapValues, pickBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { SOURCE_NAMES } from '@foreword/domain/market';

const SOURCES_HELP = 'must be kalshi, polymarket, or both with a comma. Read their terms first: see docs/server.md';

const splitList = (text: string) => uniq(text.toLowerCase().split(/[\s,]+/)).filter(Boolean);

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const sourceUrl = (live: string) =>
  z
    .url({ protocol: /^https?$/, error: `must be an http or https address, such as ${live}` })
    .transform((url) => url.replace(/\/+$/, ''))
    .default(live);

const proxySchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
    error: 'must list IP addresses or ranges, such as 10.0.0.5,10.1.0.0/16',
  })
  .refine((range) => !range.endsWith('/0'), {
    error: 'must not have a /0 range, which would let any client forge its address',
  });

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(8787),
    SOURCES: z
      .string({ error: SOURCES_HELP })
      .transform(splitList)
      .pipe(z.array(z.enum(SOURCE_NAMES, { error: SOURCES_HELP })).min(1, { error: SOURCES_HELP })),
    DATA_DIR: z.string().default('.data'),
    RATE_LIMIT: wholeNumber(1, 1_000_000_000).default(600),
    TRUSTED_PROXIES: z.string().transform(splitList).pipe(z.array(proxySchema)).default([]),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['info', 'warn', 'error', 'silent'], { error: 'must be info, warn, error or silent' }))
      .default('info'),
    KALSHI_URL: sourceUrl('https://external-api.kalshi.com/trade-api/v2'),
    POLYMARKET_GAMMA_URL: sourceUrl('https://gamma-api.polymarket.com'),
    POLYMARKET_CLOB_URL: sourceUrl('https://clob.polymarket.com'),
    POLYMARKET_DATA_URL: sourceUrl('https://data-api.polymarket.com'),
  })
  .transform((env) => ({
    host: env.HOST,
    port: env.PORT,
    sources: env.SOURCES,
    dataDir: env.DATA_DIR,
    /** Requests a minute from one client. */
    rateLimit: env.RATE_LIMIT,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    kalshi: { url: env.KALSHI_URL },
    polymarket: {
      gammaUrl: env.POLYMARKET_GAMMA_URL,
      clobUrl: env.POLYMARKET_CLOB_URL,
      dataUrl: env.POLYMARKET_DATA_URL,
    },
  }));

export type Settings = z.output<typeof settingsSchema>;

/** Its message is for the operator: one line for each setting at fault. */
export class BadSettings extends Error {}

/** A blank variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const trimmed = mapValues(env, (value) => value?.trim());
  const { data, error } = settingsSchema.safeParse(pickBy(trimmed, Boolean));
  if (data) return data;
  throw new BadSettings(uniq(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`)).join('\n'));
}
