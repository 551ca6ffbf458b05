import { readFile, stat } from 'node:fs/promises';

/** Reads a file that an operator named. Node's own error for a directory omits the path. */
export async function readInputFile(filePath: string): Promise<Buffer> {
  if ((await stat(filePath)).isDirectory()) {
    throw new Error(`${filePath} is a directory, not a file`);
  }
  return readFile(filePath);
}
