import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);

/** Polls until `isMet` returns a truthy value, and returns it. The timeout allows for a loaded machine. */
export function waitUntil(isMet) {
  return vi.waitUntil(isMet, { timeout: 90_000, interval: 100 });
}

/** Runs Node with `nodeArguments` until the current test ends. Rejects with the output if the server exits instead of listening. */
export async function startServerProcess(nodeArguments: string[], environment) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  let output = '';
  let hasExited = false;
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exitCode = new Promise(resolve => child.on('close', resolve));
  exitCode.then(() => (hasExited = true));

  /** Resolves to the exit code. */
  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => stopProcess('SIGKILL'));

  await waitUntil(() => hasExited || output.includes('Server listening'));
  if (hasExited) {
    throw new Error(`Server exited with code ${await exitCode}: ${output}`);
  }
  const port = Number(/"port":(\d+)/.exec(output)[1]);

  function createClient(token?: string) {
    const client = supertest.agent(`http://127.0.0.1:${port}`);
    return token ? client.auth(token, { type: 'bearer' }) : client;
  }

  return {
    port,
    guest: createClient(),
    createClient,
    stopProcess,
    getOutput: () => output,
  };
}
