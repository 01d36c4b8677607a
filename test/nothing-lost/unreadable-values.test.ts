import { defaultSettings } from '../../src/domain/settings';
import { importTable, mergeTransfer, replaceWithTransfer } from '../../src/state/import-actions';
import { changeSettings } from '../../src/state/settings-actions';
import { retryStorage } from '../../src/state/storage-actions';
import { aMember, aTable } from '../support/builders';
import { keyHolding, startOn, storageWith } from '../support/headless-app';
import { storedData } from '../support/stored-data';

const LINE_UPS = [{ drum: ['Aoi'] }, { drum: ['Ben'] }];
const saturday = aTable(LINE_UPS, {
  title: 'Saturday',
  rules: { forbiddenPairs: [['Aoi', 'Ben']] },
});
const sunday = aTable(LINE_UPS, { title: 'Sunday' });
const aoi = aMember('Aoi', { note: 'Asthma' });
const cho = aMember('Cho');
const SEED = { members: [aoi], tables: [saturday, sunday], settings: { theme: 'dark' } } as const;

/** Starts the app while the value that mentions `text` can't be read. Storage then recovers. */
async function startWithout(text: string) {
  const storage = await storageWith(SEED);
  const key = keyHolding(storage, text);
  storage.failWhen((call) => call.key === key);
  const app = await startOn(storage);
  storage.recover();
  return { app, storage, key, value: storage.values.get(key) };
}

test('one unreadable table does not hide the others', async () => {
  const { app } = await startWithout('Saturday');
  expect(app.store).toMatchObject({ members: [aoi], tables: [sunday], unreadable: ['table'] });
});

describe.each([
  ['is cut short', (value: string) => value.slice(0, 50)],
  ['has the wrong shape', (value: string) => value.replace('"turns"', '"terns"')],
  ['is from a newer version', (value: string) => value.replace('"version":1', '"version":2')],
])('a value that %s', (_what, spoil) => {
  async function startWithItAndSave() {
    const storage = await storageWith(SEED);
    const key = keyHolding(storage, 'Saturday');
    const spoilt = spoil(storage.values.get(key));
    storage.values.set(key, spoilt);
    const app = await startOn(storage);
    await importTable(app, saturday);
    return { app, storage, key, spoilt };
  }

  test('is reported', async () => {
    const { app } = await startWithItAndSave();
    expect(app.store.unreadable).toEqual(['table']);
  });

  test('outlives a save', async () => {
    const { storage, key, spoilt } = await startWithItAndSave();
    expect(storage.values.get(key)).toBe(spoilt);
  });
});

test('members added meanwhile are saved beside the unreadable list', async () => {
  const { app, storage, key, value } = await startWithout('Asthma');
  await mergeTransfer(app, { members: [cho], tables: [] });
  expect(storage.values.get(key)).toBe(value);
  expect((await storedData(storage)).members).toEqual([aoi, cho]);
});

test('work is saved beside the old data even when storage could not list its keys', async () => {
  const storage = await storageWith(SEED);
  storage.failAt(0);
  const app = await startOn(storage);
  await mergeTransfer(app, { members: [cho], tables: [] });
  expect(await storedData(storage)).toMatchObject({ ...SEED, members: [aoi, cho] });
});

test('Retry joins the two lists into one stored value', async () => {
  const { app, storage } = await startWithout('Asthma');
  await mergeTransfer(app, { members: [cho], tables: [] });
  await retryStorage(app);
  expect(app.store).toMatchObject({ members: [aoi, cho], unreadable: [] });
  expect([...storage.values.keys()].filter((key) => key.startsWith('members'))).toHaveLength(1);
});

test('Retry marks a member who was typed in again meanwhile', async () => {
  const { app } = await startWithout('Asthma');
  await mergeTransfer(app, { members: [aMember('Aoi', { id: 'again' })], tables: [] });
  await retryStorage(app);
  expect(app.store.members).toMatchObject([aoi, { id: 'again', name: 'Aoi (2)' }]);
});

test('Retry prefers the original to a family copy that was imported meanwhile', async () => {
  const { app, storage } = await startWithout('Saturday');
  await importTable(app, aTable(LINE_UPS, { title: 'Saturday' }));
  await retryStorage(app);
  expect((await storedData(storage)).tables).toEqual([saturday, sunday]);
});

test('Retry brings back the settings', async () => {
  const { app } = await startWithout('dark');
  await retryStorage(app);
  expect(app.store.settings.theme).toBe('dark');
});

test('Retry keeps settings that were chosen meanwhile', async () => {
  const { app } = await startWithout('dark');
  changeSettings(app, { theme: 'light' });
  await retryStorage(app);
  expect(app.store.settings.theme).toBe('light');
});

test('Replace leaves an unreadable table alone, for Retry to bring back', async () => {
  const { app } = await startWithout('Saturday');
  await replaceWithTransfer(app, { members: [cho], tables: [], settings: defaultSettings('en') });
  await retryStorage(app);
  expect(app.store).toMatchObject({ members: [cho], tables: [saturday] });
});
