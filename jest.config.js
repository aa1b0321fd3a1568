const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'nanoid',
];

const NODE_TEST_PATTERNS = [
  '<rootDir>/(server|scripts|benchmarks)/.*\\.test\\.ts$',
  '<rootDir>/dev/fakeServer/.*\\.test\\.ts$',
  '<rootDir>/src/(api|data|engine)/.*\\.test\\.ts$',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: NODE_TEST_PATTERNS,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      testRegex: '\\.test\\.tsx?$',
      testPathIgnorePatterns: ['/node_modules/', ...NODE_TEST_PATTERNS],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    },
  ],
};
