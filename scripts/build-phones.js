const { runExpo } = require('./support/expo');
const { installIfNeeded } = require('./support/install');

const platformArgs = ['--platform', 'android', '--platform', 'ios'];

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecodeArgs =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

installIfNeeded().then(() =>
  runExpo(['export', ...platformArgs, ...bytecodeArgs, '--output-dir', 'build/phones']),
);
