import { aMember, aTable } from '../../test/support/builders';
import { aTableFile } from '../../test/support/files';
import { startOn, storageWith } from '../../test/support/headless-app';
import { storedData } from '../../test/support/stored-data';
import { defaultSettings } from '../domain/settings';
import { bytesOf } from '../formats/files/sizes';
import {
  closeFile,
  importTable,
  mergeTransfer,
  openFile,
  replaceWithTransfer,
} from './import-actions';
import { commitTable, historyOf } from './table-actions';

const table = aTable([{ drum: ['Aoi'] }, { drum: ['Ben'] }]);
const other = aTable([{ drum: ['Aoi'] }], { title: 'Other' });
const settings = defaultSettings('en');

/** The table has one edit to undo, and Now and next follows Ben at its second turn. */
async function appInUse() {
  const bookmarks = new Map([[table.id, { turn: 1, memberId: 'Ben' }]]);
  const app = await startOn(await storageWith({ tables: [table], bookmarks }));
  commitTable(app, { ...table, title: 'Edited' });
  return app;
}

test('an import is in storage by the time that it reports success', async () => {
  const app = await startOn(await storageWith({}));
  expect(await importTable(app, table)).toBe(true);
  expect((await storedData(app.phone.storage)).tables).toEqual([{ ...table, source: 'imported' }]);
});

test('a replaced table loses its undo history', async () => {
  const app = await appInUse();
  await importTable(app, table);
  expect(historyOf(app.store, table.id).past).toEqual([]);
});

test('a table that a Merge leaves alone keeps its undo history', async () => {
  const app = await appInUse();
  await mergeTransfer(app, { members: [], tables: [table, other] });
  expect(historyOf(app.store, table.id).past).toEqual([table]);
});

test('a parent keeps their place and their child when a mended table arrives', async () => {
  const app = await appInUse();
  await importTable(app, aTable([{ drum: ['Ben'] }, { drum: ['Aoi'] }]));
  expect(app.store.bookmarks.get(table.id)).toEqual({ turn: 1, memberId: 'Ben' });
});

test('a bookmark lets go of a turn and a member that the new copy lacks', async () => {
  const app = await appInUse();
  await importTable(app, aTable([{ drum: ['Aoi'] }]));
  expect(app.store.bookmarks.get(table.id)).toEqual({ turn: 0 });
});

test.each(['histories', 'bookmarks'])('Replace clears the %s', async (field) => {
  const app = await appInUse();
  await replaceWithTransfer(app, { members: [], tables: [table], settings });
  expect(app.store[field].size).toBe(0);
});

test('Replace leaves no trace of the old data in storage', async () => {
  const app = await appInUse();
  await replaceWithTransfer(app, { members: [], tables: [other], settings });
  expect([...app.phone.storage.values].join()).not.toMatch(/Ben|discard/);
});

test('Replace tells apart two members of the file who have the same name', async () => {
  const app = await appInUse();
  const members = [aMember('山田 花'), aMember('山田花')];
  const imported = await replaceWithTransfer(app, { members, tables: [], settings });
  expect(imported.markedNames).toEqual(['山田花 (2)']);
});

test('merging the same file again writes nothing', async () => {
  const app = await appInUse();
  const transfer = { members: [aMember('Aoi')], tables: [other] };
  await mergeTransfer(app, transfer);
  app.phone.storage.forgetCalls();
  await mergeTransfer(app, transfer);
  expect(app.phone.storage.calls).toEqual([]);
});

test('a file known to be too large is refused without being read', async () => {
  const app = await appInUse();
  const read = jest.fn();
  await openFile(app, { size: 65 * 1024 * 1024, read });
  expect(app.store.openedFile.result.refusal.cause).toBe('tooLarge');
  expect(read).not.toHaveBeenCalled();
});

test('a slow file does not take the place of one opened after it', async () => {
  const app = await appInUse();
  let arrive;
  const slow = openFile(app, { size: null, read: () => new Promise((done) => (arrive = done)) });
  await openFile(app, { size: null, read: async () => bytesOf(aTableFile(other)) });
  arrive(bytesOf(aTableFile(table)));
  await slow;
  expect(app.store.openedFile.result.file.table).toEqual(other);
});

test('a file that is closed while it is being read is not kept', async () => {
  const app = await appInUse();
  const opening = openFile(app, { size: null, read: async () => bytesOf(aTableFile(table)) });
  closeFile(app);
  await opening;
  expect(app.store.openedFile).toBeNull();
});
