import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';

import * as v from 'valibot';

import { OAUTH } from '@/model/api';

const whole = (fallback: number, min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.optional(v.string(), String(fallback)),
    v.transform(Number),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
};

const address = (shape: RegExp, example: string) =>
  v.pipe(
    v.string(),
    v.check((text) => shape.test(text) && URL.canParse(text), `must look like ${example}`),
  );

const serverSchema = v.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
  PUBLIC_URL: address(/^https?:\/\/[^/?#]+\/?$/, 'https://backup.example.org, with no path'),
  TOKEN_SECRET: v.pipe(v.string(), v.minLength(32, 'must have 32 characters or more')),
  HOST: v.optional(v.string()),
  PORT: whole(8787, 1, 65_535),
  TRUSTED_PROXIES: whole(0, 0, 10),
  QUOTA_MB: whole(5000, 1, 10_000_000),
  CODES_PER_IP: whole(30, 1, 100_000),
  EXTRA_REDIRECT_URIS: v.pipe(
    v.optional(v.string(), ''),
    v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    v.array(address(/^[a-z][a-z\d+.-]*:\/\/[^#;]+$/, 'https://desk.example.org/signed-in')),
  ),
  WEB_ROOT: v.pipe(
    v.optional(v.string(), resolve(__dirname, '../web')),
    v.transform((path) => resolve(path)),
  ),
  LOG_LEVEL: v.optional(
    v.picklist(['error', 'warn', 'info'], 'must be error, warn or info'),
    'info',
  ),
});
export type Settings = v.InferOutput<typeof serverSchema>;

const withMailSchema = v.object({
  ...serverSchema.entries,
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must be an email address')),
});

type Environment = Record<string, string | undefined>;

/** Names every setting that is wrong, and never its value. An empty setting counts as not given. */
function check<Output>(schema: v.GenericSchema<unknown, Output>, env: Environment): Output {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = v.safeParse(schema, given);
  if (result.success) return result.output;
  const problems = result.issues.map(
    ({ path, input, message }) =>
      `${String(path?.[0].key)} ${input === undefined ? 'is missing' : message}`,
  );
  throw new Error(`Check the settings: ${problems.join('; ')}.`);
}

export const readSettings = (env: Environment): Settings => check(serverSchema, env);

export const readSettingsWithMail = (env: Environment): v.InferOutput<typeof withMailSchema> =>
  check(withMailSchema, env);

/** The process's environment, filled in from `.env` where there is one. */
export function loadEnvironment(): Environment {
  const file = existsSync('.env') ? readFileSync('.env', 'utf8') : '';
  return { ...parseEnv(file), ...process.env };
}

/** Where the sign-in page may send a user back to. */
export const redirectUris = ({ PUBLIC_URL, EXTRA_REDIRECT_URIS }: Settings): string[] => [
  `stemtally://${OAUTH.returnRoute}`,
  new URL(OAUTH.returnRoute, PUBLIC_URL).href,
  ...EXTRA_REDIRECT_URIS,
];

/** The same places as browsers name them: a web origin, or an app's scheme. */
export const redirectOrigins = (settings: Settings): string[] =>
  redirectUris(settings)
    .map((uri) => new URL(uri))
    .map(({ origin, protocol }) => (origin === 'null' ? protocol : origin));
