import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createEnvironment } from '../test/processes/environment.js';
import { parseEnvironment, productionEnvironmentSchema } from './config.js';
import { checkoutEnvironmentSchema } from './features/orders/settings.js';

const VALID_ENVIRONMENT = createEnvironment({
  databaseUrl: 'postgres://127.0.0.1/carchi',
  mediaDirectory: 'media',
  encryptionKey: randomBytes(32),
  smtpUrl: 'smtp://127.0.0.1',
});

function parseWith(overrides) {
  return () =>
    parseEnvironment(productionEnvironmentSchema, {
      ...VALID_ENVIRONMENT,
      ...overrides,
    });
}

it.each(['DATABASE_URL', 'ENCRYPTION_KEY', 'SMTP_URL', 'PUBLIC_URL'])(
  'names a missing %s',
  variableName => {
    expect(parseWith({ [variableName]: undefined })).toThrow(
      `${variableName} is not set`,
    );
  },
);

it.each([
  ['16 bytes', randomBytes(16)],
  ['one repeated byte', Buffer.alloc(32)],
  ['typed text', Buffer.from('abcdefghijklmnopqrstuvwxyz123456')],
])('refuses an ENCRYPTION_KEY of %s', (_description, key) => {
  expect(parseWith({ ENCRYPTION_KEY: key.toString('base64') })).toThrow(
    'ENCRYPTION_KEY: expected 32 random bytes',
  );
});

it.each(['../.env.example', '../../docs/operations.md'])(
  '%s names every variable',
  filePath => {
    const text = readFileSync(new URL(filePath, import.meta.url), 'utf8');
    const variableNames = Object.keys({
      ...productionEnvironmentSchema.shape,
      ...checkoutEnvironmentSchema.in.shape,
    });
    expect(variableNames.filter(name => !text.includes(name))).toEqual([]);
  },
);
