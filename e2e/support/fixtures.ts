import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createI18n } from '../../src/locales';
import { createBackend, createClientHeaders } from './backend';
import { storeSession } from './device';
import { captureScreenshots } from './screenshots';
import { startServers } from './servers';

const IGNORED_CONSOLE_MESSAGES = [
  // Chromium logs every 4xx, 5xx and failed request, including those that the app handles.
  /^Failed to load resource/,
  // React Navigation passes this prop, which only react-native-web deprecates.
  /^props\.pointerEvents is deprecated/,
];

function collectConsoleProblems(context, problems) {
  context.on('weberror', webError => problems.push(webError.error().stack));
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (
      isProblem &&
      !IGNORED_CONSOLE_MESSAGES.some(pattern => pattern.test(message.text()))
    ) {
      problems.push(message.text());
    }
  });
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    // Keyboard scrolling is a browser concern: a phone's screen reader scrolls by gesture.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

export const test = base.extend({
  shouldCapture: [false, { option: true }],

  servers: [
    async ({}, use) => {
      const servers = await startServers();
      await use(servers);
      await servers.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  baseURL: ({ servers }, use) => use(servers.previewUrl),
  extraHTTPHeaders: ({ servers: _servers }, use) => use(createClientHeaders()),

  async backend({ servers }, use) {
    const backend = createBackend(servers.apiUrl);
    await use(backend);
    await backend.resetClock();
  },

  consoleProblems: [
    async ({ context }, use) => {
      const problems = [];
      collectConsoleProblems(context, problems);
      await use(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  language: ({ locale }, use) => use(locale.slice(0, 2)),
  t: ({ language }, use) => use(createI18n(language).t),

  /** Creates a member and stores its session in `page`. Returns `{ user, token }`. */
  signIn: ({ page, backend }, use) =>
    use(async (userOverrides = {}) => {
      const account = await backend.createUser(userOverrides);
      await storeSession(page, account);
      return account;
    }),

  /** Opens a page on a second device, in its own browser context. */
  async openSecondDevice({ browser, consoleProblems }, use) {
    const contexts = [];
    await use(async () => {
      const context = await browser.newContext({
        extraHTTPHeaders: createClientHeaders(),
      });
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  /** Checks the current screen's accessibility, or saves it as `name` under capture:screenshots. `target` is another page, or a locator that every screenshot shows. */
  checkScreen: ({ page, shouldCapture, language }, use) =>
    use(async (name, target = page) => {
      if (shouldCapture) {
        await captureScreenshots(target, name, language);
      } else {
        const targetPage = 'page' in target ? target.page() : target;
        await expect
          .poll(() => findAccessibilityViolations(targetPage), {
            message: `accessibility of ${name}`,
          })
          .toEqual([]);
      }
    }),
});

export { expect };
