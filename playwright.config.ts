import { defineConfig } from '@playwright/test';
import { chromiumPath } from './e2e/support/chromium.ts';

// The tests drive the built app: run `node apps/phone/scripts/build-web.ts` first, or name a build in PUMPFOIL_WEB_DIR.
export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  testIgnore: process.env.PUMPFOIL_RECORDINGS ? [] : '*.recordings.spec.ts',
  outputDir: process.env.PUMPFOIL_E2E_OUTPUT ?? 'test-results',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, so that a busy machine fails nothing. Speed is measured in bench/.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    actionTimeout: 30_000,
    // Requests that a service worker answers escape `page.route`. offline-launch.spec.ts allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath(), args: ['--enable-unsafe-swiftshader'] },
  },
});
