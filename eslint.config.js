const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

// Imports run one way: a folder may import from its own layer and from those below it.
const LAYERS = [
  ['app'],
  ['components', 'hooks', 'context'],
  ['src/store', 'src/services'],
  ['src/lib', 'src/data', 'constants'],
];

const TESTS = ['**/*.test.{js,jsx}', 'test/**'];
const NODE_FILES = ['*.config.js', 'scripts/**', 'plugins/**', 'bench/**', 'e2e/**', 'server/**'];

const HEAVY_ROOTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/montserrat'].map(
  (name) => ({ name, message: 'Import by its own path: the root bundles the whole package.' }),
);

const DEVICE_PACKAGES = {
  regex: '^(react$|react/|react-dom|react-native|@react-native|@react-navigation|expo|@expo)',
  message: 'The rules are pure functions, with no React and no device API.',
};

const STORAGE = {
  regex: '^@react-native-async-storage/',
  message: 'Screens never touch storage: go through the store.',
};

const BANNED_PACKAGES = { app: [STORAGE], components: [STORAGE], 'src/lib': [DEVICE_PACKAGES] };

const restrictImports = (patterns) => ({
  'no-restricted-imports': ['error', { paths: HEAVY_ROOTS, patterns }],
});

const upwardImport = (folder) => ({
  regex: `^(@/|(\\.\\./)+)(src/)?${folder.replace('src/', '')}(/|$)`,
  message: `${folder} is in a higher layer.`,
});

const layerRules = LAYERS.flatMap((folders, depth) =>
  folders.map((folder) => ({
    files: [`${folder}/**/*.{js,jsx}`],
    ignores: TESTS,
    rules: restrictImports([
      ...LAYERS.slice(0, depth).flat().map(upwardImport),
      ...(BANNED_PACKAGES[folder] ?? []),
    ]),
  })),
);

module.exports = [
  { ignores: ['dist/', 'build/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs['recommended-latest'],
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {
      ecmaVersion: 'latest',
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...restrictImports([]),
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'react/jsx-filename-extension': 'error',
      'react/no-unescaped-entities': 'off',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  ...layerRules,
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  {
    files: ['**/*.web.{js,jsx}', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
  },
];
