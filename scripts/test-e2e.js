// The tests have a build of their own, whose settings no .env file can point at a real service.
process.env.BUILD_DIR ??= 'build/e2e';
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:8787';
process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'test-client';

const { buildWebUnlessSkipped } = require('./support/expo');
const { installIfNeeded } = require('./support/install');
const { runTool } = require('./support/run');

installIfNeeded()
  .then(buildWebUnlessSkipped)
  .then(() => runTool('@playwright/test/cli', ['test', ...process.argv.slice(2)]));
