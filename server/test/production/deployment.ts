import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createTemporaryResources } from '../../dev/temporaryResources.js';
import { systemClock } from '../../src/time/clock.js';
import { signUpUser } from '../factories/accounts.js';
import { createEnvironment } from '../processes/environment.js';
import {
  SERVER_DIRECTORY,
  startServerProcess,
} from '../processes/serverProcess.js';
import { startSmtpServer } from '../processes/smtpServer.js';

async function runNode(nodeArguments: string[], environment = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    nodeArguments,
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
    },
  );
  return stdout;
}

/** Compiles the server into a temporary directory that has no src/, dev/, test/ or .env. */
export async function buildRelease() {
  const directory = await mkdtemp(path.join(tmpdir(), 'carchi-release-'));
  for (const name of ['package.json', 'migrations', 'data']) {
    await cp(path.join(SERVER_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(SERVER_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  const outputDirectory = path.join(directory, 'dist');
  // `npm run typecheck` checks the types.
  await runNode([
    'node_modules/typescript/bin/tsc',
    '--project',
    'tsconfig.build.json',
    '--noCheck',
    '--outDir',
    outputDirectory,
  ]);
  return {
    outputDirectory,
    dispose: () => rm(directory, { recursive: true }),
  };
}

/** Starts `release` on an empty database, with a local SMTP server. `overrides` replaces variables. */
export async function deployRelease({ outputDirectory }, overrides = {}) {
  const { dispose, ...resources } = await createTemporaryResources();
  onTestFinished(dispose);
  const smtp = await startSmtpServer();
  const environment = {
    ...createEnvironment({ ...resources, smtpUrl: smtp.url }),
    ...overrides,
  };
  const startInstance = (instanceOverrides = {}) =>
    startServerProcess([path.join(outputDirectory, 'main.js')], {
      ...environment,
      ...instanceOverrides,
    });
  const instance = await startInstance();

  // The part of the `startTestServer` result that the factories use.
  const server = {
    guest: instance.guest,
    context: { mailer: smtp },
    clock: systemClock,
    mediaDirectory: resources.mediaDirectory,
    runCommand: (...commandArguments: string[]) =>
      runNode(
        [path.join(outputDirectory, 'cli/main.js'), ...commandArguments],
        environment,
      ),
  };

  return {
    ...server,
    databaseUrl: resources.databaseUrl,
    smtp,
    instance,
    startInstance,
    /** Signs up with a code received over SMTP. Returns `{ user, token, client }`. */
    async signUp(recipient: string) {
      const session = await signUpUser(server, { channel: 'email', recipient });
      return { ...session, client: instance.createClient(session.token) };
    },
  };
}
