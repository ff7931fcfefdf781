import { defineConfig } from '@playwright/test';
import { PHONE, WITH_CAMERA } from './e2e/support/phones';
import { launchOptions } from './testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/browser',
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(...WITH_CAMERA),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
