import { screen } from '@testing-library/react-native';
import { aMember, aTable } from '../support/builders';
import { launchApp, restartApp, savedData } from '../support/launch-app';
import { doublePress, press } from '../support/person';

const SCHOOL_YEAR = '/members/school-year';

const aoi = aMember('Aoi', { grade: 'E6' });
const ben = aMember('Ben', { grade: 'H3' });
const mei = aMember('Mei', { grade: 'Preschool' });

async function openPreview(members, tables = []) {
  const { phone } = await launchApp({ members, tables, at: '/members' });
  phone.clock = new Date(2027, 2, 25);
  await press('New school year');
  return phone;
}

const savedGrades = async (phone) => (await savedData(phone)).members.map(({ grade }) => grade);

test('the preview shows each change before any is made', async () => {
  const phone = await openPreview([aoi]);

  expect(screen.getByRole('checkbox', { name: 'Aoi, E6 to J1' })).toBeChecked();
  expect(await savedGrades(phone)).toEqual(['E6']);
});

test('everyone moves up one grade, even on a double tap', async () => {
  const phone = await openPreview([aoi, ben]);

  await doublePress('Move up 2 members');

  expect(await savedGrades(phone)).toEqual(['J1', 'Adult']);
});

test('someone who is unticked keeps their grade', async () => {
  const phone = await openPreview([aoi, ben]);

  await press('Aoi, E6 to J1');
  await press('Move up 1 member');

  expect(await savedGrades(phone)).toEqual(['E6', 'Adult']);
});

test('nobody can move up until each preschooler has an answer', async () => {
  await openPreview([aoi, mei]);

  expect(screen.getByRole('button', { name: 'Answer for 1 preschooler first' })).toBeDisabled();
});

test.each([
  ['Starts E1', 'E1'],
  ['Still preschool', 'Preschool'],
])('a preschooler with the answer "%s" is then in %s', async (answer, grade) => {
  const phone = await openPreview([aoi, mei]);

  await press(answer);
  await press(/^Move up/);

  expect(await savedGrades(phone)).toEqual(['J1', grade]);
});

test("past tables don't change", async () => {
  const table = aTable([{ drum: ['Aoi'] }], { members: [aoi] });
  const phone = await openPreview([aoi], [table]);

  await press('Move up 1 member');

  expect((await savedData(phone)).tables).toEqual([table]);
});

test('a group of adults has nobody to move up', async () => {
  await openPreview([aMember('Ken', { grade: 'Adult' })]);

  expect(screen.getByText('Nobody to move up')).toBeVisible();
});

describe('after moving up in March', () => {
  async function moveUp() {
    const phone = await openPreview([aoi, ben]);
    await press('Move up 2 members');
    return phone;
  }

  test('it is not offered again in April, after a restart', async () => {
    const phone = await moveUp();

    phone.clock = new Date(2027, 3, 8);
    await restartApp(phone, SCHOOL_YEAR);

    expect(screen.getByText('2 members moved up for April 2027')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Move up \d/ })).toBeNull();
  });

  test('it is not offered on a new phone that took over the data', async () => {
    const oldPhone = await moveUp();
    await restartApp(oldPhone, '/settings');
    await press('Export all data');
    const { phone } = await launchApp();
    phone.clock = new Date(2027, 3, 8);
    await phone.tapFile(oldPhone.sharedFiles[0].text);
    await press('Replace');
    await press('Import');
    await phone.answer('Replace');

    await restartApp(phone, SCHOOL_YEAR);

    expect(screen.getByText('2 members moved up for April 2027')).toBeVisible();
  });

  test('it is offered again the next March', async () => {
    const phone = await moveUp();

    phone.clock = new Date(2028, 2, 25);
    await restartApp(phone, SCHOOL_YEAR);

    expect(screen.getByRole('checkbox', { name: 'Aoi, J1 to J2' })).toBeChecked();
  });

  test('Undo brings the old grades back, after a restart too', async () => {
    const phone = await moveUp();
    await restartApp(phone, SCHOOL_YEAR);

    await press('Undo');
    await phone.answer('Undo');

    expect(await savedGrades(phone)).toEqual(['E6', 'H3']);
  });
});

describe('after catching up in January', () => {
  async function askToMoveAgain() {
    const phone = await openPreview([aMember('Aoi', { grade: 'E5', movedUpFor: 2027 })]);
    await press('Move up again');
    return phone;
  }

  test('a confirmed second move goes up one more grade, even on a double tap', async () => {
    const phone = await askToMoveAgain();
    await phone.answer('Move up again');

    await doublePress('Move up 1 member');

    expect(await savedGrades(phone)).toEqual(['E6']);
  });

  test('without the confirmation, there is no second move', async () => {
    const phone = await askToMoveAgain();

    await phone.answer('Cancel');

    expect(screen.queryByRole('button', { name: 'Move up 1 member' })).toBeNull();
  });
});
