const fs = require('node:fs');
const path = require('node:path');
const Ionicons = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');
const { ROOT } = require('./paths');

const FOLDERS = ['app', 'components', 'hooks', 'context', 'src'];

const sources = () =>
  FOLDERS.flatMap((folder) =>
    fs
      .readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((file) => /\.(jsx?|json)$/.test(file) && !/\.test\.|released|testing/.test(file))
      .map((file) => fs.readFileSync(path.join(ROOT, folder, file), 'utf8')),
  );

/** The code points of every Ionicon whose name is quoted in the app, and of its outline twin. */
function usedIcons() {
  const quoted = new Set(
    sources().flatMap((code) => code.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []),
  );
  const isUsed = (name) => quoted.has(name) || quoted.has(name.replace(/-outline$/, ''));
  return Object.fromEntries(Object.entries(Ionicons).filter(([name]) => isUsed(name)));
}

module.exports = { usedIcons };
