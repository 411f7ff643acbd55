// Runs against the exported build of the dev entry, which has no development overhead or overlay.
const baseConfig = require('./playwright.config');

const PORT = 8082;
const MAX_CONTENT = { viewport: { width: 320, height: 568 }, defaultScenario: 'max-content' };
const SCREENSHOT_VARIANTS = {
  'en-light': {},
  'ja-dark': { locale: 'ja-JP', colorScheme: 'dark' },
  'en-dark-small': { ...MAX_CONTENT, colorScheme: 'dark' },
  'ja-light-small': { ...MAX_CONTENT, locale: 'ja-JP' },
};

module.exports = {
  ...baseConfig,
  use: { ...baseConfig.use, baseURL: `http://localhost:${PORT}` },
  projects: [
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.js', workers: 1 },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots/${variant}`,
      testMatch: '*.states.js',
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
  webServer: { ...baseConfig.webServer, command: 'npm run preview', port: PORT, timeout: 600_000 },
};
