// npm runs this before it packs the project or installs it from a git address, and both need the
// built app. It also runs after every install in the project's own folder, which does not.
const { ROOT } = require('./support/paths');
const { runNpm } = require('./support/run');

const { npm_command: command, npm_config_local_prefix: target } = process.env;

if (['pack', 'publish'].includes(command) || target !== ROOT) {
  // Scripts read the package's name from npm's standard output, so the build stays off it.
  runNpm('run build', { stdio: ['ignore', process.stderr, process.stderr] });
}
