import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, CACHE_DIRECTORY } from './e2e/support/settings';

const isCi = Boolean(process.env.CI);

const apiServer = {
  name: 'API',
  command: `node scripts/runPython.mjs -m dev.e2e_server serve ${API_PORT}`,
  url: `${API_URL}/health/ready`,
  // The server drops its database on SIGTERM.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 } as const,
  reuseExistingServer: !isCi,
  timeout: 120_000,
};

const appServer = {
  name: 'App',
  command: [
    'mkdir -p "$TMPDIR"',
    'npx expo export --platform web --output-dir "$TMPDIR/web" dev',
    `npx sirv "$TMPDIR/web" --dev --quiet --host 127.0.0.1 --port ${APP_PORT}`,
  ].join(' && '),
  env: {
    EXPO_PUBLIC_API_URL: API_URL,
    EXPO_PUBLIC_USE_FAKE_API: '',
    // Metro caches modules under TMPDIR with EXPO_PUBLIC_API_URL inlined, so each port has a cache.
    TMPDIR: CACHE_DIRECTORY,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
  url: APP_URL,
  reuseExistingServer: !isCi,
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join('test-results', String(API_PORT)),
  fullyParallel: true,
  forbidOnly: isCi,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: API_URL,
    actionTimeout: 20_000,
    locale: 'en-GB',
    // No site is in this zone, so a time formatted in the device's zone fails its assertion.
    timezoneId: 'Asia/Kathmandu',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  // E2E_SKIP_APP=1 saves the app's export when only back-office tests are selected.
  webServer: process.env.E2E_SKIP_APP ? [apiServer] : [apiServer, appServer],
});
