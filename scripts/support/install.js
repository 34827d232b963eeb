// This runs before anything is installed, so it may use only Node's own modules.
const fs = require('node:fs');
const path = require('node:path');
const { ROOT } = require('./paths');
const { runNpm } = require('./run');

const readJson = (file) => JSON.parse(fs.readFileSync(path.join(ROOT, file), 'utf8'));

function installedVersion(folder) {
  try {
    return readJson(path.join(folder, 'package.json')).version;
  } catch {
    return null;
  }
}

const matchesLockFile = () =>
  Object.entries(readJson('package-lock.json').packages)
    .filter(([folder, locked]) => folder && !locked.optional && !locked.devOptional && !locked.link)
    .every(([folder, locked]) => installedVersion(folder) === locked.version);

async function installIfNeeded() {
  if (matchesLockFile()) return;
  console.log('Installing dependencies…');
  await runNpm('install --no-save --include=dev --no-audit --no-fund');
}

module.exports = { installIfNeeded };
