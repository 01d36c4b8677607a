import { screen } from '@testing-library/react-native';
// fflate keeps the queueMicrotask that it finds on loading, which must not be one test's fake.
import 'fflate';
import { readFileSync } from 'node:fs';
import { aMember } from '../support/builders';
import { launchApp, savedData } from '../support/launch-app';
import { doublePress, goBack, press, type } from '../support/person';
import { openAddMany, previewList, savedMembers } from '../support/roster-screen';

const aoi = aMember('Aoi', { grade: 'E2', roles: ['bell'] });
const fixture = (name: string) => readFileSync(`test/fixtures/rosters/${name}`);

async function chooseFile(file: string | Uint8Array | null) {
  const phone = await openAddMany();
  await press('Choose a file');
  await phone.pickFile(file);
  return phone;
}

test('a pasted list is added on Confirm, and shows in the member list', async () => {
  await previewList(['Aoi E3 bell', 'Ben J1 drum']);
  await press('Confirm');
  expect(screen).toHavePathname('/members');
  expect(screen.getByText('Ben')).toBeOnTheScreen();
});

test('a file saved by Japanese Excel is added', async () => {
  const phone = await chooseFile(fixture('japanese-excel.csv'));
  await press('Confirm');
  expect(await savedMembers(phone)).toContain('髙橋 花/E6/bell+drum');
});

test("the roster's CSV from one phone gives the same members on another", async () => {
  const { phone: first } = await launchApp({ at: '/members', members: [{ ...aoi, name: '=Aoi' }] });
  await press('Export members as CSV');
  const second = await chooseFile(first.sharedFiles[0].text);
  await press('Confirm');
  expect(await savedMembers(second)).toEqual(['=Aoi/E2/bell']);
});

test("a workbook's other list can be taken too", async () => {
  const phone = await chooseFile(fixture('two-lists.xlsx'));
  await press('Adults');
  await press('Confirm');
  expect(await savedMembers(phone)).toEqual(['Aoi/E3/bell', 'Ben/J1/drum', 'Cho/Adult/drum']);
});

test('a file that is no list is refused aloud, with the cause', async () => {
  const phone = await chooseFile('%PDF-1.7');
  expect(phone.announcements).toEqual([expect.stringContaining("It isn't a spreadsheet")]);
});

test('cancelling the file picker is no error', async () => {
  await chooseFile(null);
  expect(screen.queryByText("This list can't be read")).toBeNull();
});

test('an update shows the old and the new', async () => {
  await previewList(['Aoi E3'], [aoi]);
  expect(screen.getByText('Grade: E2 → E3')).toBeOnTheScreen();
});

test('nothing changes before Confirm', async () => {
  const phone = await previewList(['Aoi E3', 'Ben J1 drum'], [aoi]);
  expect((await savedData(phone)).members).toEqual([aoi]);
});

test('a list that is already in has nothing to confirm', async () => {
  await previewList(['Aoi E2 bell'], [aoi]);
  expect(screen.getByText(/already up to date/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('a double tap on Confirm imports once', async () => {
  const phone = await previewList(['Ben J1 drum']);
  await doublePress('Confirm');
  expect(phone.announcements).toEqual(['New: 1', '1 added, 0 updated']);
});

test('when the save fails, the members are kept and Retry saves them', async () => {
  const phone = await previewList(['Ben J1 drum']);
  phone.storage.failWhen(() => true);
  await press('Confirm');
  phone.storage.recover();
  await press(/Retry/);
  expect(await savedMembers(phone)).toEqual(['Ben/J1/drum']);
});

test('leaving with pasted text asks first', async () => {
  const phone = await openAddMany();
  await type('Or paste a list', 'Ben');
  await goBack();
  expect(phone.alert?.title).toBe('Discard your changes?');
});

test('choosing to stay keeps the answers', async () => {
  const phone = await previewList(['Ben 2年 drum']);
  await press('J2: Ben, row 1');
  await goBack();
  await phone.answer('Keep editing');
  expect(screen.getByLabelText('Ben, Row 1, New, J2, Drum')).toBeOnTheScreen();
});

test('going back to the first step keeps the pasted text', async () => {
  await previewList(['Ben J1 drum']);
  await press('Use another list');
  expect(screen.getByLabelText('Or paste a list')).toHaveDisplayValue('Ben J1 drum');
});
