const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { ROOT } = require('./paths');

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Runs a command in the project's root, and ends this process too if the command fails. */
async function run(command, args, options) {
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const stopChild = (signal) => child.kill(signal);
  STOP_SIGNALS.forEach((signal) => process.on(signal, stopChild));
  const [code] = await once(child, 'exit');
  STOP_SIGNALS.forEach((signal) => process.off(signal, stopChild));
  if (code !== 0) process.exit(code ?? 1);
}

/** Runs an installed tool by its script, which needs no shell and so no quoting on Windows. */
const runTool = (script, args, env) =>
  run(process.execPath, [require.resolve(script), ...args], { env: { ...process.env, ...env } });

// On Windows npm is a batch file, which only a shell can start.
const runNpm = (command, options) => run(`npm ${command}`, [], { shell: true, ...options });

module.exports = { runNpm, runTool };
