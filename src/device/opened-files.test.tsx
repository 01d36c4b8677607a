import { onPlatform, openUrl, putFile, shareToApp } from '../../test/support/native-side';
import { onFileOpened } from './opened-files';

const INBOX_URI = 'file:///private/var/mobile/Documents/Inbox/%E5%A4%8F%20A.hayashi';
const CONTENT_URI =
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fa';

function listen() {
  const files = [];
  const stop = onFileOpened((file) => files.push(file));
  const texts = () =>
    Promise.all(files.map(async (file) => new TextDecoder().decode(await file.read())));
  stops.push(stop);
  return { files, texts, stop };
}

const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));
beforeEach(() => jest.useFakeTimers());

test.each([INBOX_URI, CONTENT_URI])('reports the file that launched the app: %s', async (uri) => {
  openUrl(putFile(uri, 'table'));
  expect(await listen().texts()).toEqual(['table']);
});

test.each([INBOX_URI, CONTENT_URI])('reports a file tapped while the app runs: %s', async (uri) => {
  const { texts } = listen();
  openUrl(putFile(uri, 'table'));
  expect(await texts()).toEqual(['table']);
});

test('reports a tap once when it comes both as the launch URL and as an event', () => {
  openUrl(CONTENT_URI);
  const { files } = listen();
  openUrl(CONTENT_URI);
  expect(files).toHaveLength(1);
});

test('reports the same file again when it is tapped again later', () => {
  const { files } = listen();
  openUrl(CONTENT_URI);
  jest.advanceTimersByTime(5000);
  openUrl(CONTENT_URI);
  expect(files).toHaveLength(2);
});

test('does not give a later listener a file that was already reported', () => {
  openUrl(CONTENT_URI);
  listen().stop();
  expect(listen().files).toEqual([]);
});

test('reports nothing once stopped', () => {
  const { files, stop } = listen();
  stop();
  openUrl(CONTENT_URI);
  expect(files).toEqual([]);
});

test('ignores a URL that is no file', () => {
  const { files } = listen();
  openUrl('hayashirota://members');
  expect(files).toEqual([]);
});

onPlatform('android', () => {
  test('reports a file that was shared to the closed app', async () => {
    shareToApp(putFile(CONTENT_URI, 'table'));
    expect(await listen().texts()).toEqual(['table']);
  });

  test('reports a file that is shared to the running app', async () => {
    const { texts } = listen();
    shareToApp(putFile(CONTENT_URI, 'table'));
    expect(await texts()).toEqual(['table']);
  });

  test('does not give a later listener a shared file that was already reported', () => {
    shareToApp(CONTENT_URI);
    listen().stop();
    expect(listen().files).toEqual([]);
  });

  test('ignores shared text', () => {
    shareToApp('See you at the shrine');
    expect(listen().files).toEqual([]);
  });
});
