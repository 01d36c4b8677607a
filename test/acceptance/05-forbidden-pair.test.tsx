import { screen } from '@testing-library/react-native';
import { aMember, someMembers } from '../support/builders';
import {
  backToBack,
  generate,
  keepApart,
  openStatistics,
  playersByTurn,
  setSteppers,
  startTable,
} from '../support/rule-setup';

async function generateWithPair(members: number, rest: number) {
  const phone = await startTable([aMember('A'), aMember('B'), ...someMembers(members - 2)]);
  await setSteppers({ 'Number of turns': 6, 'Turns of rest': rest });
  await keepApart('A', 'B');
  return generate(phone);
}

describe.each([
  { members: 10, rest: 1, filled: 30, spread: 0 },
  { members: 8, rest: 0, filled: 30, spread: 1 },
  { members: 8, rest: 1, filled: 24, spread: 0 },
])('with $members members and a rest of $rest', ({ members, rest, filled, spread }) => {
  test(`A and B share no turn among the ${filled} filled slots`, async () => {
    const turns = playersByTurn(await generateWithPair(members, rest));
    expect(turns.filter((players) => players.includes('A') && players.includes('B'))).toEqual([]);
    expect(turns.flat()).toHaveLength(filled);
  });

  test(`Statistics shows a spread of ${spread}`, async () => {
    await generateWithPair(members, rest);
    await openStatistics();
    expect(screen.getByLabelText(`Spread ${spread}`)).toBeOnTheScreen();
  });
});

test.each([10, 8])('keeping A and B apart costs none of %d members their rest', async (members) => {
  expect(backToBack(await generateWithPair(members, 1))).toEqual([]);
});
