import { getDocumentAsync } from 'expo-document-picker';
import { putFile } from '../../test/support/native-side';
import { pickFile } from './pick-file';

const CANCELLED = { canceled: true, assets: null };

test('gives the bytes of the picked file', async () => {
  const uri = putFile('file:///cache/DocumentPicker/1.csv', 'AB');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  const file = await pickFile();
  expect([...(await file.read())]).toEqual([0x41, 0x42]);
});

test('offers files of every type', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);
  await pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('gives null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);
  expect(await pickFile()).toBeNull();
});

test('does not pass a failure off as a cancel', async () => {
  getDocumentAsync.mockRejectedValue(new Error('The file is not downloaded'));
  await expect(pickFile()).rejects.toThrow('not downloaded');
});
