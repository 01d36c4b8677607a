import { screen } from '@testing-library/react-native';
import { aTable } from '../support/builders';
import { restartApp, savedData } from '../support/launch-app';
import { press } from '../support/person';
import { openTable, spokenSlots } from '../support/turn-pager';

async function placeAoiBackToBack() {
  const table = aTable([{ drum: ['Aoi'] }, { drum: ['Ben'] }], { rules: { minRest: 1 } });
  const { phone } = await openTable(table, '/edit?turn=1');
  await press('Turn 2 of 2, drum, Ben');
  await press(/^Aoi, /);
  await phone.answer('Change anyway');
  return phone;
}

describe('accepting the warning about back-to-back turns', () => {
  it('saves the table as edited', async () => {
    const phone = await placeAoiBackToBack();
    expect((await savedData(phone)).tables[0].state).toBe('edited');
  });

  it('marks the slot, after a restart too', async () => {
    await restartApp(await placeAoiBackToBack(), '/tables/table?turn=1');
    expect(spokenSlots()).toEqual(['Turn 2 of 2, drum, Aoi, Not enough rest']);
  });

  it("marks the table's card", async () => {
    await restartApp(await placeAoiBackToBack());
    expect(screen.getByText('2 broken rules')).toBeOnTheScreen();
  });
});
