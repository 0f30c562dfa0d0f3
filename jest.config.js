const reactNativePreset = require('@react-native/jest-preset/jest-preset');

/** Packages that are published only as ES modules, Flow or JSX. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  'react-native-[^/]+',
  '@react-native[^/]*',
  '@react-navigation',
  'd3-[^/]+',
  'internmap',
  'uuid',
];

const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/server/'];

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/App.test.tsx', '<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/setUpJest.ts',
  ],
  transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns,
};

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/{benchmarks,dev,engine,scripts,test,webview}/**/*.test.ts',
  ],
  transform: {
    '\\.(js|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          ['@babel/preset-typescript', { allowDeclareFields: true }],
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
  modulePathIgnorePatterns,
};

module.exports = {
  projects: [appProject, nodeProject],
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  // The first test of a screen also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
};
