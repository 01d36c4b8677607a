import { screen } from '@testing-library/react-native';
import { aMember, aTable } from '../support/builders';
import { aTableFile, aTransferFile, LATER } from '../support/files';
import { launchApp, savedData } from '../support/launch-app';
import { openTable } from '../support/one-table';
import { press, type, wait } from '../support/person';

const table = aTable([{ drum: ['Aoi'] }, { drum: ['Ben'] }]);
const mended = { ...table, eventDate: '2026-08-01', updatedAt: LATER };

test('replacing a table ends a re-plan of it that waits for approval', async () => {
  const { phone } = await openTable(table);
  await press('More');
  await press('Someone left');
  await press(/^Aoi/);
  await phone.tapFile(aTableFile(mended));
  await press('Replace');
  expect(screen.queryByText('Approve', { includeHiddenElements: true })).toBeNull();
});

describe('when a table is replaced under its changed rule form', () => {
  async function replaceUnderForm() {
    const { phone } = await openTable(table);
    await press('More');
    await press('Title and rules');
    await type('Title', 'Renamed');
    await phone.tapFile(aTableFile(mended));
    await press('Replace');
    return phone;
  }

  test('Discard leads on to the table', async () => {
    const phone = await replaceUnderForm();
    await phone.answer('Discard');
    expect(screen).toHavePathname('/tables/table');
  });

  test('Keep editing leads back to the form', async () => {
    const phone = await replaceUnderForm();
    await phone.answer('Keep editing');
    expect(screen).toHavePathname('/tables/table/rules');
  });

  test('Save can be called off before it overwrites what was imported', async () => {
    const phone = await replaceUnderForm();
    await phone.answer('Keep editing');
    await press('Save');
    await phone.answer('Cancel');
    expect((await savedData(phone)).tables).toEqual([mended]);
  });

  test('Save goes through once overwriting is agreed', async () => {
    const phone = await replaceUnderForm();
    await phone.answer('Keep editing');
    await press('Save');
    await phone.answer('Overwrite');
    expect((await savedData(phone)).tables).toMatchObject([{ title: 'Renamed' }]);
  });
});

describe('Save on a member form that was open during an import', () => {
  async function saveAfter(method: 'Merge' | 'Replace', members: object[]) {
    const { phone } = await launchApp({ members: [aMember('Aoi')], at: '/members' });
    await press(/^Aoi,/);
    await type('Name', 'Aoi S');
    await phone.tapFile(aTransferFile({ members }));
    await press(method);
    await press('Import');
    await phone.answer(method);
    await wait();
    await phone.answer('Keep editing');
    await press('Save');
    return phone;
  }

  test('asks first if the import changed the member', async () => {
    const phone = await saveAfter('Merge', [aMember('Aoi', { note: 'Asthma', updatedAt: LATER })]);
    expect(phone.alert.title).toBe('Overwrite what was imported?');
  });

  test('says so if the import took the member away', async () => {
    const phone = await saveAfter('Replace', [aMember('Ben')]);
    expect(phone.alert.title).toBe('This member is no longer in the list');
  });
});
