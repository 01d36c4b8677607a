// The whole way from the system's URL to the Import sheet, on the phone's own adapters.
import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { phoneDevice } from '../../src/device/phone-device';
import { AppProvider } from '../../src/state/app-context';
import { aTable } from '../support/builders';
import { aTableFile } from '../support/files';
import { onPlatform, openUrl, putFile, shareToApp } from '../support/native-side';
import { press, wait } from '../support/person';

const FILE_URI = 'file:///private/var/mobile/Documents/Inbox/%E5%A4%8F%20100%25.hayashi';
const CONTENT_URI =
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fa';

const TABLE_FILE = aTableFile(aTable([{ drum: ['Aoi'] }], { title: 'Night parade' }));

async function start() {
  jest.useFakeTimers();
  render(
    <AppProvider device={phoneDevice}>
      <ExpoRoot context={getMockContext('src/app')} />
    </AppProvider>,
  );
  await wait(1000);
}

async function expectImportSheet() {
  expect(await screen.findByText('Night parade')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
}

describe.each([FILE_URI, CONTENT_URI])('%s', (uri) => {
  test('reaches the Import sheet from a cold start', async () => {
    openUrl(putFile(uri, TABLE_FILE));
    await start();
    await expectImportSheet();
  });

  test('reaches the Import sheet from a warm start', async () => {
    await start();
    await act(async () => openUrl(putFile(uri, TABLE_FILE)));
    await expectImportSheet();
  });
});

test('Import after a cold start leads to the table', async () => {
  openUrl(putFile(FILE_URI, TABLE_FILE));
  await start();
  await press('Import');
  expect(await screen.findByLabelText('Turn 1 of 1, drum, Aoi')).toBeOnTheScreen();
});

test('one Cancel after a cold start leads to the table list', async () => {
  openUrl(putFile(FILE_URI, TABLE_FILE));
  await start();
  await press('Cancel');
  expect(await screen.findByText('No tables yet')).toBeOnTheScreen();
});

test('Cancel after a warm start leads back to the screen that was open', async () => {
  await start();
  await press('Members');
  await act(async () => openUrl(putFile(FILE_URI, TABLE_FILE)));
  await press('Cancel');
  expect(await screen.findByText('Add your first member')).toBeOnTheScreen();
});

test('a file that the sender has withdrawn is refused', async () => {
  openUrl('content://chat/gone');
  await start();
  expect(await screen.findByText("This file can't be read")).toBeOnTheScreen();
});

onPlatform('android', () => {
  test('a launch URL that comes too late for the router still reaches the Import sheet', async () => {
    Linking.getInitialURL.mockImplementation(() => new Promise(() => {}));
    openUrl(putFile(CONTENT_URI, TABLE_FILE));
    await start();
    await expectImportSheet();
  });

  test('"share to app" reaches the Import sheet from a cold start', async () => {
    shareToApp(putFile(CONTENT_URI, TABLE_FILE));
    await start();
    await expectImportSheet();
  });

  test('"share to app" reaches the Import sheet from a warm start', async () => {
    await start();
    await act(async () => shareToApp(putFile(CONTENT_URI, TABLE_FILE)));
    await expectImportSheet();
  });
});
