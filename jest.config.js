// Reminder times follow the locale. Jest's worker processes inherit this one.
process.env.LC_ALL = 'en_US.UTF-8';

const sharedOptions = {
  testPathIgnorePatterns: ['/node_modules/', '/dist/'],
  setupFiles: ['<rootDir>/test/setupShared.ts'],
};

// Packages that publish untranspiled ES modules or Flow.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'react-error-boundary',
];

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreens.tsx'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    { ...sharedOptions, displayName: 'node', testEnvironment: 'node', testMatch: ['<rootDir>/**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
