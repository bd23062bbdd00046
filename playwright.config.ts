import { defineConfig } from '@playwright/test';
import {
  chromiumOptions,
  PORT_OFFSET,
  PREVIEW_URL,
} from './e2e/support/environment';
import type { DeviceOptions } from './e2e/support/fixtures';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  landscape: { viewport: { width: 844, height: 390 } },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
};

export default defineConfig<DeviceOptions>({
  outputDir: 'build/test-results',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...DEVICES.phone,
    baseURL: PREVIEW_URL,
    launchOptions: chromiumOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'flows',
      testDir: 'e2e',
      testIgnore: ['benchmarks/**', 'screenshots/**'],
    },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    ...Object.entries(DEVICES).map(([deviceName, use]) => ({
      name: `screenshots-${deviceName}`,
      testDir: 'e2e/screenshots',
      use,
    })),
  ],
  webServer: {
    command: 'tsx dev/start.ts --test',
    env: { PORT_OFFSET: String(PORT_OFFSET) },
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
