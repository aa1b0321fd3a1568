const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'nanoid',
  '@scure/base',
];

const NODE_TEST_DIRECTORIES = [
  'server',
  'scripts',
  'benchmarks',
  'dev/fakeServer',
  'src/api',
  'src/data',
  'src/engine',
  'src/graphics',
];

const PROJECT_DEFAULTS = {
  // The first key equals the preset's, so that it replaces the preset's transformer.
  transform: {
    '^.+\\.(js|ts|tsx)$': '<rootDir>/test/jestTransformer.js',
    '\\.mjs$': '<rootDir>/test/jestTransformer.js',
  },
  // Reading a global is slow inside Jest's sandbox, so modules receive these as parameters.
  sandboxInjectedGlobals: 'Array Boolean JSON Map Math Number Object Set String Symbol'.split(' '),
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/TestSequencer.js',
  projects: [
    {
      ...PROJECT_DEFAULTS,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      // ESM-only packages: two of Fastify's dependencies, and the squad code's base58.
      transformIgnorePatterns: ['node_modules/(?!(content-disposition|cookie|@scure/base)/)'],
    },
    {
      ...PROJECT_DEFAULTS,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      moduleNameMapper: {
        '^lucide-react-native/icons/': '<rootDir>/test/mockIcon.js',
        // Gesture Handler imports from Reanimated's src, which would load a second copy of it.
        '^react-native-reanimated/src/(.*)$': 'react-native-reanimated/lib/module/$1',
      },
      testRegex: '\\.test\\.tsx?$',
      testPathIgnorePatterns: [
        '/node_modules/',
        `<rootDir>/(${NODE_TEST_DIRECTORIES.join('|')})/.*\\.test\\.ts$`,
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/mockLibraries.ts', '<rootDir>/test/setUpJest.ts'],
      transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    },
  ],
};
