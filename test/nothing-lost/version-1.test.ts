import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { finish } from '../../src/domain/long-work';
import { writeTableFile, writeTransferFile } from '../../src/formats/files/write-file';
import { readText, version1 } from '../support/files';
import { storedData } from '../support/stored-data';

// These files stand for what is on people's phones. Never change them to make a test pass.

test('a table file of version 1 opens with every field', () => {
  const original = JSON.parse(version1('table.hayashi'));
  const { table } = readText(version1('table.hayashi')).file;
  const { text } = writeTableFile(table, 'organiser', new Date(original.exportedAt));
  expect(JSON.parse(text)).toEqual(original);
});

test('a transfer file of version 1 opens with every field', () => {
  const original = JSON.parse(version1('all.hayashidata'));
  const { file } = readText(version1('all.hayashidata'));
  const { text } = finish(writeTransferFile(file, new Date(original.exportedAt)));
  expect(JSON.parse(text)).toEqual(original);
});

test('storage of version 1 loads with every field', async () => {
  const values = Object.entries<string>(JSON.parse(version1('storage.json')));
  const { members, tables, settings } = readText(version1('all.hayashidata')).file;
  const bookmarks = new Map([[tables[1].id, { turn: 1, memberId: members[0].id }]]);
  expect(await storedData(createMemoryStorage({ values }))).toEqual({
    members,
    tables,
    settings,
    bookmarks,
  });
});
