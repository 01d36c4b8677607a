// Tests see the same dates on every machine, in the zone where a local day and a UTC day differ.
process.env.TZ = 'Asia/Tokyo';

/** Packages that are published as source or as ES modules, by the start of their names. */
const UNCOMPILED = ['@?react-native', '@?expo', 'standard-navigation', 'lucide-react-native'];

function phoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    // Load the source, as Metro does. In the compiled copy, gestures can't be made into worklets.
    moduleNameMapper: {
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-phone.ts'],
  };
}

module.exports = {
  // The first test of a file also compiles the whole app, which is slow with an empty cache.
  testTimeout: 180_000,
  // Each file loads the app afresh, and a worker that is never restarted grows past 2 GB.
  workerIdleMemoryLimit: '700MB',
  projects: [
    { displayName: 'logic', testEnvironment: 'node', testMatch: ['<rootDir>/**/*.test.ts'] },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
