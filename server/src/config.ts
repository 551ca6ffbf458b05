import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';

export const ENVIRONMENT_FILE = fileURLToPath(
  new URL('../.env', import.meta.url),
);
const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(
  new URL('../media', import.meta.url),
);
const MINIMUM_DISTINCT_KEY_BYTES = 16;
const KEY_REQUIREMENT =
  'expected 32 random bytes in base64 (openssl rand -base64 32)';

/** Refuses repeated bytes and encoded text. A random key fails with a probability below 1e-9. */
function isPlausibleRandomKey(key: Buffer): boolean {
  return (
    key.length === 32 &&
    new Set(key).size >= MINIMUM_DISTINCT_KEY_BYTES &&
    key.some(byte => byte > 0x7f)
  );
}

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

/** Variables with a default, read by every entry point. */
export const baseEnvironmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(
    'postgres://postgres:postgres@localhost:5432/carchi',
  ),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  MEDIA_DIRECTORY: z.string().min(1).default(DEFAULT_MEDIA_DIRECTORY),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

export const secretEnvironmentSchema = z.object({
  ENCRYPTION_KEY: z
    .base64(KEY_REQUIREMENT)
    .transform(value => Buffer.from(value, 'base64'))
    .refine(isPlausibleRandomKey, KEY_REQUIREMENT),
});

export const productionEnvironmentSchema = z.object({
  ...baseEnvironmentSchema.shape,
  ...secretEnvironmentSchema.shape,
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().min(1).optional(),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'expected an https URL' }),
  TRUSTED_PROXY_COUNT: z
    .string()
    .regex(/^\d$/, 'expected a number from 0 to 9')
    .transform(Number),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().min(3),
  CUSTOMER_CENTER_PHONE: z
    .string()
    .regex(
      /^\+?[\d-]{8,16}$/,
      'expected a telephone number such as 02-123-4567',
    ),
});

/** Adds the variables of server/.env that the process environment does not set. */
export function loadEnvironmentFile(): void {
  dotenv.config({ path: ENVIRONMENT_FILE, quiet: true });
}

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const variableName = String(issue.path[0]);
    return environment[variableName] === undefined
      ? `${variableName} is not set`
      : `${variableName}: ${issue.message}`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
