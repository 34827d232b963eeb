require('./support/test-build');
const { buildWebUnlessSkipped } = require('./support/expo');
const { installIfNeeded } = require('./support/install');
const { runTool } = require('./support/run');

installIfNeeded()
  .then(buildWebUnlessSkipped)
  .then(() => runTool('@playwright/test/cli', ['test', ...process.argv.slice(2)]));
