import { screen } from '@testing-library/react-native';
import { pinSlot } from '../../src/domain/edits';
import { MAX_SLOTS_PER_TURN } from '../../src/domain/limits';
import { aMember, aTable, someMembers } from '../support/builders';
import { openTable, savedLineUps, savedTable } from '../support/one-table';
import { doublePress, performAction, press, type } from '../support/person';
import { pageSettles, spokenSlots } from '../support/turn-pager';

const lineUps = [{ drum: ['Aoi'] }, { drum: ['Ben'] }, { drum: ['Chie'] }];
const table = aTable(lineUps);
const AOIS_SLOT = /^Turn 1 of 3, drum, Aoi/;

async function edit(startingTable, ...buttons) {
  const { phone } = await openTable(startingTable, '/edit');
  for (const button of buttons) await press(button);
  return phone;
}

test('clears a slot', async () => {
  const phone = await edit(table, AOIS_SLOT, 'Clear slot');
  expect(await savedLineUps(phone)).toEqual([[null], ['Ben'], ['Chie']]);
});

test('lets a screen reader step to a gap and fill it', async () => {
  const phone = await edit(aTable([{ drum: ['Aoi'] }, { drum: [null] }]));
  await performAction('Turn', 'increment');
  await pageSettles();
  await press('Turn 2 of 2, drum, Empty');
  await press('Aoi, 1 turn');
  expect(await savedLineUps(phone)).toEqual([['Aoi'], ['Aoi']]);
});

describe('an extra slot', () => {
  test('opens the picker as soon as it is added', async () => {
    await edit(table, 'Add a slot: Bell', 'Chie, 1 turn');
    expect(spokenSlots()).toEqual(['Turn 1 of 3, bell, Chie', 'Turn 1 of 3, drum, Aoi']);
  });

  test('can be removed again', async () => {
    await edit(table, 'Add a slot: Drum', 'Remove slot');
    expect(spokenSlots()).toEqual(['Turn 1 of 3, drum, Aoi']);
  });

  test('is the only kind that offers removal', async () => {
    await edit(table, AOIS_SLOT);
    expect(screen.queryByRole('button', { name: 'Remove slot' })).toBeNull();
  });

  test('is not offered in a turn that is full', async () => {
    await edit(aTable([{ bell: someMembers(MAX_SLOTS_PER_TURN).map(({ id }) => id) }]));
    expect(screen.queryByText('Add a slot')).toBeNull();
  });
});

describe('a pin', () => {
  const pinned = pinSlot(table, { turn: 0, slot: 0 });

  test('is put on from the slot', async () => {
    await edit(table, AOIS_SLOT, 'Pin');
    expect(spokenSlots()).toEqual(['Turn 1 of 3, drum, Aoi, Pinned']);
  });

  test('is taken off from the slot, with no question', async () => {
    await edit(pinned, AOIS_SLOT, 'Unpin');
    expect(spokenSlots()).toEqual(['Turn 1 of 3, drum, Aoi']);
  });

  test('brings a warning before its member is replaced', async () => {
    const phone = await edit(pinned, AOIS_SLOT, 'Ben, 1 turn');
    expect(phone.alert?.message).toBe('Aoi will be unpinned from turn 1');
  });

  test('holds an override through Regenerate', async () => {
    const members = [aMember('Aoi', { roles: ['bell'] }), aMember('Ben'), aMember('Chie')];
    const phone = await edit(aTable(lineUps, { members }), AOIS_SLOT, 'Pin', 'Done');
    await press('More');
    await press('Regenerate');
    await phone.answer('Regenerate');
    expect((await savedLineUps(phone))[0]).toEqual(['Aoi']);
  });
});

describe('swapping between turns', () => {
  test('moves both members with one choice', async () => {
    const phone = await edit(table, AOIS_SLOT, 'Swap turns', 'Chie, Turn 3, Drum');
    expect(await savedLineUps(phone)).toEqual([['Chie'], ['Ben'], ['Aoi']]);
  });

  test('is one step to undo, even after a double tap', async () => {
    const phone = await edit(table, AOIS_SLOT, 'Swap turns');
    await doublePress('Chie, Turn 3, Drum');
    await press('Undo');
    expect(await savedLineUps(phone)).toEqual([['Aoi'], ['Ben'], ['Chie']]);
  });

  test("narrows the choice to one member's slots", async () => {
    await edit(table, AOIS_SLOT, 'Swap turns');
    await type('Search by name', 'ben');
    expect(screen.getByRole('button', { name: /, Turn \d, Drum/ })).toHaveTextContent(/Ben/);
  });

  test('offers to clear a search that finds nobody', async () => {
    await edit(table, AOIS_SLOT, 'Swap turns');
    await type('Search by name', 'Zen');
    await press('Clear filters');
    expect(screen.getAllByRole('button', { name: /, Turn \d, Drum/ })).toHaveLength(2);
  });

  test('warns for both members', async () => {
    const absences = [
      { memberId: 'Aoi', from: 2, to: 2 },
      { memberId: 'Chie', from: 0, to: 0 },
    ];
    const withAbsences = aTable(lineUps, { rules: { absences } });
    const phone = await edit(withAbsences, AOIS_SLOT, 'Swap turns');
    await press('Chie, Turn 3, Drum, Aoi: Away, Chie: Away');
    expect(phone.alert?.message).toBe('Chie: Away (turn 1)\nAoi: Away (turn 3)');
  });
});

describe("a turn's place", () => {
  const FIELD = 'Place or short note';

  test('is saved with the turn', async () => {
    const phone = await edit(table, 'Add a place');
    await type(FIELD, '神社前');
    await press('Save');
    expect((await savedTable(phone)).turns[0].label).toBe('神社前');
  });

  test('is refused when it is too long', async () => {
    await edit(table, 'Add a place');
    await type(FIELD, 'あ'.repeat(21));
    expect(screen.getByText('Use 20 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('is not thrown away without a question', async () => {
    const phone = await edit(table, 'Add a place');
    await type(FIELD, '神社前');
    await press('Close');
    expect(phone.alert?.title).toBe('Discard your changes?');
  });
});
