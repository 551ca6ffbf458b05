import { defineConfig } from '@playwright/test';
import { baseConfig } from './support/baseConfig';

/** Runs the end-to-end tests in both languages and saves each `checkScreen` call under screenshots/. */
export default defineConfig(baseConfig, {
  timeout: 300_000,
  use: { shouldCapture: true },
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    // Tests tagged @english assert the specification's literal wording.
    { name: 'ko', use: { locale: 'ko-KR' }, grepInvert: /@english/ },
  ],
});
