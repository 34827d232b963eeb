// `npm run test:package [source]` installs the package in an empty folder, from `npm pack` or from
// a source such as a git address, and logs a dose in the app that its command serves.
const assert = require('node:assert');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { name, version } = require('../package.json');
const { installIfNeeded } = require('./support/install');
const { runNpm, runTool } = require('./support/run');

const MOST_PACKAGES = 20;

const folder = fs.mkdtempSync(path.join(os.tmpdir(), `${name}-`));
process.on('exit', () => fs.rmSync(folder, { recursive: true }));

async function pack() {
  await runNpm(`pack --pack-destination "${folder}"`);
  return path.join(folder, `${name}-${version}.tgz`);
}

async function testPackage(source) {
  await installIfNeeded();
  await runNpm(`install --no-audit --no-fund --prefix "${folder}" "${source ?? (await pack())}"`, {
    cwd: folder,
  });
  const { packages } = require(path.join(folder, 'package-lock.json'));
  const added = Object.keys(packages).filter(Boolean).length;
  assert(added <= MOST_PACKAGES, `The package brings ${added} packages with it.`);
  await runTool('@playwright/test/cli', ['test', '--grep', 'check 7:'], {
    SERVE_COMMAND: `"${path.join(folder, 'node_modules/.bin', name)}"`,
  });
}

testPackage(process.argv[2]);
