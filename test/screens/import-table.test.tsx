import { screen } from '@testing-library/react-native';
import { aTable } from '../support/builders';
import { aTableFile, LATER } from '../support/files';
import { launchApp, savedData } from '../support/launch-app';
import { doublePress, goBack, press } from '../support/person';
import { createTestPhone } from '../support/test-phone';

const LINE_UPS = [{ drum: ['Aoi'] }, { drum: ['Ben'] }];
const table = aTable(LINE_UPS);
const mended = { ...table, title: 'Mended', updatedAt: LATER };

async function tapFileOf(shared: object, launch = {}) {
  const { phone } = await launchApp(launch);
  await phone.tapFile(aTableFile(shared));
  return phone;
}

test('the sheet says what the file holds', async () => {
  await tapFileOf({ ...table, eventDate: '2026-07-18' });
  for (const text of [
    'Rotation table',
    'Summer festival',
    'Sat 18 Jul 2026',
    '2 turns, 2 members',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test.each(['table', 'index', '宵宮 1'])(
  'Import leads to the table with the id "%s"',
  async (id) => {
    await tapFileOf({ ...table, id });
    await press('Import');
    expect(await screen.findByLabelText('Turn 1 of 2, drum, Aoi')).toBeOnTheScreen();
  },
);

test('Import leads to the new table while another one is open', async () => {
  const shared = aTable([{ drum: ['Cho'] }], { title: 'Shared' });
  await tapFileOf(shared, { tables: [table], at: '/tables/table' });
  await press('Import');
  expect(await screen.findByLabelText('Turn 1 of 1, drum, Cho')).toBeOnTheScreen();
});

test('a file that starts the app waits for the stored tables', async () => {
  const phone = createTestPhone();
  await phone.tapFile(aTableFile(mended));
  await launchApp({ phone, tables: [table] });
  expect(await screen.findByText('This table is already on this phone')).toBeOnTheScreen();
});

test('after a cold start, Cancel leads to the table list', async () => {
  const phone = createTestPhone();
  await phone.tapFile(aTableFile(table));
  await launchApp({ phone });
  await press('Cancel');
  expect(screen.getByText('No tables yet')).toBeOnTheScreen();
});

test('a double tap on Cancel closes only the sheet', async () => {
  await tapFileOf(mended, { tables: [table], at: '/tables/table/statistics' });
  await doublePress('Cancel');
  expect(screen).toHavePathname('/tables/table/statistics');
});

test('a second file takes over the open sheet', async () => {
  const phone = await tapFileOf(table);
  await phone.tapFile(aTableFile(mended));
  expect(await screen.findByText('Mended')).toBeOnTheScreen();
  await press('Cancel');
  expect(screen).toHavePathname('/');
});

test('a double tap on Import writes the table once', async () => {
  const phone = await tapFileOf(table);
  await doublePress('Import');
  expect((await savedData(phone)).tables).toHaveLength(1);
  expect(phone.storage.writtenKeys()).toHaveLength(1);
});

test('an import that could not be saved shows the banner instead of reporting success', async () => {
  const phone = await tapFileOf(table);
  phone.storage.failWhen(() => true);
  await press('Import');
  expect(await screen.findByText("Your latest changes aren't saved")).toBeOnTheScreen();
  expect(phone.announcements).not.toContain('File imported');
});

test('a phone with 300 tables takes no more, and names the limit', async () => {
  const tables = Array.from({ length: 300 }, (_, i) => ({ ...table, id: `t${i}` }));
  await tapFileOf(table, { tables, at: '/settings' });
  expect(await screen.findByText(/up to 300 tables/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

describe('for a table that is already on the phone', () => {
  test('the sheet shows when each copy was last changed', async () => {
    await tapFileOf(mended, { tables: [table] });
    expect(await screen.findByText('Last changed 1 Apr 2026, 09:00')).toBeOnTheScreen();
    expect(screen.getByText('Last changed 1 May 2026, 09:00')).toBeOnTheScreen();
  });

  test("Replace with a family copy keeps the organiser's table local, with its pairs", async () => {
    const own = aTable(LINE_UPS, { rules: { forbiddenPairs: [['Aoi', 'Ben']] } });
    const phone = await tapFileOf(mended, { tables: [own] });
    await press('Replace');
    expect((await savedData(phone)).tables).toEqual([{ ...mended, rules: own.rules }]);
  });

  test('Keep both adds one copy under a new id, even on a double tap', async () => {
    const phone = await tapFileOf(mended, { tables: [table] });
    await doublePress('Keep both');
    const copy = { ...mended, id: expect.not.stringMatching(table.id), source: 'imported' };
    expect((await savedData(phone)).tables).toEqual([table, copy]);
  });

  test('a shorter copy can replace a table that is open at its last turn', async () => {
    await tapFileOf(aTable([{ drum: ['Cho'] }]), { tables: [table], at: '/tables/table?turn=1' });
    await press('Replace');
    expect(await screen.findByLabelText(/^Turn 1 of 1, drum, .*Cho/)).toBeOnTheScreen();
  });

  test("replacing the table that is open doesn't open it a second time", async () => {
    await tapFileOf(mended, { tables: [table], at: '/tables/table?turn=1' });
    await press('Replace');
    await goBack();
    expect(screen).toHavePathname('/');
  });
});
