const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const PURE_LAYERS = ['domain', 'formatters'];
const VIEW_LAYERS = ['components', 'hooks', 'stores', 'constants', ...PURE_LAYERS];

/** The directories under src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', ...VIEW_LAYERS],
  screens: VIEW_LAYERS,
  components: ['contexts', 'i18n', ...VIEW_LAYERS],
  hooks: ['services', 'contexts', 'stores', ...PURE_LAYERS],
  contexts: ['services'],
  stores: PURE_LAYERS,
  services: ['database', ...PURE_LAYERS],
  database: PURE_LAYERS,
  adapters: ['components', 'constants', ...PURE_LAYERS],
  formatters: ['domain'],
  domain: [],
  constants: [],
  i18n: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, ...allowedLayers])].map((name) => `./${name}`),
    message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
  })),
  { target: './App.js', from: './src/adapters', message: 'App receives adapters as a prop.' },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'Iterator', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((builtIn) => ({ ...builtIn, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
      ],
    },
  },
  {
    files: ['src/{domain,formatters}/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo|i18next)' }] }],
    },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '{scripts,plugins,e2e,bench}/**'],
    languageOptions: { globals: globals.node },
  },
]);
