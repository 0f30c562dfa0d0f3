import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/findChromium';
import { PREVIEW_URL, WEB_SERVERS } from './test/e2e/support/servers';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  outputDir: 'build/e2e/results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One more than two cores, because some tests spend their time waiting for a timeout.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: WEB_SERVERS,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 360, height: 740 },
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // Nothing but loopback resolves, which also silences Chromium's own background requests.
      args: [
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost, EXCLUDE *.localhost',
      ],
    },
  },
});
