const { tmpdir } = require('node:os');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { PHONE_PAGE, chromiumLaunchOptions } = require('./scripts/support/chromium');

const port = process.env.E2E_PORT || '4173';
const baseURL = `http://127.0.0.1:${port}`;

// The tests have a backend of their own, and Chromium takes the app's calls to it, so that they
// can run beside `npm start` and never touch its data.
const backendPort = String(Number(port) + 1000);
const toTestBackend = `--host-resolver-rules=MAP 127.0.0.1:8787 127.0.0.1:${backendPort}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  // Playwright empties this folder first, so runs side by side each need their own.
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  // Long flows take half a minute on two busy cores.
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    ...PHONE_PAGE,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(toTestBackend),
  },
  webServer: [
    {
      command: process.env.SERVE_COMMAND ?? 'node scripts/serve.mjs',
      env: { PORT: port },
      url: baseURL,
    },
    {
      command: 'npm start -w server',
      env: {
        PORT: backendPort,
        DATA_DIR: path.join(tmpdir(), `peptide-e2e-${Date.now()}`),
        DATABASE_URL: '',
        PUSH_RELAY_URL: '',
        SIGN_INS_PER_MINUTE: '1000',
      },
      url: `http://127.0.0.1:${backendPort}/health`,
    },
  ],
});
