// Checks of what is built from the source. They take minutes, so `npm test` leaves them out.
module.exports = {
  testTimeout: 900_000,
  maxWorkers: 1,
  projects: [
    { displayName: 'release', testMatch: ['<rootDir>/test/release/*.check.ts'] },
    {
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/*.check.ts'],
      globalSetup: '<rootDir>/test/browser/export-preview.ts',
    },
  ],
};
