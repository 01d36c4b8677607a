import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { press, type, wait } from '../support/person';
import { previewList, savedMembers } from '../support/roster-screen';

async function confirmed(phone) {
  await press('Confirm');
  return savedMembers(phone);
}

test('a year with no school is answered in one tap', async () => {
  const phone = await previewList(['Aoi 2年 bell']);
  await press('J2: Aoi, row 1');
  expect(await confirmed(phone)).toEqual(['Aoi/J2/bell']);
});

test('one school can be given for all such years', async () => {
  const phone = await previewList(['Aoi 2年 bell', 'Ben 3年 drum']);
  await press('Elementary');
  expect(await confirmed(phone)).toEqual(['Aoi/E2/bell', 'Ben/E3/drum']);
});

test('a role that the app lacks can be let go', async () => {
  const phone = await previewList(['Aoi E2 bell, flute']);
  await press('Just Bell: Aoi, row 1');
  expect(await confirmed(phone)).toEqual(['Aoi/E2/bell']);
});

test('of two rows with one name, the later can be used', async () => {
  const phone = await previewList(['Aoi E2 bell', 'Aoi E3 drum']);
  await press('Use this row: Aoi, row 2');
  expect(await confirmed(phone)).toEqual(['Aoi/E3/drum']);
});

test('a person listed under two roles can be given both', async () => {
  const phone = await previewList(['Aoi E2 bell', 'Aoi E2 drum']);
  await press('One person: Bell, Drum: Aoi, row 2');
  expect(await confirmed(phone)).toEqual(['Aoi/E2/bell+drum']);
});

test('one tap says for every row which of two columns has the names', async () => {
  const phone = await previewList(['Mary Lee,Ann Lee,E2,bell', 'Tom Ray,Ben Ray,E3,drum']);
  await press("Which column has the members' names? Ann Lee");
  await wait(1000);
  expect(await confirmed(phone)).toEqual(['Ann Lee/E2/bell', 'Ben Ray/E3/drum']);
});

test('two people with one name are told apart by editing one', async () => {
  const phone = await previewList(['Aoi E2 bell', 'Aoi E3 drum']);
  await press('Edit: Aoi, row 2');
  await type('Name', 'Aoi K');
  await press('Done');
  expect(await confirmed(phone)).toEqual(['Aoi/E2/bell', 'Aoi K/E3/drum']);
});

test('a bare name gets its grade and roles by editing', async () => {
  const phone = await previewList(['Aoi']);
  await press('Edit: Aoi, row 1');
  await press('H1');
  await press('Large drum');
  await press('Done');
  expect(await confirmed(phone)).toEqual(['Aoi/H1/largeDrum']);
});

test('a bare list of names gets a grade and roles all at once', async () => {
  const phone = await previewList(['Aoi', 'Ben']);
  await press('Set many at once');
  await press('E4');
  await press('Bell');
  await press('Set for 2 people');
  expect(await confirmed(phone)).toEqual(['Aoi/E4/bell', 'Ben/E4/bell']);
});

test('those who were not ticked stay to be set next', async () => {
  await previewList(['Aoi bell', 'Ben bell']);
  await press('Set many at once');
  await press('E4');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Ben' }));
  await press('Set for 1 person');
  expect(screen.getByRole('checkbox', { name: 'Ben' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Aoi' })).toBeNull();
});

test("the second tap of a double tap doesn't answer the row's next question", async () => {
  await previewList(['Aoi 2年 bell, flute']);
  fireEvent.press(screen.getByRole('button', { name: 'E2: Aoi, row 1' }));
  fireEvent.press(screen.getByRole('button', { name: 'Just Bell: Aoi, row 1' }));
  await wait(1000);
  expect(screen.getByText('Needs an answer: 1')).toBeOnTheScreen();
});

test('a skipped row is not added', async () => {
  const phone = await previewList(['Aoi E2 bell', 'Ben']);
  await press('Leave out: Ben, row 2');
  expect(await confirmed(phone)).toEqual(['Aoi/E2/bell']);
});

test('a screen reader hears that a skipped row is left out', async () => {
  await previewList(['Aoi E2 bell', 'Ben']);
  await press('Leave out: Ben, row 2');
  expect(screen.getByLabelText('Ben, Row 2, Left out')).toBeOnTheScreen();
});

test('a name that was taken for a title can be included', async () => {
  await previewList(['林 令和', 'Aoi E2 bell']);
  await press('Include: 林 令和, row 1');
  expect(screen.getByLabelText('林 令和, Row 1, Needs an answer')).toBeOnTheScreen();
});

test('Confirm asks before it leaves unanswered rows behind', async () => {
  const phone = await previewList(['Aoi E2 bell', 'Ben']);
  expect(await confirmed(phone)).toEqual([]);
  await phone.answer('Confirm the rest');
  expect(await savedMembers(phone)).toEqual(['Aoi/E2/bell']);
});
