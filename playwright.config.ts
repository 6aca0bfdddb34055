import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE_CONTEXT } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  reporter: 'list',
  // Real text recognition on a busy two-core machine is slow.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
