import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(directory, name),
      ),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH; set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

export const baseConfig = {
  testDir: path.join(PROJECT_DIRECTORY, 'e2e'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  globalSetup: require.resolve('./buildPreview'),
  reporter: 'list',
  forbidOnly: true,
  workers: '100%',
  timeout: 150_000,
  expect: { timeout: 20_000 },
  use: {
    locale: 'en-GB',
    // Not Korea, so that a time formatted in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
};
