import { screen } from '@testing-library/react-native';
import { aTable } from '../support/builders';
import { openTable, savedLineUps, savedTable } from '../support/one-table';
import { performAction, press } from '../support/person';
import { dragSliderTo, pageSettles, spokenSlots } from '../support/turn-pager';

const proof = { fullest: true, fairest: true };
const table = aTable([{ drum: ['Aoi'] }, { drum: ['Ben'] }, { drum: ['Chie'] }], { proof });

async function clearFirstSlot() {
  const { phone } = await openTable(table, '/edit');
  await press('Turn 1 of 3, drum, Aoi');
  await press('Clear slot');
  return phone;
}

test('Undo is not offered on a table that has not been changed', async () => {
  await openTable(table);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo brings back the turns, the state and the proof', async () => {
  const phone = await clearFirstSlot();
  await press('Undo');
  expect(await savedTable(phone)).toMatchObject({ turns: table.turns, state: 'generated', proof });
});

test('Redo makes the edit again', async () => {
  const phone = await clearFirstSlot();
  await press('Undo');
  await press('Redo');
  expect(await savedLineUps(phone)).toEqual([[null], ['Ben'], ['Chie']]);
});

test('Undo goes to the turn that it changes', async () => {
  await clearFirstSlot();
  await dragSliderTo(3);
  await press('Undo');
  await pageSettles();
  expect(spokenSlots()).toEqual(['Turn 1 of 3, drum, Aoi']);
});

test('Undo still works after Done', async () => {
  await clearFirstSlot();
  await press('Done');
  await press('Undo');
  expect(spokenSlots()).toEqual(['Turn 1 of 3, drum, Aoi']);
});

test('Undo shows the last turn when it takes away the one in view', async () => {
  const { phone } = await openTable(table);
  await press('More');
  await press('Title and rules');
  await performAction('Number of turns', 'increment');
  await press('Regenerate');
  await phone.answer('Regenerate');
  await pageSettles();
  await dragSliderTo(4);
  expect(screen.getByText('Turn 4 / 4')).toBeOnTheScreen();

  await press('Undo');
  await pageSettles();

  expect(spokenSlots()).toEqual(['Turn 3 of 3, drum, Chie']);
});
