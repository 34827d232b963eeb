const { tmpdir } = require('node:os');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { PHONE_PAGE, chromiumLaunchOptions } = require('./scripts/support/chromium');

const port = process.env.E2E_PORT || '4173';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  // Playwright empties this folder first, so runs side by side each need their own.
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    ...PHONE_PAGE,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: [
    { command: 'node scripts/serve.mjs', env: { PORT: port }, url: baseURL },
    {
      command: 'npm start -w server',
      env: {
        PORT: '8787',
        DATA_DIR: path.join(tmpdir(), `peptide-e2e-${Date.now()}`),
        DATABASE_URL: '',
      },
      url: 'http://127.0.0.1:8787/health',
    },
  ],
});
