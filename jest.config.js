const testPathIgnorePatterns = ['/node_modules/', '/dist/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns,
      setupFiles: ['<rootDir>/test/setupProperties.ts'],
    },
  ],
};
