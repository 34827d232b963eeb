const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These settings are written into the bundle, and Metro's cache would go on serving the old ones.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(settings.sort());

/** The files in the subfolders of `folder`, but for those that Today starts with. */
const filesAfterStart = (folder, atStart) =>
  fs
    .readdirSync(path.join(__dirname, folder), { recursive: true })
    .filter((file) => file.includes(path.sep) && !atStart.includes(file.split(path.sep)[0]))
    .map((file) => [path.join(__dirname, folder, file), true]);

// What loads after the start runs its imports at once, which is how it is warmed up.
const laterFiles = [
  ...filesAfterStart('app', ['today', 'navigation', 'onboarding', 'recovery']),
  ...filesAfterStart('components', ['ui', 'syringe', 'doses', 'draw', 'reminders', 'backup']),
];

// Any other module runs when it is first used, and not at start. This helps Hermes too.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(laterFiles) },
  },
});

module.exports = config;
