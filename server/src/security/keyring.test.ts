import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { createKeyring } from './keyring.js';

const keyring = createKeyring(randomBytes(32));

it('decrypts what it encrypted', () => {
  expect(
    keyring.decrypt(keyring.encrypt('예금주 0123', 'row-1'), 'row-1'),
  ).toBe('예금주 0123');
});

it('rejects a ciphertext moved to another row', () => {
  expect(() =>
    keyring.decrypt(keyring.encrypt('secret', 'row-1'), 'row-2'),
  ).toThrow();
});

it('rejects a ciphertext from another key', () => {
  expect(() =>
    createKeyring(randomBytes(32)).decrypt(
      keyring.encrypt('secret', 'row-1'),
      'row-1',
    ),
  ).toThrow();
});
