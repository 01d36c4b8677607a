import { screen } from '@testing-library/react-native';
import { someMembers } from '../support/builders';
import {
  backToBack,
  generate,
  openStatistics,
  playersByTurn,
  setSteppers,
  startTable,
} from '../support/rule-setup';

async function setUp(memberCount: number, rest: Record<string, number>) {
  const phone = await startTable(someMembers(memberCount));
  await setSteppers({ 'Number of turns': 6, Bell: 2, Drum: 2, 'Large drum': 1, ...rest });
  return phone;
}

describe("10 members with one turn's rest", () => {
  const generated = async () => generate(await setUp(10, { 'Turns of rest': 1 }));

  test('fill every slot', async () => {
    expect(playersByTurn(await generated()).flat()).toHaveLength(30);
  });

  test('never play back to back', async () => {
    expect(backToBack(await generated())).toEqual([]);
  });

  test('have a spread of at most 1 in Statistics', async () => {
    await generated();
    await openStatistics();
    expect(screen.getByLabelText(/^Spread [01]$/)).toBeOnTheScreen();
  });
});

describe('8 members with no rest and at most 2 turns in a row', () => {
  const generated = async () =>
    generate(await setUp(8, { 'Turns of rest': 0, 'Most turns in a row': 2 }));

  test('fill every slot', async () => {
    expect(playersByTurn(await generated()).flat()).toHaveLength(30);
  });

  test('have a spread of at most 1 in Statistics', async () => {
    await generated();
    await openStatistics();
    expect(screen.getByLabelText(/^Spread [01]$/)).toBeOnTheScreen();
  });
});

describe("8 members with one turn's rest", () => {
  const generated = async () => generate(await setUp(8, { 'Turns of rest': 1 }));

  test('are said to be too few before Generate', async () => {
    await setUp(8, { 'Turns of rest': 1 });
    expect(
      screen.getByText("With 1 turn's rest, this takes 10 members. You have 8."),
    ).toBeOnTheScreen();
  });

  test('make a partial table of 24 filled slots', async () => {
    const table = await generated();
    expect(table.state).toBe('partial');
    expect(playersByTurn(table).flat()).toHaveLength(24);
  });

  test('never play back to back', async () => {
    expect(backToBack(await generated())).toEqual([]);
  });

  test('have a spread of 0 in Statistics', async () => {
    await generated();
    await openStatistics();
    expect(screen.getByLabelText('Spread 0')).toBeOnTheScreen();
  });
});
