import { screen } from '@testing-library/react-native';
import { THEME } from '../../src/ui/theme';
import { aTable, someMembers } from '../support/builders';
import { aTableFile } from '../support/files';
import { launchApp, restartApp } from '../support/launch-app';
import { doublePress, press } from '../support/person';
import { createTestPhone } from '../support/test-phone';

const at = '/settings';

test('the app starts in Japanese on a phone that prefers it', async () => {
  await launchApp({ at, phone: createTestPhone({ language: 'ja' }) });
  expect(screen.getByText('全データを書き出す')).toBeOnTheScreen();
});

test('the chosen language outlasts a restart', async () => {
  const { phone } = await launchApp({ at });
  await press('日本語');
  await restartApp(phone, at);
  expect(screen.getByText('全データを書き出す')).toBeOnTheScreen();
});

test('the chosen theme shows at once', async () => {
  await launchApp({ at });
  await press('Dark');
  expect(screen.getByText('Export all data')).toHaveStyle({ color: THEME.dark.colors.text });
});

test('Export all data says that the cloud backup leaves the data out', async () => {
  await launchApp({ at });
  const row = screen.getByRole('button', { name: 'Export all data' });
  expect(row).toHaveTextContent(/isn't in the phone's cloud backup/);
});

test('Export all data shares one dated file, even on a double tap', async () => {
  const { phone } = await launchApp({ at });
  await doublePress('Export all data');
  expect(phone.sharedFiles).toMatchObject([
    { kind: 'transfer', name: 'Hayashi Rota all data 2026-07-18' },
  ]);
});

test('Export all data says when sharing is unavailable', async () => {
  const { phone } = await launchApp({ at });
  phone.canShare = false;
  await press('Export all data');
  expect(phone.alert.title).toBe('Sharing is not available on this device');
});

test('Export all data names the limit rather than write a file that import would refuse', async () => {
  const { phone } = await launchApp({ at, members: someMembers(501) });
  await press('Export all data');
  expect(phone.alert.message).toContain('500 members');
  expect(phone.sharedFiles).toEqual([]);
});

test('Open a file shows the picked table in the Import sheet', async () => {
  const { phone } = await launchApp({ at });
  await press('Open a file');
  await phone.pickFile(aTableFile(aTable([{ drum: ['Aoi'] }])));
  expect(await screen.findByText('Summer festival')).toBeOnTheScreen();
});

test('cancelling the picker does nothing', async () => {
  const { phone } = await launchApp({ at });
  await press('Open a file');
  await phone.pickFile(null);
  expect(screen).toHavePathname(at);
});

test('a picker that fails is reported', async () => {
  const { phone } = await launchApp({ at });
  phone.device.pickFile = () => Promise.reject(new Error('The download failed'));
  await press('Open a file');
  expect(phone.alert.title).toBe("This file can't be read");
});
