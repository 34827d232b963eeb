// Holds the direction of imports: a folder may import from its own layer and from those below it.
const fs = require('node:fs');
const path = require('node:path');

const LAYERS = [
  ['app'],
  ['components', 'hooks', 'context'],
  ['src/store', 'src/services'],
  ['src/lib', 'src/data', 'constants'],
];

// Within src/lib, a folder may import only from those in earlier rows.
const RULE_FOLDERS = [
  ['numbers', 'time'],
  ['forms', 'sites', 'progress', 'community'],
  ['draw', 'wellness'],
  ['peptides', 'history'],
  ['schedule', 'library'],
  ['vials'],
  ['doses'],
  ['protocols', 'calculators', 'alerts', 'insights'],
  ['today', 'transfer'],
];

const AREAS = fs
  .readdirSync(path.join(__dirname, 'app'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'navigation')
  .map(({ name }) => name);

const TESTS = ['**/*.test.{js,jsx}', 'test/**'];

const HEAVY_ROOTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/montserrat'].map(
  (name) => ({ name, message: 'Import by its own path: the root bundles the whole package.' }),
);

/** Matches a path into any of these folders, by the alias or by climbing. */
const into = (folders) =>
  `^(@/|(\\.\\./)+)(src/|app/)?(${folders.map((folder) => folder.replace('src/', '')).join('|')})(/|$)`;

const OUTSIDE_THE_APP = {
  regex: `${into(['test', 'e2e', 'bench', 'scripts', 'server'])}(?!src/input/)`,
  message: 'The app ships without this folder. It shares only server/src/input with the server.',
};

const STORAGE = {
  regex: '^(@react-native-async-storage/|expo-secure-store|expo-file-system)|services/storage$',
  message: 'Screens never touch storage: go through the store or a service.',
};

const IMPURE_PACKAGES = {
  regex: '^(?!\\.|@/|(yup|crc-32|papaparse|fraction\\.js|fuse\\.js|date-fns)(/|$))',
  message: 'The rules and the store are plain functions, with no React and no device API.',
};

const BANNED_IN = {
  app: [STORAGE],
  components: [STORAGE],
  hooks: [STORAGE],
  context: [STORAGE],
  'src/store': [IMPURE_PACKAGES],
  'src/lib': [IMPURE_PACKAGES],
  constants: [IMPURE_PACKAGES],
};

const LATE_IMPORT = {
  selector:
    ':matches(ImportExpression, CallExpression[callee.name="require"]) > Literal[value=/^(\\.|@\\W)/]',
  message: 'Import the app’s own modules statically, so that their direction is checked.',
};

const CLOCK = {
  selector:
    'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'Rules and actions are given the time.',
};

const restrictImports = (patterns) => ({
  'no-restricted-imports': ['error', { paths: HEAVY_ROOTS, patterns }],
});

const within = (folder, rules) => ({ files: [`${folder}/**/*.{js,jsx}`], ignores: TESTS, rules });

const layerRules = LAYERS.flatMap((folders, depth) => {
  const above = LAYERS.slice(0, depth).flat();
  const upward = depth ? [{ regex: into(above), message: 'That is in a higher layer.' }] : [];
  return folders.map((folder) =>
    within(folder, {
      ...restrictImports([...upward, OUTSIDE_THE_APP, ...(BANNED_IN[folder] ?? [])]),
      'no-restricted-syntax': ['error', LATE_IMPORT],
    }),
  );
});

const areaRules = AREAS.map((area) => {
  const sideways = {
    regex: into(AREAS.filter((other) => other !== area)),
    message: 'What two areas use belongs in components or hooks.',
  };
  return within(`app/${area}`, restrictImports([sideways, OUTSIDE_THE_APP, STORAGE]));
});

const ruleFolderRules = RULE_FOLDERS.flatMap((folders, depth) =>
  folders.map((folder) => {
    const notBelow = RULE_FOLDERS.slice(depth)
      .flat()
      .filter((other) => other !== folder);
    const circular = {
      regex: `^(@/src/lib/|(\\.\\./)+)(${notBelow.join('|')})/`,
      message: 'That folder is not below this one: see RULE_FOLDERS.',
    };
    const upward = {
      regex: into(LAYERS.slice(0, -1).flat()),
      message: 'That is in a higher layer.',
    };
    return within(
      `src/lib/${folder}`,
      restrictImports([circular, upward, OUTSIDE_THE_APP, IMPURE_PACKAGES]),
    );
  }),
);

const importRules = [
  { rules: restrictImports([]) },
  ...layerRules,
  ...areaRules,
  ...ruleFolderRules,
  // The one place that loads the app's own modules late.
  { files: ['app/navigation/deferred.jsx'], rules: { 'no-restricted-syntax': 'off' } },
  // The one place that hands storage to the store.
  { files: ['app/App.jsx'], rules: restrictImports([OUTSIDE_THE_APP]) },
  within('src/{lib,store/actions}', { 'no-restricted-syntax': ['error', LATE_IMPORT, CLOCK] }),
  within(
    'server/src',
    restrictImports([
      {
        regex: '^(@/|(\\.\\./){2,}(src|app|components|hooks|context|constants)/)',
        message: 'The server is deployed without the app.',
      },
    ]),
  ),
];

module.exports = { importRules, TESTS };
