import { screen } from '@testing-library/react-native';
import { aMember, aTable } from '../support/builders';
import { launchApp, restartApp, savedData } from '../support/launch-app';
import { goBack, press, type } from '../support/person';

const aoi = aMember('Aoi', { reading: 'あおい', roles: ['drum'], note: 'Leaves at eight' });
const ben = aMember('Ben');
const table = aTable([{ drum: ['Aoi'] }], { members: [aoi] });

async function openAoi() {
  const { phone } = await launchApp({ members: [aoi, ben], tables: [table], at: '/members' });
  await press('Aoi, E5, Drum');
  return phone;
}

test('an edit changes only what was edited, and the date', async () => {
  const phone = await openAoi();

  await press('J1');
  await press('Save');

  const updatedAt = phone.clock.toISOString();
  expect((await savedData(phone)).members).toEqual([{ ...aoi, grade: 'J1', updatedAt }, ben]);
});

test('saving without a change keeps the date', async () => {
  const phone = await openAoi();

  await press('Save');

  expect((await savedData(phone)).members).toEqual([aoi, ben]);
});

test('a reading can be taken away', async () => {
  const phone = await openAoi();

  await type('Reading', '');
  await press('Save');

  expect((await savedData(phone)).members[0].reading).toBeUndefined();
});

test("a member can't take another's name", async () => {
  await openAoi();

  await type('Name', 'ben');
  await press('Save');

  expect(screen.getByText(/^Someone already has this name/)).toBeVisible();
});

test("an edit doesn't change past tables", async () => {
  const phone = await openAoi();

  await type('Name', 'Aoi Ito');
  await press('Save');

  expect((await savedData(phone)).tables).toEqual([table]);
});

test('an inactive member stays in the list, marked', async () => {
  await openAoi();

  await press('Inactive');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Aoi, E5, Drum, Inactive' })).toBeVisible();
});

test('leaving after a change asks first', async () => {
  const phone = await openAoi();
  await press('Bell');

  await goBack();

  expect(phone.alert.title).toBe('Discard your changes?');
});

test('leaving after a change was put back asks nothing', async () => {
  await openAoi();
  await press('Bell');
  await press('Bell');

  await goBack();

  expect(screen).toHavePathname('/members');
});

test('a member who is no longer there leads back to the list', async () => {
  await launchApp({ at: '/members/nobody' });

  await press('Back to members');

  expect(screen).toHavePathname('/members');
});

describe('Delete', () => {
  test('says what becomes of the tables that the member is in', async () => {
    const phone = await openAoi();

    await press('Delete this member');

    expect(phone.alert.message).toContain('They stay in 1 table as "(removed) Aoi".');
  });

  test('keeps the member when it is cancelled', async () => {
    const phone = await openAoi();

    await press('Delete this member');
    await phone.answer('Cancel');

    expect((await savedData(phone)).members).toEqual([aoi, ben]);
  });

  test('removes the member', async () => {
    const phone = await openAoi();

    await press('Delete this member');
    await phone.answer('Delete');

    expect((await savedData(phone)).members).toEqual([ben]);
  });

  test('closes the form, even with unsaved changes', async () => {
    const phone = await openAoi();
    await press('Bell');

    await press('Delete this member');
    await phone.answer('Delete');

    expect(screen).toHavePathname('/members');
  });

  test('leaves the member in their tables as "(removed)"', async () => {
    const phone = await openAoi();
    await press('Delete this member');
    await phone.answer('Delete');

    await restartApp(phone, '/tables/table');

    expect(screen.getByText('(removed) Aoi')).toBeVisible();
  });
});
