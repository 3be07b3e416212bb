import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './scripts/chromium';
import { devServerCommand, PROJECT_DIRECTORY, SERVER_DIRECTORY } from './scripts/devServer';
import {
  apiPort,
  apiUrl,
  appPort,
  appUrl,
  PHONE_VIEWPORT,
  reusesServers,
  testDatabaseUrl,
} from './test/e2e/support/environment';
import type { TestOptions } from './test/e2e/support/fixtures';

const BUILD_TIMEOUT_MS = 20 * 60_000;

const webServer: PlaywrightTestConfig['webServer'] = [
  {
    command: devServerCommand,
    cwd: SERVER_DIRECTORY,
    url: `${apiUrl}/health`,
    timeout: BUILD_TIMEOUT_MS,
    env: {
      DATABASE_URL: testDatabaseUrl,
      RESET_DATABASE: '1',
      LISTEN_ADDRESS: `127.0.0.1:${apiPort}`,
      PUBLIC_URL: apiUrl,
      // Each test sends its own X-Forwarded-For, so the rate limits stay on.
      TRUSTED_PROXY_COUNT: '1',
      PHOTO_DIRECTORY: path.join(PROJECT_DIRECTORY, 'test-results/photos'),
      RUST_LOG: 'warn',
    },
  },
  {
    command: `npm run export:preview && tsx scripts/servePreviewBuild.ts ${appPort}`,
    url: appUrl,
    timeout: BUILD_TIMEOUT_MS,
  },
];

const screens = { testDir: 'test/screens', testMatch: '*.screens.ts', timeout: 180_000 };

export default defineConfig<TestOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: reusesServers ? [] : webServer,
  use: {
    launchOptions: chromiumLaunchOptions,
    viewport: PHONE_VIEWPORT,
    timezoneId: 'Europe/Paris',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'accessibility', ...screens },
    { name: 'screenshots-en', ...screens, use: { language: 'en' } },
    { name: 'screenshots-fr', ...screens, use: { language: 'fr' } },
  ],
});
