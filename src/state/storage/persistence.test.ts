import { ref } from 'valtio';
import { aMember, aTable } from '../../../test/support/builders';
import { appOn, keyHolding, startOn, storageWith } from '../../../test/support/headless-app';
import { storedData } from '../../../test/support/stored-data';
import { changeSettings } from '../settings-actions';
import { retryStorage } from '../storage-actions';
import { addTable, commitTable, deleteTable } from '../table-actions';
import { SAVE_DELAY_MS, startSaving } from './persistence';

const saturday = aTable([{ drum: ['Aoi'] }], { title: 'Saturday' });
const sunday = aTable([{ drum: ['Aoi'] }], { title: 'Sunday' });

const wait = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);

async function runningApp(capacityBytes?: number, tables = [saturday, sunday]) {
  const storage = await storageWith({ members: [aMember('Aoi')], tables }, capacityBytes);
  const app = appOn(storage);
  startSaving(app);
  await wait(SAVE_DELAY_MS);
  return { app, storage };
}

beforeEach(() => jest.useFakeTimers());

test('starting writes nothing', async () => {
  const { storage } = await runningApp();
  expect(storage.writtenKeys()).toEqual([]);
});

test('an edit writes only its own table', async () => {
  const { app, storage } = await runningApp();
  commitTable(app, { ...sunday, eventDate: '2026-07-19' });
  await wait(SAVE_DELAY_MS);
  expect(storage.writtenKeys()).toEqual([keyHolding(storage, '2026-07-19')]);
});

test('quick edits are written once, 300 ms after the last', async () => {
  const { app, storage } = await runningApp();
  commitTable(app, { ...sunday, title: 'Sun' });
  await wait(200);
  commitTable(app, { ...sunday, title: 'Sunday night' });
  await wait(299);
  expect(storage.writtenKeys()).toHaveLength(0);
  await wait(1);
  expect(storage.writtenKeys()).toHaveLength(1);
});

test('leaving the foreground saves at once', async () => {
  const { app, storage } = await runningApp();
  changeSettings(app, { theme: 'dark' });
  await app.phone.leaveForeground();
  await wait(0);
  expect((await storedData(storage)).settings.theme).toBe('dark');
});

test('bookmarks are saved', async () => {
  const { app, storage } = await runningApp();
  const bookmarks = new Map([['Sunday', { turn: 0, memberId: 'Aoi' }]]);
  app.store.bookmarks = ref(bookmarks);
  await wait(SAVE_DELAY_MS);
  expect((await storedData(storage)).bookmarks).toEqual(bookmarks);
});

test('a deleted table leaves nothing behind', async () => {
  const { app, storage } = await runningApp();
  deleteTable(app, 'Sunday');
  await wait(SAVE_DELAY_MS);
  expect([...storage.values].join()).not.toContain('Sunday');
});

test('a save asked for during loading waits until every value is read', async () => {
  const storage = await storageWith({ tables: [saturday, sunday] });
  const app = appOn(storage);
  void app.persistence.load();
  changeSettings(app, { theme: 'dark' });
  await app.persistence.save();
  const methods = storage.calls.map((call) => call.method);
  expect(methods).toEqual(['getAllKeys', 'getItem', 'getItem', 'setItem']);
});

test('tables that together pass the read limit all come back', async () => {
  const tables = ['a', 'b', 'c'].map((id) => ({ ...sunday, id, title: id.repeat(1e6) }));
  const app = await startOn(await storageWith({ tables }));
  expect(app.store.tables.map((table) => table.id)).toEqual(['a', 'b', 'c']);
});

test('a value too large to read back is reported, not written over the readable one', async () => {
  const { app, storage } = await runningApp();
  commitTable(app, { ...sunday, title: '祭'.repeat(1e6) });
  await wait(SAVE_DELAY_MS);
  expect(app.store.saveFailed).toBe(true);
  expect((await storedData(storage)).tables).toEqual([saturday, sunday]);
});

describe('when a write fails', () => {
  async function afterFailedEdit() {
    const { app, storage } = await runningApp();
    const failing = keyHolding(storage, 'Saturday');
    storage.failWhen(({ key }) => key === failing);
    commitTable(app, { ...saturday, title: 'Eve' });
    await wait(SAVE_DELAY_MS);
    return { app, storage };
  }

  test('the change stays in memory, flagged as unsaved', async () => {
    const { app } = await afterFailedEdit();
    expect(app.store).toMatchObject({ saveFailed: true, tables: [{ title: 'Eve' }, sunday] });
  });

  test('other changes are still saved', async () => {
    const { app, storage } = await afterFailedEdit();
    commitTable(app, { ...sunday, title: 'Finale' });
    await wait(SAVE_DELAY_MS);
    expect((await storedData(storage)).tables[1].title).toBe('Finale');
  });

  test('Retry saves it', async () => {
    const { app, storage } = await afterFailedEdit();
    storage.recover();
    await retryStorage(app);
    expect(app.store.saveFailed).toBe(false);
    expect((await storedData(storage)).tables[0].title).toBe('Eve');
  });
});

test('on a full phone, deleting a table makes room for the unsaved one', async () => {
  const large = { ...saturday, title: 'a'.repeat(6000) };
  const { app, storage } = await runningApp(10_000, [large]);
  const added = addTable(app, large);
  await wait(SAVE_DELAY_MS);
  expect(app.store.saveFailed).toBe(true);

  deleteTable(app, large.id);
  await wait(SAVE_DELAY_MS);
  expect((await storedData(storage)).tables).toEqual([added]);
});
