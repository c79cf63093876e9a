const { defineConfig } = require('@playwright/test');
const { API_URL, findChromium, PREVIEW_ORIGIN } = require('./e2e/support/environment');

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'build/e2e',
  globalSetup: './e2e/support/buildPreview.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 30000 },
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Rome',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'npm run dev:preview',
      url: `${PREVIEW_ORIGIN}/status`,
      reuseExistingServer: !process.env.CI,
      timeout: 120000,
    },
    {
      command: 'npm run dev:server -- --temporary',
      url: `${API_URL}/health`,
      env: { PORT: new URL(API_URL).port },
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20000 },
      timeout: 600000,
    },
  ],
});
