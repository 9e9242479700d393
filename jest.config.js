process.env.TZ = 'UTC';

// Packages that ship as modules or as untransformed React Native source.
const UNBUILT = [
  '(@?react-native|@?expo|@react-navigation|standard-navigation)',
  '(@shopify/react-native-skia|victory-native|d3-|internmap)',
  '(@reduxjs|immer|redux|reselect|react-redux|react-error-boundary|color)',
].join('|');

const shared = {
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNBUILT})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['<rootDir>/test/hermesBuiltIns.js'],
};
// Components are tested as they ship: through React Compiler.
const AS_METRO = { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true };
const babelFor = (caller, options) => [
  'babel-jest',
  {
    caller: { ...AS_METRO, ...caller },
    configFile: false,
    presets: [['babel-preset-expo', options]],
  },
];
const ON_SCREEN = '<rootDir>/src/(screens|navigation|components)/';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', ON_SCREEN],
      transformIgnorePatterns: ['/node_modules/(?!d3-|internmap|color)'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      transform: {
        '/node_modules/.+\\.(m?js|[jt]sx?)$': babelFor({ isNodeModule: true }, {}),
        // A module runs when it is first used, as under Metro's inline requires.
        '/src/.+(?<!\\.test)\\.js$': babelFor({}, { lazyImports: () => true }),
        '\\.js$': babelFor({}, {}),
      },
      testMatch: [`${ON_SCREEN.replace('(', '@(')}**/*.test.js`],
      testEnvironment: '<rootDir>/test/skiaEnvironment.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [...shared.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/nativeModules.js'],
    },
  ],
};
