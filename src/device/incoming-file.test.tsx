import { File } from 'expo-file-system';
import { onPlatform, putFile } from '../../test/support/native-side';
import { incomingFile } from './incoming-file';

test('gives the size in bytes', () => {
  expect(incomingFile(putFile('file:///downloads/a', '太鼓')).size).toBe(6);
});

test('gives no size when the phone knows none', () => {
  expect(incomingFile('content://chat/unknown').size).toBeNull();
});

test('rejects the reading of a file that is gone', async () => {
  await expect(incomingFile('content://chat/gone').read()).rejects.toThrow();
});

test.each(['file:///downloads/a.hayashi', 'content://chat/files/7'])(
  "leaves the sender's original where it is: %s",
  async (uri) => {
    await incomingFile(putFile(uri, 'table')).read();
    expect(new File(uri).exists).toBe(true);
  },
);

onPlatform('ios', () => {
  test.each(['file:///app/Documents/Inbox/a.hayashi', 'file:///app/Caches/DocumentPicker/1.csv'])(
    "removes the app's own copy once it is read: %s",
    async (uri) => {
      await incomingFile(putFile(uri, 'table')).read();
      expect(new File(uri).exists).toBe(false);
    },
  );
});

onPlatform('android', () => {
  test('leaves an original that lies in a folder called Inbox', async () => {
    const uri = putFile('content://mail/Inbox/7', 'table');
    await incomingFile(uri).read();
    expect(new File(uri).exists).toBe(true);
  });
});
