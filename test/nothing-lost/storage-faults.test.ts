import { createMemoryStorage, type MemoryStorage } from '../../dev/stand-ins/memory-storage';
import { defaultSettings } from '../../src/domain/settings';
import { readRosterText } from '../../src/formats/roster/read-roster';
import { importTable, mergeTransfer, replaceWithTransfer } from '../../src/state/import-actions';
import { importRoster } from '../../src/state/roster-actions';
import { retryStorage } from '../../src/state/storage-actions';
import { commitTable, deleteTable, findTable } from '../../src/state/table-actions';
import { aMember, aTable } from '../support/builders';
import { LATER } from '../support/files';
import {
  dataOf,
  keyHolding,
  startOn,
  storageWith,
  type HeadlessApp,
} from '../support/headless-app';
import { storedData, type StoredData } from '../support/stored-data';

const TITLES = ['Friday', 'Saturday', 'Sunday'];
const [friday, saturday, sunday] = TITLES.map((title) => aTable([{ drum: ['Aoi'] }], { title }));
const changedSaturday = { ...saturday, eventDate: '2026-07-18', updatedAt: LATER };

const SEED = {
  members: [aMember('Aoi')],
  tables: [friday, saturday],
  settings: { ...defaultSettings('en'), theme: 'dark' },
  bookmarks: new Map([['Saturday', { turn: 0 }]]),
} as const;

const TRANSFER = {
  members: [aMember('Ben')],
  tables: [changedSaturday, sunday],
  settings: defaultSettings('ja'),
};
const REPLACED = { ...TRANSFER, bookmarks: new Map() };

const [ROSTER] = readRosterText('name,grade,roles\nAoi,E6,drum\nCho,E1,bell').roster;

type Action = (app: HeadlessApp) => Promise<unknown>;

const replace: Action = (app) => replaceWithTransfer(app, TRANSFER);

const thenSave =
  (change: (app: HeadlessApp) => void): Action =>
  (app) => {
    change(app);
    return app.persistence.save();
  };

const ACTIONS: [string, Action][] = [
  ['an edit', thenSave((app) => commitTable(app, changedSaturday))],
  ['a delete', thenSave((app) => deleteTable(app, 'Saturday'))],
  ['importing a new table', (app) => importTable(app, sunday)],
  ['importing over a table', (app) => importTable(app, changedSaturday)],
  ['a roster import', (app) => importRoster(app, ROSTER.entries)],
  ['Merge', (app) => mergeTransfer(app, TRANSFER)],
];

type Fault = 'failAt' | 'stopAt';

/** Runs `action` once for each storage call that it makes, with the fault at that call. */
async function withFaultAtEachCall(fault: Fault, action: Action) {
  const runs = [];
  for (let call = 0; ; call++) {
    const storage = await storageWith(SEED);
    const app = await startOn(storage);
    storage.forgetCalls();
    storage[fault](call);
    const result = await action(app);
    storage.recover();
    if (storage.calls.length <= call) return runs;
    runs.push({ app, storage, result });
  }
}

/** Starts once for each storage call that starting makes, with the fault at that call. */
async function startsWithFault(fault: Fault, { values }: MemoryStorage) {
  const runs = [];
  for (let call = 0; ; call++) {
    const storage = createMemoryStorage({ values });
    storage[fault](call);
    const app = await startOn(storage);
    await app.persistence.save();
    storage.recover();
    if (storage.calls.length <= call) return runs;
    runs.push({ app, storage });
  }
}

function partsOf(data: StoredData) {
  const tables = TITLES.map((id) => findTable(data, id));
  return [data.members, data.settings, data.bookmarks, ...tables];
}

beforeEach(() => expect.hasAssertions());

describe.each([
  ['fails', 'failAt'],
  ['stops', 'stopAt'],
] as const)('when storage %s at any call', (_how, fault) => {
  test('of start-up, the next start finds everything', async () => {
    for (const { storage } of await startsWithFault(fault, await storageWith(SEED))) {
      expect(await storedData(storage)).toEqual(SEED);
    }
  });

  test('of start-up, the app knows that something is missing', async () => {
    for (const { app } of await startsWithFault(fault, await storageWith(SEED))) {
      expect(app.store.unreadable).not.toEqual([]);
    }
  });

  describe.each(ACTIONS)('of %s', (_name, action) => {
    test('the next start finds each value whole, old or new', async () => {
      for (const { app, storage } of await withFaultAtEachCall(fault, action)) {
        partsOf(await storedData(storage)).forEach((part, i) => {
          expect([partsOf(SEED)[i], partsOf(app.store)[i]]).toContainEqual(part);
        });
      }
    });

    test('the app says so', async () => {
      for (const { app } of await withFaultAtEachCall(fault, action)) {
        expect(app.store.saveFailed).toBe(true);
      }
    });

    test('Retry saves the rest', async () => {
      for (const { app, storage } of await withFaultAtEachCall(fault, action)) {
        await retryStorage(app);
        expect(await storedData(storage)).toEqual(dataOf(app.store));
      }
    });
  });

  describe('of Replace', () => {
    test('storage holds all the old data or all the new, as Replace reported', async () => {
      for (const { storage, result } of await withFaultAtEachCall(fault, replace)) {
        expect(await storedData(storage)).toEqual(result ? REPLACED : SEED);
      }
    });

    test('the app shows what storage holds', async () => {
      for (const { app, storage } of await withFaultAtEachCall(fault, replace)) {
        expect(dataOf(app.store)).toEqual(await storedData(storage));
      }
    });

    test('the next start clears away the other set', async () => {
      for (const { storage, result } of await withFaultAtEachCall(fault, replace)) {
        await (await startOn(storage)).persistence.save();
        expect([...storage.values].join()).not.toMatch(
          result ? /Friday|discard/ : /Sunday|discard/,
        );
      }
    });

    test('a second fault, in the next start, still mixes nothing', async () => {
      for (const first of await withFaultAtEachCall(fault, replace)) {
        for (const { storage } of await startsWithFault(fault, first.storage)) {
          expect(await storedData(storage)).toEqual(first.result ? REPLACED : SEED);
        }
      }
    });
  });
});

test('a change-over that reports failure, yet was written, never costs both sets', async () => {
  const replaceOnLyingStorage: Action = (app) => {
    const { storage } = app.phone;
    const { setItem } = storage;
    const oldKey = keyHolding(storage, 'Friday');
    storage.setItem = async (key, value) => {
      await setItem(key, value);
      if (value.includes(oldKey)) throw new Error('Written, but reported as failed');
    };
    return replace(app);
  };
  for (const { storage } of await withFaultAtEachCall('stopAt', replaceOnLyingStorage)) {
    expect([SEED, REPLACED]).toContainEqual(await storedData(storage));
  }
});

test('Replace on a phone too full for both sets leaves storage exactly as it was', async () => {
  const storage = await storageWith(SEED, 5000);
  const before = new Map(storage.values);
  const tables = [saturday, { ...sunday, title: 'a'.repeat(3000) }];
  expect(await replaceWithTransfer(await startOn(storage), { ...TRANSFER, tables })).toBeNull();
  expect(storage.values).toEqual(before);
});

test('a Replace that found no room at all does not hold up later saves', async () => {
  const storage = await storageWith(SEED, 0);
  const app = await startOn(storage);
  await replace(app);
  deleteTable(app, 'Friday');
  await app.persistence.save();
  expect((await storedData(storage)).tables).toEqual([saturday]);
});
