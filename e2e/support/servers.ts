import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './baseConfig';
import { viteOptions } from './buildPreview';

/** Starts the real server on a temporary seeded database, and the built preview in front of it. */
export async function startServers() {
  const apiProcess = fork('dev/e2eMain.ts', {
    cwd: path.join(PROJECT_DIRECTORY, 'server'),
    execArgv: ['--import', 'tsx'],
  });
  const apiUrl = await new Promise((resolve, reject) => {
    apiProcess.once('message', resolve);
    apiProcess.once('exit', exitCode =>
      reject(new Error(`The API server exited with code ${exitCode}`)),
    );
  });

  const { preview } = await import('vite');
  const previewServer = await preview({
    ...viteOptions,
    preview: { port: 0 },
    server: { proxy: { '/api/': { target: apiUrl } } },
  });

  return {
    apiUrl,
    previewUrl: previewServer.resolvedUrls.local[0],
    async stop() {
      await previewServer.close();
      apiProcess.disconnect();
      await once(apiProcess, 'exit');
    },
  };
}
