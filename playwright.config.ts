import { defineConfig } from '@playwright/test';

// The AWS SDK otherwise warns about Node 20 in each worker.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/webBuild.ts',
  // Each test has a server, a database and a browser of its own.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  // Longer than the two tries of 15 s that a reading gets.
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
