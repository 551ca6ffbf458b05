import path from 'node:path';
import { PROJECT_DIRECTORY } from './baseConfig';

export const viteOptions = {
  configFile: path.join(PROJECT_DIRECTORY, 'dev/vite.config.mts'),
  logLevel: 'error',
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
  },
};

export default async function buildPreview() {
  const { build } = await import('vite');
  await build(viteOptions);
}
