import { aTable } from '../support/builders';
import { openTable } from '../support/one-table';
import { press } from '../support/person';
import { textOnPages } from '../support/sheet-text';

test('Export PDF offers a PDF with all turns, roles and names', async () => {
  const table = aTable([
    { bell: ['Aoi'], drum: ['Ben'], largeDrum: ['Chie'] },
    { bell: ['Dai'], drum: ['Emi'], largeDrum: ['Fumi'] },
  ]);
  const { phone } = await openTable(table);

  await press('Export PDF');

  const [page] = textOnPages(phone.sharedPdfs[0].html);
  expect(page.join(' ')).toContain('Turn Bell Drum Large drum 1 Aoi Ben Chie 2 Dai Emi Fumi');
});
