const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@shopify',
  '@streamparser',
  '@noble',
  '@formatjs',
  'uuid',
  'fast-check',
  'pure-rand',
];
const NODE_DIRECTORIES = [
  'src/api',
  'src/locales',
  'src/services',
  'src/utils',
  'dev',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
      },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupNodeTests.js'],
};

module.exports = {
  testTimeout: 60_000,
  // Each test file leaves its module graph in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'services',
      testMatch: NODE_DIRECTORIES.map(path => `<rootDir>/${path}/**/*.test.js`),
    },
    {
      ...nodeConfig,
      displayName: 'integration',
      globalSetup: '<rootDir>/integration/support/globalSetup.js',
      testMatch: ['<rootDir>/integration/**/*.test.js'],
    },
    {
      ...sharedConfig,
      displayName: 'interface',
      preset: 'jest-expo/ios',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setupInterfaceTests.js'],
      testMatch: ['<rootDir>/{src,__tests__}/**/*.test.js'],
      testPathIgnorePatterns: NODE_DIRECTORIES.map(
        path => `<rootDir>/${path}/`,
      ),
    },
  ],
};
