import { screen } from '@testing-library/react-native';
import { aTable } from '../support/builders';
import { restartApp } from '../support/launch-app';
import { openTable, savedTable } from '../support/one-table';
import { press } from '../support/person';
import { spokenSlots } from '../support/turn-pager';

async function placeAoiBackToBack() {
  const table = aTable([{ drum: ['Aoi'] }, { drum: ['Ben'] }], { rules: { minRest: 1 } });
  const { phone } = await openTable(table, '/edit?turn=1');
  await press('Turn 2 of 2, drum, Ben');
  await press(/^Aoi, /);
  await phone.answer('Change anyway');
  return phone;
}

describe('accepting the warning about back-to-back turns', () => {
  test('saves the table as edited', async () => {
    const phone = await placeAoiBackToBack();
    expect((await savedTable(phone)).state).toBe('edited');
  });

  test('marks the slot, after a restart too', async () => {
    await restartApp(await placeAoiBackToBack(), '/tables/table?turn=1');
    expect(spokenSlots()).toEqual(['Turn 2 of 2, drum, Aoi, Not enough rest']);
  });

  test("marks the table's card", async () => {
    await restartApp(await placeAoiBackToBack());
    expect(screen.getByText('2 broken rules')).toBeOnTheScreen();
  });
});
