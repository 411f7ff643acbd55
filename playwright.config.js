const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./scripts/chromium');

const PORT = 8081;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  // The first test waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT}`,
    port: PORT,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
  },
});
