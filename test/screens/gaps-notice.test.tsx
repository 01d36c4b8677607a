import { screen } from '@testing-library/react-native';
import { pinSlot } from '../../src/domain/edits';
import { aTable } from '../support/builders';
import { openTable } from '../support/one-table';
import { press } from '../support/person';

const lineUps = ['Aoi', null, 'Aoi', null, null, null].map((id) => ({ largeDrum: [id] }));
const withProof = (proof) => aTable(lineUps, { proof, rules: { minRest: 1 } });

test('gaps are listed by role, with neighbouring turns joined', async () => {
  await openTable(aTable(lineUps));
  expect(screen.getByText('Large drum: turns 2, 4–6')).toBeOnTheScreen();
});

test.each([
  ['proven fullest', { fullest: true, fairest: false }, "4 slots can't be filled"],
  [
    'not proven fullest',
    { fullest: false, fairest: false },
    '4 empty slots: no fuller table was found',
  ],
])('a table that is %s says no more than that', async (_kind, proof, title) => {
  await openTable(withProof(proof));
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('once a slot is emptied by hand, the gaps are only counted', async () => {
  await openTable(withProof({ fullest: true, fairest: true }), '/edit');
  await press('Turn 1 of 6, large drum, Aoi');
  await press('Clear slot');
  expect(screen.getByText('5 empty slots')).toBeOnTheScreen();
});

test('the notice leads to the rules, which say what is lacking', async () => {
  await openTable(withProof({ fullest: true, fairest: true }));
  await press("4 slots can't be filled");
  await press('Review the rules');
  expect(screen.getByText(/large drum takes 2 players. You have 1.$/)).toBeOnTheScreen();
});

describe('with a pin', () => {
  const pinned = pinSlot(withProof({ fullest: true, fairest: true }), { turn: 0, slot: 0 });

  test('the notice says that it may be the cause', async () => {
    await openTable(pinned);
    await press("4 slots can't be filled");
    expect(screen.getByText(/^Pinned slots count as rules/)).toBeOnTheScreen();
  });

  test("the rules' warning says that it leaves pins aside", async () => {
    await openTable(pinned, '/rules');
    expect(screen.getByText('Pins aside, at least 3 slots will stay empty')).toBeOnTheScreen();
  });
});
