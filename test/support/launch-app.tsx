import { cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { Member } from '../../src/domain/member';
import type { Settings } from '../../src/domain/settings';
import type { RotationTable } from '../../src/domain/table';
import { AppProvider } from '../../src/state/app-context';
import { wait } from './person';
import { seedStorage, storedData } from './stored-data';
import { createTestPhone, type TestPhone } from './test-phone';

const LONGER_THAN_A_SAVE_WAITS = 1000;

type Launch = {
  members?: readonly Member[];
  tables?: readonly RotationTable[];
  settings?: Partial<Settings>;
  /** The route to open. */
  at?: string;
  phone?: TestPhone;
};

/** Starts the real app on a test phone. The router is a singleton, so a running app is closed. */
export async function launchApp({ at = '/', phone = createTestPhone(), ...data }: Launch = {}) {
  await cleanupAsync();
  if (Object.keys(data).length > 0) await seedStorage(phone.storage, data);
  renderRouter('src/app', {
    initialUrl: at,
    wrapper: ({ children }) => <AppProvider device={phone.device}>{children}</AppProvider>,
  });
  await wait();
  return { phone };
}

/** Leaves the app, swipes it away and starts it again. */
export async function restartApp(phone: TestPhone, at?: string) {
  await phone.leaveForeground();
  await launchApp({ phone, at });
}

/** What the next start would find in the phone's storage. */
export async function savedData(phone: TestPhone) {
  await wait(LONGER_THAN_A_SAVE_WAITS);
  return storedData(phone.storage);
}
