const js = require('@eslint/js');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATICS } = require('./test/hermesGaps');

// What each part of src/ may import. Everything else in src/ is closed to it.
const LAYERS = {
  navigation: ['screens', 'redux', 'components', 'theme', 'i18n'],
  screens: ['redux', 'coach', 'content', 'components', 'theme', 'i18n', 'clock.js', 'records.js'],
  components: ['theme', 'i18n', 'clock.js', 'records.js'],
  redux: ['storage', 'coach', 'content', 'clock.js', 'records.js'],
  storage: ['clock.js', 'records.js'],
  coach: ['content', 'clock.js', 'records.js'],
  content: [],
  theme: [],
  i18n: ['content', 'clock.js'],
  'clock.js': [],
  'records.js': [],
  'device.js': ['clock.js', 'i18n'],
  'analytics.js': [],
};
const folders = Object.keys(LAYERS).filter((name) => !name.endsWith('.js'));

const zones = Object.entries(LAYERS).map(([name, allowed]) => ({
  target: `./src/${name}`,
  from: './src',
  except: [name, ...allowed].map((path) => `./${path}`),
  message: 'Imports run one way: see docs/architecture.md.',
}));

const luxon = { name: 'luxon', message: 'Dates go through src/clock.js.' };
const barrels = {
  regex: `^\\..*/(${folders.join('|')})/`,
  message: "Import another folder through its index, not that folder's files.",
};
const frameworks = {
  regex: '^(react|redux|@redux|expo)',
  message: 'The coach is pure: it knows no React or Redux.',
};

const BROWSER_GLOBALS = ['window', 'document', 'localStorage'];
const notOnHermes = { message: 'The Hermes that React Native ships does not have this.' };
const missingProperties = [
  ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, ...notOnHermes })),
  ),
  ...MISSING_METHODS.map((property) => ({ property, ...notOnHermes })),
  { property: 'formatToParts', message: 'On iOS, Hermes gives the parts the wrong types.' },
];
const typedArrayFrom = {
  selector: 'MemberExpression[object.name=/^(Big)?(Int|Uint|Float).+Array$/][property.name="from"]',
  message: 'Hermes makes an empty array of an iterator. Use the constructor on a plain array.',
};
const iteratorHelper = {
  selector:
    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    ' > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

module.exports = [
  { ignores: ['dist/', 'dist-native/', '.expo/', 'test-results/'] },
  js.configs.recommended,
  ...expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/named': 'error',
      'import/default': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.js', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { paths: [luxon], patterns: [barrels] }],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, 'Intl', ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...missingProperties],
      'no-restricted-syntax': ['error', typedArrayFrom, iteratorHelper],
    },
  },
  {
    files: ['src/coach/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { paths: [luxon], patterns: [barrels, frameworks] }],
    },
  },
  {
    files: ['src/clock.js', 'src/device.js'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...MISSING_GLOBALS] },
  },
  { files: ['src/clock.js'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', '**/*.test.js', 'test/**', 'e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
];
