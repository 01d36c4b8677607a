import fc from 'fast-check';
import { finish } from '../../src/domain/long-work';
import { defaultSettings, THEMES } from '../../src/domain/settings';
import { writeTableFile, writeTransferFile } from '../../src/formats/files/write-file';
import { importTable, mergeTransfer, replaceWithTransfer } from '../../src/state/import-actions';
import { addMember, deleteMember, updateMember } from '../../src/state/member-actions';
import { changeSettings } from '../../src/state/settings-actions';
import { retryStorage } from '../../src/state/storage-actions';
import { startSaving } from '../../src/state/storage/persistence';
import { addTable, commitTable, deleteTable } from '../../src/state/table-actions';
import { aTable } from '../support/builders';
import { readText } from '../support/files';
import { appOn, storageWith } from '../support/headless-app';
import { storedData } from '../support/stored-data';

// The model knows of each member and table only the step at which it was last changed. The app
// gets that number as the member's note or the table's title.

const asModel = ({ members, tables, settings }) => ({
  members: Object.fromEntries(members.map(({ id, note }) => [id, Number(note)])),
  tables: Object.fromEntries(tables.map(({ id, title }) => [id, Number(title)])),
  theme: settings.theme,
});

const details = (step: number) =>
  ({ name: `Child ${step}`, reading: '', grade: 'E1', roles: ['bell'], note: `${step}` }) as const;

/** One of `items`, or none if there are none. */
const oneOf = (items, choice: number) => items.filter((_, i) => i === choice % items.length);

function keepNewer(own, incoming) {
  for (const id in incoming) own[id] = Math.max(own[id] ?? 0, incoming[id]);
}

async function start(world, storage) {
  world.app = appOn(storage);
  world.stop = startSaving(world.app);
  await jest.advanceTimersByTimeAsync(0);
}

async function close({ app, stop }) {
  await app.phone.leaveForeground();
  await jest.advanceTimersByTimeAsync(0);
  stop();
}

const ACTIONS = {
  addMember({ app, model, step }) {
    model.members[addMember(app, details(step)).id] = step;
  },
  editMember({ app, model, step }, choice) {
    for (const { id } of oneOf(app.store.members, choice)) {
      updateMember(app, id, details(step));
      model.members[id] = step;
    }
  },
  deleteMember({ app, model }, choice) {
    for (const { id } of oneOf(app.store.members, choice)) {
      deleteMember(app, id);
      delete model.members[id];
    }
  },
  addTable({ app, model, step }) {
    model.tables[addTable(app, aTable([{ drum: ['Aoi'] }], { title: `${step}` })).id] = step;
  },
  editTable({ app, model, step }, choice) {
    for (const table of oneOf(app.store.tables, choice)) {
      commitTable(app, { ...table, title: `${step}` });
      model.tables[table.id] = step;
    }
  },
  deleteTable({ app, model }, choice) {
    for (const { id } of oneOf(app.store.tables, choice)) {
      deleteTable(app, id);
      delete model.tables[id];
    }
  },
  changeTheme({ app, model }, choice) {
    [model.theme] = oneOf(THEMES, choice);
    changeSettings(app, { theme: model.theme });
  },
  shareTable({ app, model, tableFiles }, choice) {
    for (const table of oneOf(app.store.tables, choice)) {
      const { text } = writeTableFile(table, 'families', app.device.now());
      tableFiles.push({ text, holds: { [table.id]: model.tables[table.id] } });
    }
  },
  async importTable({ app, model, tableFiles }, choice) {
    for (const { text, holds } of oneOf(tableFiles, choice)) {
      await importTable(app, readText(text).file.table);
      Object.assign(model.tables, holds);
    }
  },
  exportAll({ app, model, backups }) {
    const { text } = finish(writeTransferFile(app.store, app.device.now()));
    backups.push({ text, holds: structuredClone(model) });
  },
  async merge({ app, model, backups }, choice) {
    for (const { text, holds } of oneOf(backups, choice)) {
      await mergeTransfer(app, readText(text).file);
      keepNewer(model.members, holds.members);
      keepNewer(model.tables, holds.tables);
    }
  },
  async replace({ app, model, backups }, choice) {
    for (const { text, holds } of oneOf(backups, choice)) {
      await replaceWithTransfer(app, readText(text).file);
      Object.assign(model, structuredClone(holds));
    }
  },
  pause: (_world, choice) => jest.advanceTimersByTimeAsync(choice * 50),
  async restart(world) {
    await close(world);
    await start(world, world.app.phone.storage);
  },
  async restartWithFaultThenWorkAndRetry(world, choice) {
    const { storage } = world.app.phone;
    await close(world);
    storage.failAt(storage.calls.length + (choice % 4));
    await start(world, storage);
    storage.recover();
    setClock(world);
    ACTIONS.addMember(world);
    await retryStorage(world.app);
  },
};

function setClock({ app, step }) {
  app.phone.clock = new Date(Date.UTC(2026, 6, 1, 0, step));
}

const someSteps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(11)), {
  maxLength: 60,
  size: 'max',
});

test('through any actions, restarts and imports, the data equals a simple model', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(someSteps, async (steps) => {
    const model = asModel({ members: [], tables: [], settings: defaultSettings('en') });
    const world = { model, step: 0, tableFiles: [], backups: [] };
    await start(world, await storageWith({}));

    for (const [name, choice] of steps) {
      world.step++;
      setClock(world);
      await ACTIONS[name](world, choice);
      expect(asModel(world.app.store)).toEqual(model);
    }
    await close(world);
    expect(asModel(await storedData(world.app.phone.storage))).toEqual(model);
  });
  await fc.assert(property, { seed: 6, numRuns: 100 });
});
