import { fireEvent, screen } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import {
  asChatMessage,
  copiesOf,
  makeMembers,
  makeTable,
  TENFOLD,
  USUAL,
} from '../../bench/app/group';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { storageWith } from '../support/headless-app';
import { launchApp } from '../support/launch-app';
import { type, wait } from '../support/person';
import { countRows, rowsDrawnBy } from '../support/rows';
import { createTestPhone } from '../support/test-phone';

// `npm run bench -- app` runs this under Jest, where the real screens run, and prints the counts.

const CARD = /^夏祭り \d+, /;
const MEMBER = /^.. .., /;
const SLOT = /^Turn \d+ of \d+, .+, /;

async function pressFirst(label: string | RegExp) {
  fireEvent.press(screen.getAllByLabelText(label)[0]);
  await wait(1000);
}

const counts = { usual: [], tenfold: [] };

afterAll(() => writeFileSync(process.env.ROW_COUNTS_FILE, JSON.stringify(counts)));

describe.each([
  ['usual', USUAL],
  ['tenfold', TENFOLD],
])('at the %s size', (sizeName, size) => {
  const members = makeMembers(size);
  const tables = copiesOf(makeTable(members, size), size.tableCount);
  const seeded = storageWith({ members, tables });
  const tablePath = `/tables/${tables[0].id}`;

  async function launchAt(at: string) {
    const storage = createMemoryStorage(await seeded);
    await launchApp({ at, phone: createTestPhone({ storage }) });
  }

  async function countOpened(name: string, label: RegExp) {
    const drawn = await countRows(label);
    expect(drawn).toBeGreaterThan(0);
    counts[sizeName].push({ name: `${name}: opening`, drawn, redrawn: 0 });
  }

  async function count(name: string, label: RegExp, action: () => Promise<void>) {
    counts[sizeName].push({ name, ...(await rowsDrawnBy(action, label)) });
  }

  test('Table list', async () => {
    await launchAt('/');
    await countOpened('Table list', CARD);
    await count('Table list: a keystroke', CARD, () => type('Search by title', '1'));
    for (const label of [CARD, 'Edit', SLOT]) await pressFirst(label);
    await count('Table list: beneath an edit', CARD, () => pressFirst(MEMBER));
  });

  test('Members', async () => {
    await launchAt('/members');
    await countOpened('Members', MEMBER);
    await count('Members: a keystroke', MEMBER, () => type('Search by name', '山'));
    await pressFirst(MEMBER);
    await type('Name', '山口 太郎');
    await count('Members: beneath an edit', MEMBER, () => pressFirst('Save'));
  });

  test("a table's pages", async () => {
    await launchAt(tablePath);
    await countOpened('Slots', SLOT);
    await count('Slots: the next turn', SLOT, () => pressFirst('Next turn'));
    await pressFirst('Edit');
    await count('Slots: beneath the picker', SLOT, () => pressFirst(SLOT));
    await count('Slots: an edit', SLOT, () => pressFirst(MEMBER));
  });

  test('the picker', async () => {
    await launchAt(`${tablePath}/edit`);
    await pressFirst(SLOT);
    await countOpened('Picker', MEMBER);
    await count('Picker: a keystroke', MEMBER, () => type('Search by name', '山'));
  });

  test('Statistics', async () => {
    await launchAt(`${tablePath}/statistics`);
    await countOpened('Statistics', MEMBER);
  });

  test('the whole table', async () => {
    await launchAt(`${tablePath}/overview`);
    await countOpened('Whole table', MEMBER);
  });

  test('Add many', async () => {
    await launchAt('/members/add-many');
    await type('Or paste a list', `${asChatMessage(members)}\n山口 太郎（2年）鉦`);
    await pressFirst('Check the list');
    await countOpened('Add many', MEMBER);
    await count('Add many: an answer', MEMBER, () => pressFirst(/^E2: /));
  });
});
