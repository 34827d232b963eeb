const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These settings are written into the bundle, and Metro's cache would go on serving the old ones.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(settings.sort());

// The screens that load after the start run their imports at once, which is how they are warmed up.
const AT_START = /^(today|navigation|onboarding|recovery)\b|^[^/\\]*$/;
const laterFiles = fs
  .readdirSync(path.join(__dirname, 'app'), { recursive: true })
  .filter((file) => !AT_START.test(file))
  .map((file) => [path.join(__dirname, 'app', file), true]);

// Any other module runs when it is first used, and not at start. This helps Hermes too.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(laterFiles) },
  },
});

module.exports = config;
