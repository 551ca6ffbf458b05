import { tmpdir } from 'node:os';
import { expect, test } from 'vitest';
import { readInputFile } from './readInputFile.js';

test('names a directory that is given as a file', async () => {
  await expect(readInputFile(tmpdir())).rejects.toThrow(
    `${tmpdir()} is a directory, not a file`,
  );
});
