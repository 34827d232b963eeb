const { installIfNeeded } = require('./support/install');
const { runTool } = require('./support/run');

installIfNeeded().then(() => runTool('jest/bin/jest', process.argv.slice(2)));
