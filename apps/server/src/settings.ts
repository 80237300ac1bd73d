import { resolve } from 'node:path';
import { configSchema, DEFAULT_CONFIG } from '@pumpfoil/core/api/config';
import { z } from 'zod';
import { DEFAULT_DATA_DIR, WEB_DIR } from './locations.ts';
import { OperatorError } from './operator-error.ts';

const whole = (min: number, max = Number.MAX_SAFE_INTEGER) => z.coerce.number<string>().int().min(min).max(max);
const folder = z.string().transform((path) => resolve(path));
const httpUrl = z.url({ protocol: /^https?$/, error: 'expected an http or https URL' });
const origin = httpUrl.transform((url) => new URL(url).origin);
const list = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .transform((text) => text.split(/\s*,\s*/))
    .pipe(z.array(item));
const secret = z.string().min(32, 'expected at least 32 characters');
const mapStyle = z.union([z.stringbool({ truthy: [], falsy: ['off'] }).transform(() => null), httpUrl], {
  error: 'expected a URL or "off"',
});

/** A JSON object whose keys replace those of `defaults`. */
const changesTo = <Shape extends z.ZodRawShape>(schema: z.ZodObject<Shape>, defaults: object) =>
  z
    .string()
    .transform((text, context): unknown => {
      try {
        return { ...defaults, ...JSON.parse(text) };
      } catch {
        context.addIssue('expected a JSON object');
        return z.NEVER;
      }
    })
    .pipe(z.strictObject(schema.shape))
    .prefault('{}');

const settingsSchema = z.object({
  port: whole(0, 65_535).default(8470),
  host: z.string().default('127.0.0.1'),
  role: z.enum(['all', 'api', 'worker']).default('all'),
  dataDir: folder.default(DEFAULT_DATA_DIR),
  webDir: folder.default(WEB_DIR),
  databaseUrl: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL')
    .optional(),
  tokenSecret: secret.optional(),
  staffSecret: secret.optional(),
  /** Where riders reach the server, if not where it listens. */
  publicUrl: origin.optional(),
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy: list(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], {
      error: 'expected addresses, ranges, "loopback" or "uniquelocal"',
    }),
  ).default([]),
  logLevel: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  failedSignInsPerMinute: whole(1).default(20),
  /** Per rider. Years of history are a few thousand files. */
  uploadsPerHour: whole(1).default(5000),

  communityEnabled: z.stringbool().default(DEFAULT_CONFIG.community_enabled),
  contactEmail: z.email().optional(),
  mapStyleUrl: mapStyle.optional(),
  mapStyleUrlDark: httpUrl.optional(),
  /** Where a style's tiles, fonts and icons come from, if not from the style's own origin. */
  mapOrigins: list(origin).default([]),
  thresholds: changesTo(configSchema.shape.analysis, DEFAULT_CONFIG.analysis).refine(
    (thresholds) => Object.values(thresholds).every((value) => value > 0),
    'expected numbers above 0',
  ),
  foilLimits: changesTo(configSchema.shape.foilLimits, DEFAULT_CONFIG.foilLimits).refine(
    (limits) => Object.values(limits).every(({ min, max }) => min > 0 && min < max),
    'expected 0 < min < max',
  ),

  /** The app's bundle id. Without it, only sign-in links work. */
  appleClientId: z.string().optional(),
  appleTeamId: z.string().optional(),
  appleKeyId: z.string().optional(),
  /** The text of the .p8 file. Where a variable cannot hold line breaks, `\n` stands for one. */
  applePrivateKey: z
    .string()
    .transform((pem) => pem.replaceAll('\\n', '\n'))
    .optional(),
  appleUrl: origin.default('https://appleid.apple.com'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The command line's options, which go before the environment. */
export interface Flags {
  port?: string;
  host?: string;
  data?: string;
  role?: string;
}

/** Each setting's environment variable: `publicUrl` is PUMPFOIL_PUBLIC_URL. */
export function variableOf(setting: string): string {
  if (setting === 'databaseUrl') return 'DATABASE_URL';
  if (setting === 'dataDir') return 'PUMPFOIL_DATA';
  return `PUMPFOIL_${setting.replace(/[A-Z]/g, '_$&').toUpperCase()}`;
}

/** Throws an `OperatorError` that names every bad setting. An empty variable counts as unset. */
export function readSettings({ port, host, role, data }: Flags, env = process.env): Settings {
  const flags: Record<string, string | undefined> = { port, host, role, dataDir: data };
  const given = Object.keys(settingsSchema.shape).map((name) => [
    name,
    flags[name] ?? (env[variableOf(name)]?.trim() || undefined),
  ]);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (settings) return settings;
  const problems = error.issues.map(({ path: [setting, ...within], message }) => {
    const name = String(setting);
    return `  ${[flags[name] === undefined ? variableOf(name) : `--${name}`, ...within].join('.')}: ${message}`;
  });
  throw new OperatorError(['these settings are not valid', ...problems].join('\n'));
}

/** The value of an optional setting that another one makes necessary. */
export function requireSetting(settings: Settings, name: keyof Settings, because: string): string {
  const value = settings[name];
  if (typeof value !== 'string') throw new OperatorError(`${variableOf(name)} must be set ${because}.`);
  return value;
}
