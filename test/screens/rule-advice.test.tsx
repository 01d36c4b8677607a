import { screen } from '@testing-library/react-native';
import { aMember, aTable, someMembers } from '../support/builders';
import { press } from '../support/person';
import { generate, keepApart, setSteppers, startTable } from '../support/rule-setup';

const WARNING = /^At least \d+ slots? will stay empty/;
const others = someMembers(12, { roles: ['bell', 'drum'] });
const drummer = (name: string, changes = {}) => aMember(name, { roles: ['largeDrum'], ...changes });
const group = [drummer('Aoi'), drummer('Ben'), drummer('Chie', { inactive: true }), ...others];

test('rules that can be met get no warning', async () => {
  await startTable(group);
  expect(screen.queryByText(WARNING)).toBeNull();
});

test('a longer rest brings a warning, shown and spoken', async () => {
  const phone = await startTable(group);
  await setSteppers({ 'Turns of rest': 2 });
  const warning = "With 2 turns' rest, large drum takes 3 players. You have 2.";
  expect(screen.getByText(warning)).toBeOnTheScreen();
  expect(phone.announcements).toContain(warning);
});

test.each([
  ['Include Chie (inactive)', { 'Turns of rest': 2 }],
  ['Shorten the rest to 1 turn', { 'Turns of rest': 2 }],
  ['Reduce large drum to 1 player', { 'Large drum': 2 }],
  ['Allow 2 turns in a row', { Drum: 5 }],
])('a tap on "%s" gives a full table', async (remedy, tooMuch) => {
  const phone = await startTable(group);
  await setSteppers(tooMuch);
  await press(WARNING);
  await press(remedy);
  expect(screen.queryByText(WARNING)).toBeNull();
  expect((await generate(phone)).state).toBe('generated');
});

test("a remedy shows in the form's own field", async () => {
  await startTable(group);
  await setSteppers({ 'Turns of rest': 2 });
  await press(WARNING);
  await press('Shorten the rest to 1 turn');
  expect(screen.getByLabelText('Turns of rest')).toHaveAccessibilityValue({ text: '1' });
});

test('a forbidden pair that is the cause is named', async () => {
  await startTable(group, [aTable([{ largeDrum: ['Aoi', 'Ben'] }])]);
  await keepApart('Aoi', 'Ben');
  expect(screen.getByText(/not while Aoi and Ben are kept apart/)).toBeOnTheScreen();
});
