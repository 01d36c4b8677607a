import { screen } from '@testing-library/react-native';
import { aMember } from '../support/builders';
import { launchApp } from '../support/launch-app';
import { activate, dictate, swipe } from '../support/screen-reader';
import { pageSettles } from '../support/turn-pager';

async function addBellPlayer(name: string) {
  await activate('Add');
  await dictate('Name', name);
  await activate('E3');
  await activate('Bell');
  await activate('Save');
}

async function generateForOneBell() {
  await activate('New table');
  for (const role of ['Bell', 'Drum', 'Drum', 'Large drum']) await swipe('down', role);
  await activate('Generate');
  await dictate('Title', 'Festival eve');
  await activate('Generate');
}

test('the whole job is done by screen-reader actions, and each step is announced', async () => {
  const { phone } = await launchApp();

  await activate('Members');
  await addBellPlayer('Aoi');
  await addBellPlayer('Ben');
  await activate('Tables');
  await generateForOneBell();
  await swipe('up', 'Turn');
  await pageSettles();
  await activate(/^Turn 2 of 20, bell/);
  await activate(/, 10 turns, Not enough rest$/);
  await phone.answer('Change anyway');
  await activate('Done');
  await activate('Share');
  await activate('The whole table as text');

  expect(phone.sharedTexts).toEqual([expect.stringContaining('Festival eve')]);
  expect(phone.announcements.slice(-3)).toEqual([
    'Enter a title',
    'Turn 2 of 20',
    expect.stringMatching(/^(Aoi|Ben) placed$/),
  ]);
});

test('a second Save that fails in the same way is announced too', async () => {
  const { phone } = await launchApp({ at: '/members/new' });
  await activate('Save');
  phone.announcements.length = 0;

  await activate('Save');

  expect(phone.announcements).toContain('Not saved yet. Check: Name, Grade, Roles');
});

test('a search that finds nobody is announced', async () => {
  const { phone } = await launchApp({ members: [aMember('Aoi')], at: '/members' });
  await dictate('Search by name', 'Ben');
  expect(phone.announcements).toEqual(['No matches']);
});

test('a row says what is set behind it, even with hints switched off', async () => {
  await launchApp({ members: [aMember('Aoi')], at: '/tables/new' });
  const row = screen.getByRole('button', { name: 'Members taking part' });
  expect(row).toHaveAccessibilityValue({ text: '1 of 1 member' });
});

test("a preschooler's answers say whom they are about", async () => {
  await launchApp({
    members: [aMember('Mei', { grade: 'Preschool' })],
    at: '/members/school-year',
  });
  expect(screen.getByLabelText('Mei: Starts E1')).toBeOnTheScreen();
});
