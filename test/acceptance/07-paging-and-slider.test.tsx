import { screen } from '@testing-library/react-native';
import { aTable, someMembers } from '../support/builders';
import { openTable } from '../support/one-table';
import { dragSliderTo, spokenSlots } from '../support/turn-pager';

test('shows turn 15 of 20 when the slider is dragged to 15', async () => {
  await openTable(aTable(someMembers(20).map(({ id }) => ({ drum: [id] }))));

  await dragSliderTo(15);

  expect(screen.getByRole('heading', { name: 'Turn 15' })).toBeOnTheScreen();
  expect(spokenSlots()).toEqual(['Turn 15 of 20, drum, M15']);
  expect(screen.getByText('Turn 15 / 20')).toBeOnTheScreen();
});
