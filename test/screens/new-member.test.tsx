import { screen } from '@testing-library/react-native';
import { aMember, someMembers } from '../support/builders';
import { launchApp, savedData } from '../support/launch-app';
import { doublePress, goBack, press, type } from '../support/person';

async function openForm(members = []) {
  const { phone } = await launchApp({ members, at: '/members' });
  await press('Add');
  return phone;
}

async function fillIn(name) {
  await type('Name', name);
  await press('E3');
  await press('Drum');
}

const savedNames = async (phone) => (await savedData(phone)).members.map(({ name }) => name);

test('a member is saved as typed, without the spaces around', async () => {
  const phone = await openForm();
  await fillIn(' 山﨑　葵 ');
  await type('Reading', 'やまさき あおい ');
  await type('Note', 'Leaves at eight');

  await press('Save');

  expect((await savedData(phone)).members).toMatchObject([
    {
      name: '山﨑　葵',
      reading: 'やまさき あおい',
      grade: 'E3',
      roles: ['drum'],
      note: 'Leaves at eight',
    },
  ]);
});

test.each([
  { field: 'Name', text: '  ', error: 'Enter a name' },
  { field: 'Name', text: 'あ'.repeat(31), error: 'Use 30 characters or fewer' },
  { field: 'Name', text: 'ａｏｉ ito', error: /^Someone already has this name/ },
  { field: 'Reading', text: 'あ'.repeat(61), error: 'Use 60 characters or fewer' },
  { field: 'Note', text: 'あ'.repeat(501), error: 'Use 500 characters or fewer' },
])('$field is refused with "$error"', async ({ field, text, error }) => {
  const phone = await openForm([aMember('Aoi Ito')]);
  await fillIn('Ben');
  await type(field, text);

  await press('Save');

  expect(screen.getByText(error)).toBeVisible();
  expect(await savedNames(phone)).toEqual(['Aoi Ito']);
});

test('a name of 30 characters is accepted, with 𠮷 counted as one', async () => {
  const phone = await openForm();
  await fillIn('𠮷'.repeat(30));

  await press('Save');

  expect(await savedNames(phone)).toEqual(['𠮷'.repeat(30)]);
});

test('nothing is called an error before Save', async () => {
  await openForm();

  await type('Name', 'Aoi');

  expect(screen.queryByText('Choose a grade')).toBeNull();
});

test('the fields to check are announced', async () => {
  const phone = await openForm();

  await press('Save');

  expect(phone.announcements).toContain('Not saved yet. Check: Name, Grade, Roles');
});

test('an error goes as soon as it is mended', async () => {
  await openForm();
  await press('Save');

  await press('Preschool');

  expect(screen.getByText('Not saved yet. Check: Name, Roles')).toBeVisible();
});

test('text is never written back into a field, which would break Japanese conversion', async () => {
  await openForm();

  await type('Name', 'やまだ');

  const { value, defaultValue, maxLength } = screen.getByLabelText('Name').props;
  expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: '' });
});

test.each(['Save', 'Save and add another'])('a double tap on "%s" adds one', async (button) => {
  const phone = await openForm();
  await fillIn('Aoi');

  await doublePress(button);

  expect(await savedNames(phone)).toEqual(['Aoi']);
});

describe('after "Save and add another"', () => {
  async function addAoi(members) {
    const phone = await openForm(members);
    await fillIn('Aoi');
    await type('Note', 'Leaves at eight');
    await press('Save and add another');
    return phone;
  }

  test('the form says who was added', async () => {
    await addAoi();

    expect(screen.getByText('Added Aoi')).toBeVisible();
  });

  test('only the grade and roles carry over', async () => {
    const phone = await addAoi();

    await type('Name', 'Ben');
    await press('Save');

    const { members } = await savedData(phone);
    expect(members[1]).toMatchObject({ name: 'Ben', grade: 'E3', roles: ['drum'], note: '' });
  });

  test('the form closes without a question', async () => {
    await addAoi();

    await goBack();

    expect(screen).toHavePathname('/members');
  });

  test('a 501st member is refused', async () => {
    const phone = await addAoi(someMembers(499));

    await type('Name', 'Ben');
    await press('Save');

    expect(phone.alert.title).toContain('up to 500 members');
    expect(await savedNames(phone)).toHaveLength(500);
  });
});

test.each([
  ['Keep editing', '/members/new'],
  ['Discard', '/members'],
])('leaving with unsaved changes asks, and "%s" ends at %s', async (answer, pathname) => {
  const phone = await openForm();
  await type('Name', 'Aoi');

  await goBack();
  await phone.answer(answer);

  expect(screen).toHavePathname(pathname);
});
