import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

export interface Keyring {
  /** AES-256-GCM. `associatedData` binds the ciphertext to its row, so it cannot be moved to another. */
  encrypt(plaintext: string, associatedData: string): Buffer;
  decrypt(ciphertext: Buffer, associatedData: string): string;
  /** HMAC-SHA-256, for values too guessable for a plain hash. */
  computeHmac(value: string): Buffer;
}

export function createKeyring(masterKey: Buffer): Keyring {
  const deriveKey = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32));
  const encryptionKey = deriveKey('encryption');
  const hmacKey = deriveKey('hmac');

  return {
    encrypt(plaintext, associatedData) {
      const iv = randomBytes(IV_LENGTH);
      const cipher = createCipheriv('aes-256-gcm', encryptionKey, iv).setAAD(
        Buffer.from(associatedData),
      );
      return Buffer.concat([
        iv,
        cipher.update(plaintext, 'utf8'),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    decrypt(ciphertext, associatedData) {
      const decipher = createDecipheriv(
        'aes-256-gcm',
        encryptionKey,
        ciphertext.subarray(0, IV_LENGTH),
      )
        .setAAD(Buffer.from(associatedData))
        .setAuthTag(ciphertext.subarray(-TAG_LENGTH));
      try {
        return Buffer.concat([
          decipher.update(ciphertext.subarray(IV_LENGTH, -TAG_LENGTH)),
          decipher.final(),
        ]).toString();
      } catch (cause) {
        throw new Error(
          'Decryption failed: ENCRYPTION_KEY is not the key that encrypted the value, or the value was altered',
          { cause },
        );
      }
    },
    computeHmac: value => createHmac('sha256', hmacKey).update(value).digest(),
  };
}
