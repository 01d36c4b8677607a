import { screen } from '@testing-library/react-native';
import { aMember, someMembers } from '../support/builders';
import { launchApp } from '../support/launch-app';
import { press, type } from '../support/person';
import { nameOf } from '../support/screen-reader';

const openList = (members) => launchApp({ members, at: '/members' });
const drummer = (name, changes) => aMember(name, { roles: ['drum'], ...changes });
const rows = () => screen.queryAllByLabelText(/, Drum/).map(nameOf);

test('members are listed by grade, then by reading', async () => {
  await openList([
    drummer('上田', { grade: 'E2', reading: 'うえだ' }),
    drummer('青木', { grade: 'E2', reading: 'あおき' }),
    drummer('渡辺', { grade: 'Preschool', reading: 'わたなべ' }),
  ]);

  expect(rows()).toEqual(['渡辺, Preschool, Drum', '青木, E2, Drum', '上田, E2, Drum']);
});

test('search finds a reading typed in half-width katakana without its space', async () => {
  await openList([drummer('青木 湊', { reading: 'あおき みなと' }), drummer('上田')]);

  await type('Search by name', 'ｱｵｷﾐﾅ');

  expect(rows()).toEqual(['青木 湊, E5, Drum']);
});

test('a search that matches nobody offers to clear the filters', async () => {
  await openList([drummer('Aoi')]);
  await type('Search by name', 'Zen');
  expect(screen.getByText('No matches')).toBeVisible();

  await press('Clear filters');

  expect(rows()).toEqual(['Aoi, E5, Drum']);
});

test('the count tells how many are inactive', async () => {
  await openList([drummer('Aoi', { inactive: true }), drummer('Ben')]);

  expect(screen.getByText('2 members (1 inactive)')).toBeVisible();
});

test('"Add many" is offered before there is any member', async () => {
  await openList([]);

  await press('Add many');

  expect(screen).toHavePathname('/members/add-many');
});

test('the list is exported as CSV', async () => {
  const { phone } = await openList([drummer('Aoi')]);

  await press('Export members as CSV');

  expect(phone.sharedFiles).toMatchObject([{ kind: 'csv', text: expect.stringContaining('Aoi') }]);
});

test('Add names the limit when there are 500 members', async () => {
  const { phone } = await openList(someMembers(500));

  await press('Add');

  expect(phone.alert.title).toContain('up to 500 members');
  expect(screen).toHavePathname('/members');
});
