const js = require('@eslint/js');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// What each part of src/ may import. Everything else in src/ is closed to it.
const LAYERS = {
  navigation: ['screens', 'redux', 'components', 'theme', 'clock.js'],
  screens: ['redux', 'coach', 'content', 'components', 'theme', 'i18n', 'clock.js'],
  components: ['theme', 'i18n'],
  redux: ['storage', 'coach', 'content', 'clock.js'],
  storage: ['clock.js'],
  coach: ['content', 'clock.js'],
  content: [],
  theme: [],
  i18n: [],
  'clock.js': [],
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
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Intl'],
    },
  },
  {
    files: ['src/coach/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { paths: [luxon], patterns: [barrels, frameworks] }],
    },
  },
  { files: ['src/clock.js'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', '**/*.test.js', 'test/**', 'e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
];
