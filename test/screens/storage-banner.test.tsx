import { screen } from '@testing-library/react-native';
import { aTable } from '../support/builders';
import { keyHolding, storageWith } from '../support/headless-app';
import { launchApp, savedData } from '../support/launch-app';
import { press, wait } from '../support/person';
import { createTestPhone } from '../support/test-phone';

const NOT_SAVED = "Your latest changes aren't saved";
const NOT_LOADED = "Couldn't load 1 table";

async function chooseDarkWhileStorageFails() {
  const { phone } = await launchApp({ at: '/settings' });
  phone.storage.failWhen(() => true);
  await press('Dark');
  await wait(300);
  return phone;
}

async function launchWithoutSaturday() {
  const tables = ['Saturday', 'Sunday'].map((title) => aTable([{ drum: ['Aoi'] }], { title }));
  const storage = await storageWith({ tables });
  const key = keyHolding(storage, 'Saturday');
  storage.failWhen((call) => call.key === key);
  return (await launchApp({ phone: createTestPhone({ storage }) })).phone;
}

describe('after a failed write', () => {
  test('the banner shows', async () => {
    await chooseDarkWhileStorageFails();
    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
  });

  test('the change stays on screen', async () => {
    await chooseDarkWhileStorageFails();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('the banner follows to other screens', async () => {
    await chooseDarkWhileStorageFails();
    await press('Members');
    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
  });

  test('Retry saves, and the banner goes', async () => {
    const phone = await chooseDarkWhileStorageFails();
    phone.storage.recover();
    await press('Retry');
    expect(screen.queryByText(NOT_SAVED)).toBeNull();
    expect((await savedData(phone)).settings.theme).toBe('dark');
  });
});

describe('with an unreadable table', () => {
  test('the banner shows above the tables that could be read', async () => {
    await launchWithoutSaturday();
    expect(screen.getByText(NOT_LOADED)).toBeOnTheScreen();
    expect(screen.getByText('Sunday')).toBeOnTheScreen();
  });

  test('Retry brings it back', async () => {
    const phone = await launchWithoutSaturday();
    phone.storage.recover();
    await press('Retry');
    expect(screen.getByText('Saturday')).toBeOnTheScreen();
    expect(screen.queryByText(NOT_LOADED)).toBeNull();
  });

  test('a Retry that fails again says so', async () => {
    const phone = await launchWithoutSaturday();
    await press('Retry');
    expect(phone.alert.title).toBe("That didn't work");
  });

  test('Later puts the banner away', async () => {
    await launchWithoutSaturday();
    await press('Later');
    expect(screen.queryByText(NOT_LOADED)).toBeNull();
  });

  test('Export all data says what the file lacks before it shares', async () => {
    const phone = await launchWithoutSaturday();
    await press('Settings');
    await press('Export all data');
    expect(phone.alert.message).toBe("It lacks what couldn't be loaded: 1 table.");
    await phone.answer('Export anyway');
    expect(phone.sharedFiles).toHaveLength(1);
  });
});
