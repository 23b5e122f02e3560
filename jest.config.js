const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@notifee',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@solar-icons',
  'immer',
  'react-redux',
];

function createProject(platform) {
  const {watchPlugins, passWithNoTests, ...preset} = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const appBabelOptions = {
    ...babelOptions,
    caller: {...babelOptions.caller, supportsReactCompiler: true},
  };
  return {
    ...preset,
    displayName: platform,
    // StatusBar keeps an immediate's handle between tests, and Node hangs when it clears a fake one.
    fakeTimers: {doNotFake: ['setImmediate', 'clearImmediate']},
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: '<rootDir>/dev/testing/jestResolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
    transform: {
      '^(?!.*/node_modules/).*\\.tsx?$': [babelJest, appBabelOptions],
      ...preset.transform,
      '\\.mjs$': [babelJest, babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

process.env.TZ = 'America/Sao_Paulo';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: ['ios', 'android'].map(createProject),
};
