import { fireEvent, screen } from '@testing-library/react-native';
import { aMember, aTable, someMembers } from '../support/builders';
import { launchApp, savedData } from '../support/launch-app';
import { doublePress, goBack, press, type, wait } from '../support/person';
import { generate, keepApart, setSteppers, startTable } from '../support/rule-setup';

const ten = someMembers(10);

test('a first table takes only a title and Generate', async () => {
  const table = await generate(await startTable(ten));
  expect(table.state).toBe('generated');
});

test('the new table opens for editing', async () => {
  const table = await generate(await startTable(ten));
  expect(screen).toHavePathname(`/tables/${table.id}/edit`);
});

test('going back from the new table leads to its detail, then to the list', async () => {
  const table = await generate(await startTable(ten));
  await goBack();
  expect(screen).toHavePathname(`/tables/${table.id}`);
  await goBack();
  expect(screen).toHavePathname('/');
});

test('a double tap on Generate makes one table', async () => {
  const phone = await startTable(ten);
  await doublePress('Generate');
  expect((await savedData(phone)).tables).toHaveLength(1);
});

test('the event date is saved as the day that was picked', async () => {
  const phone = await startTable(ten);
  await press('Event date');
  await phone.pickDate(new Date('2026-08-01T07:00:00+09:00'));
  expect((await generate(phone)).eventDate).toBe('2026-08-01');
});

describe('Generate is refused', () => {
  test.each([
    ['blank', '  ', 'Enter a title'],
    ['too long', '祭'.repeat(61), 'Keep the title to 60 characters or fewer'],
  ])('when the title is %s', async (_fault, title, error) => {
    const phone = await startTable(ten);
    await type('Title', title);
    await press('Generate');
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect((await savedData(phone)).tables).toEqual([]);
  });

  test('when no role has a player', async () => {
    const phone = await startTable(ten);
    await setSteppers({ Bell: 0, Drum: 0, 'Large drum': 0 });
    expect(await generate(phone)).toBeUndefined();
    expect(phone.alert.title).toBe('Give at least one role a player');
  });

  test('when nobody takes part', async () => {
    const phone = await startTable(someMembers(10, { inactive: true }));
    expect(await generate(phone)).toBeUndefined();
    expect(phone.alert.title).toBe('Choose at least one member');
  });

  test('only until the missing title is entered', async () => {
    const { phone } = await launchApp({ members: ten, at: '/tables/new' });
    await press('Generate');
    await type('Title', 'New one');
    expect(await generate(phone)).toBeDefined();
  });
});

test('with a rest, the limit on turns in a row is off and says why', async () => {
  await startTable(ten);
  expect(screen.getByLabelText('Most turns in a row')).toBeDisabled();
  expect(screen.getByText(/^Only used when rest is 0/)).toBeOnTheScreen();
});

test('with no rest, the limit on turns in a row can be set', async () => {
  await startTable(ten);
  await setSteppers({ 'Turns of rest': 0 });
  expect(screen.getByLabelText('Most turns in a row')).toBeEnabled();
});

test('a stepper keeps counting for as long as it is held', async () => {
  await startTable(ten);
  const plus = screen.getByLabelText('Increase: Number of turns');
  fireEvent(plus, 'longPress');
  for (let step = 0; step < 3; step++) await wait(120);
  fireEvent(plus, 'pressOut');
  await wait(1000);
  expect(screen.getByLabelText('Number of turns')).toHaveAccessibilityValue({ text: '23' });
});

test('a whole grade can be left out', async () => {
  const phone = await startTable([...ten, aMember('Aoi', { grade: 'E1' })]);
  await press('Members taking part');
  fireEvent.press(screen.getByRole('radio', { name: 'E5' }));
  await press('Everyone shown (10)');
  await press('Done');
  expect((await generate(phone)).rules.memberIds).toEqual(['Aoi']);
});

test('adding a pair that is already listed lists it once', async () => {
  const last = aTable([{ drum: ['M01'] }], { rules: { forbiddenPairs: [['M01', 'M02']] } });
  const phone = await startTable(ten, [last]);
  await keepApart('M02', 'M01');
  expect((await generate(phone)).rules.forbiddenPairs).toEqual([['M01', 'M02']]);
});

test('a pair can be removed', async () => {
  const phone = await startTable(ten);
  await keepApart('M01', 'M02');
  await press('Remove: M01 and M02');
  expect((await generate(phone)).rules.forbiddenPairs).toEqual([]);
});

test("the last table's rules carry on, with a pair of whom one isn't taking part", async () => {
  const rules = { minRest: 3, forbiddenPairs: [['M01', 'Aoi']] };
  const last = aTable([{ drum: ['M01'] }, { drum: ['Aoi'] }], { rules });
  const phone = await startTable([...ten, aMember('Aoi', { inactive: true })], [last]);
  expect((await generate(phone)).rules).toEqual({
    ...last.rules,
    memberIds: ten.map(({ id }) => id),
  });
});

test('with no members, it leads to adding one and then to the form', async () => {
  await launchApp({ at: '/tables/new' });
  await press('Add a member');
  await type('Name', 'Aoi');
  await press('E3');
  await press('Drum');
  await press('Save');
  expect(screen.getByText('1 of 1 member')).toBeOnTheScreen();
});

test('with 300 tables, it names the limit in place of the form', async () => {
  const tables = Array.from({ length: 300 }, (_, i) =>
    aTable([{ drum: ['M01'] }], { id: `t${i}` }),
  );
  await launchApp({ members: ten, tables, at: '/tables/new' });
  expect(screen.getByText(/up to 300 tables/)).toBeOnTheScreen();
  expect(screen.queryByText('Generate')).toBeNull();
});

test('leaving with something entered asks first', async () => {
  const phone = await startTable(ten);
  await goBack();
  await phone.answer('Keep editing');
  expect(screen).toHavePathname('/tables/new');
});

test('leaving an untouched form asks nothing', async () => {
  await launchApp({ members: ten, at: '/tables/new' });
  await goBack();
  expect(screen).toHavePathname('/');
});
