const { installIfNeeded } = require('./support/install');
const { runNpm, runTool } = require('./support/run');

const jestArgs = process.argv.slice(2);

installIfNeeded().then(async () => {
  await runTool('jest/bin/jest', jestArgs);
  if (jestArgs.length === 0) await runNpm('test -w server');
});
