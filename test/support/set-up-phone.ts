import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { setTextSize } from './display';

setUpTests();

// The preset's phone has 200% text.
beforeEach(() => setTextSize(1));

// The router's own test set-up replaces Reanimated with a mock on which the carousel can't run.
jest.mock('expo-router/build/testing-library/mocks', () => ({}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `hayashirota://${path}`,
  resolveScheme: () => 'hayashirota',
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Only the adapters in src/device load these. native-side.ts gives them their behaviour.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing');
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The date picker looks up Android's dialogs as soon as it is imported.
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${dialog}Picker`] = { open: () => new Promise(() => {}), dismiss: jest.fn() };
}
