// `npm run fonts` cuts the fonts down to what the app draws, since it waits for them at start.
const fs = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');
const { usedIcons } = require('./support/icon-names');
const { ROOT } = require('./support/paths');

const FOLDER = path.join(ROOT, 'assets/fonts');

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// Latin with its accents, and the signs in figures. The system's font draws any other letter.
const LETTERS = `${range(0x20, 0x17f)}${range(0x2010, 0x2026)}−≈≤≥μ€`;

async function subset(source, characters) {
  const font = await subsetFont(fs.readFileSync(require.resolve(source)), characters, {
    targetFormat: 'truetype',
    noLayoutClosure: true,
    // The copyright and the licence stay in the file.
    preserveNameIds: [0, 13, 14],
  });
  fs.writeFileSync(path.join(FOLDER, path.basename(source)), font);
}

async function subsetAll() {
  const icons = usedIcons();
  fs.mkdirSync(FOLDER, { recursive: true });
  fs.writeFileSync(path.join(FOLDER, 'icons.json'), `${JSON.stringify(icons, null, 2)}\n`);
  await subset(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
    String.fromCodePoint(...Object.values(icons)),
  );
  for (const weight of ['600SemiBold', '700Bold']) {
    await subset(`@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`, LETTERS);
  }
}

subsetAll();
