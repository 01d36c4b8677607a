import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The router's own test set-up replaces Reanimated with a mock on which the carousel can't run.
jest.mock('expo-router/build/testing-library/mocks', () => ({}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `hayashirota://${path}`,
  resolveScheme: () => 'hayashirota',
  getLinkingURL: jest.fn(() => null),
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
