import { screen } from '@testing-library/react-native';
import { aMember, aTable, someMembers } from '../support/builders';
import { press } from '../support/person';
import { generate, playersByTurn, setSteppers, startTable } from '../support/rule-setup';

const young = [aMember('Aoi', { grade: 'E1' }), aMember('Ben', { grade: 'E1' })];
const group = [...young, ...someMembers(10)];

async function addAbsence() {
  await press('Who is away');
  await press('Add an absence');
}

async function sendE1HomeBefore(turn: number) {
  await addAbsence();
  await press('E1');
  await setSteppers({ 'First turn away': turn });
  await press('Mark as away');
}

async function startAtSix(phone) {
  await press('Times');
  await press('Start time');
  await phone.pickDate(new Date('2026-07-18T18:00:00+09:00'));
}

test('a grade that goes home early plays no later turn', async () => {
  const phone = await startTable(group);
  await sendE1HomeBefore(9);
  const later = playersByTurn(await generate(phone))
    .slice(8)
    .flat();
  expect(later).toHaveLength(60);
  expect(later.filter((id) => id === 'Aoi' || id === 'Ben')).toEqual([]);
});

test('one member can be marked as arriving late', async () => {
  const phone = await startTable(group);
  await addAbsence();
  await press('Choose by name');
  await press('Ben');
  await press('Done');
  await press('Arrives late');
  await setSteppers({ 'Last turn away': 3 });
  await press('Mark as away');
  expect((await generate(phone)).rules.absences).toEqual([{ memberId: 'Ben', from: 0, to: 2 }]);
});

test('"to the end" takes in turns that are added afterwards', async () => {
  const phone = await startTable(group);
  await sendE1HomeBefore(11);
  await setSteppers({ 'Number of turns': 22 });
  expect((await generate(phone)).rules.absences[0]).toEqual({ memberId: 'Aoi', from: 10, to: 21 });
});

test("an absence that falls after a shortened table's last turn says so", async () => {
  await startTable(group);
  await sendE1HomeBefore(18);
  await setSteppers({ 'Number of turns': 17 });
  expect(screen.getByText("Starts after the last turn, so it won't be kept")).toBeOnTheScreen();
});

test('an absence can be changed', async () => {
  const phone = await startTable(group);
  await sendE1HomeBefore(11);
  await press('Turn 11 to the end');
  await setSteppers({ 'First turn away': 12 });
  await press('Mark as away');
  expect((await generate(phone)).rules.absences.map(({ from }) => from)).toEqual([11, 11]);
});

test('an absence can be removed', async () => {
  const phone = await startTable(group);
  await sendE1HomeBefore(11);
  await press('Remove: E1');
  expect((await generate(phone)).rules.absences).toBeUndefined();
});

test('an absence needs someone to be away', async () => {
  await startTable(group);
  await addAbsence();
  await press('Mark as away');
  expect(screen.getByText('Choose at least one member')).toBeOnTheScreen();
});

test('closing a half-entered absence asks first', async () => {
  const phone = await startTable(group);
  await addAbsence();
  await press('E1');
  await press('Close');
  expect(phone.alert.title).toBe('Discard your changes?');
});

test('the start time and minutes per turn are saved with the table', async () => {
  const phone = await startTable(group);
  await startAtSix(phone);
  await setSteppers({ 'Minutes per turn': 8 });
  expect((await generate(phone)).timing).toEqual({ start: '18:00', minutesPerTurn: 8 });
});

test('with a start time, an absence shows its times', async () => {
  await startAtSix(await startTable(group));
  await sendE1HomeBefore(13);
  expect(screen.getByText('Turn 13 to the end (20:00–21:20)')).toBeOnTheScreen();
});

test('balanced with day one, each of 35 members plays 2 or 3 of the 100 slots', async () => {
  const members = someMembers(35);
  const five = (turn: number) => [0, 1, 2, 3, 4].map((slot) => members[(turn * 5 + slot) % 35].id);
  const lineUps = Array.from({ length: 10 }, (_, turn) => ({ drum: five(turn) }));
  const dayOne = aTable(lineUps, { title: 'Day one', members, rules: { minRest: 1 } });
  const phone = await startTable(members, [dayOne]);

  await press('Balance with');
  await press('Choose tables');
  await press('Day one');
  await press('Done');

  const played = [dayOne, await generate(phone)].flatMap(playersByTurn).flat();
  const totals = members.map(({ id }) => played.filter((player) => player === id).length);
  expect(new Set(totals)).toEqual(new Set([2, 3]));
});

test("another group's table isn't offered to balance with", async () => {
  await startTable(group, [aTable([{ drum: ['Stranger'] }], { source: 'imported' })]);
  await press('Balance with');
  await press('Choose tables');
  expect(screen.getByText('There is no other table with these members yet.')).toBeOnTheScreen();
});
