const { availableParallelism } = require('node:os');

const SOURCE_PATTERN = '\\.[jt]sx?$';

// Packages that publish ES modules or untranspiled source, by name prefix.
const ES_MODULE_PACKAGES = ['@exodus/bytes', 'fast-png', 'iobuffer', 'saxen'];
const NATIVE_PACKAGES = ['@?react-native', '@?expo', '@react-navigation', 'standard-navigation'];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

function createIgnorePatterns(transformedPackages) {
  return [
    `/node_modules/(?!${transformedPackages.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ];
}

/** Runs `*.test.ts` once, without React Native. */
const unitProject = {
  ...sharedOptions,
  displayName: 'unit',
  testMatch: ['**/*.test.ts'],
  transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
};

/** Runs `*.test.tsx` on the jest-expo preset of `platform`, with React Compiler enabled. */
function createPlatformProject(platform) {
  const presetOptions = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_PATTERN][1];
  const caller = { ...presetOptions.caller, supportsReactCompiler: true };
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatform.ts'],
    transform: { [SOURCE_PATTERN]: ['babel-jest', { ...presetOptions, caller }] },
    transformIgnorePatterns: createIgnorePatterns([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES]),
  };
}

module.exports = {
  projects: [unitProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120_000,
  // The default leaves one core idle, and a screen suite needs over 1 GB per worker.
  maxWorkers: Math.min(availableParallelism(), 4),
};
