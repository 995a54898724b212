import { defineConfig } from '@playwright/test';

import { E2E_API_PORT, E2E_PORT } from './dev/scripts/environment';
import { findChromium } from './dev/scripts/prerequisites';

const SERVER_START_TIMEOUT_MS = 900_000;

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${E2E_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The map needs WebGL, which a machine without a GPU provides in software.
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.shots.ts',
      use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      command: 'npx tsx e2e/support/startPreview.ts',
      port: E2E_PORT,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: 'npx tsx e2e/support/startApi.ts',
      port: E2E_API_PORT,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
