import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { aTable } from '../support/builders';
import { aTableFile } from '../support/files';
import { openTable } from '../support/one-table';
import { press, type, wait } from '../support/person';

const table = aTable([{ drum: ['Aoi'] }]);

describe('a tapped file', () => {
  test.each([
    ['a menu', '', 'More'],
    ['a sheet', '/edit', 'Add a place'],
  ])('is not covered by %s that was open', async (_modal, path, button) => {
    const { phone } = await openTable(table, path);
    await press(button);
    await phone.tapFile(aTableFile(table));
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test('gives way to the sheet again, with what was typed in it', async () => {
    const { phone } = await openTable(table, '/edit');
    await press('Add a place');
    await type('Place or short note', 'Shrine');
    await phone.tapFile(aTableFile(table));
    await press('Cancel');
    await wait(1000);
    expect(screen.getByDisplayValue('Shrine')).toBeOnTheScreen();
  });

  test('closes the date picker', async () => {
    const { phone } = await openTable(table, '/rules');
    await press('Event date');
    await phone.tapFile(aTableFile(table));
    expect(phone.datePicker).toBeNull();
  });
});
