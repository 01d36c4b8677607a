import { screen } from '@testing-library/react-native';
import { labelTurn, pinSlot } from '../../src/domain/edits';
import { aMember, aTable, someMembers } from '../support/builders';
import { launchApp } from '../support/launch-app';
import { savedTable } from '../support/one-table';
import { doublePress, press, type } from '../support/person';
import { playersByTurn, setSteppers } from '../support/rule-setup';

const [aoi, ben] = [aMember('Aoi'), aMember('Ben')];

/** Aoi plays both turns, which the assigner would never choose. */
const lopsided = aTable([{ drum: ['Aoi'] }, { drum: ['Aoi'] }], { members: [aoi, ben] });
const pinned = pinSlot(lopsided, { turn: 1, slot: 0 });

async function openMenu(table = lopsided, members = [aoi, ben]) {
  const { phone } = await launchApp({ members, tables: [table], at: `/tables/${table.id}` });
  await press('More');
  return phone;
}

async function regenerate(phone) {
  await press('Regenerate');
  await phone.answer('Regenerate');
  return playersByTurn(await savedTable(phone));
}

describe('Regenerate', () => {
  test('changes nothing when its question is declined', async () => {
    const phone = await openMenu();
    await press('Regenerate');
    await phone.answer('Cancel');
    expect(await savedTable(phone)).toEqual(lopsided);
  });

  test('asks once after a double tap', async () => {
    const phone = await openMenu();
    await doublePress('Regenerate');
    expect(phone.alerts).toHaveLength(1);
  });

  test('overwrites edits', async () => {
    expect((await regenerate(await openMenu())).flat().sort()).toEqual(['Aoi', 'Ben']);
  });

  test('is undone in one step', async () => {
    const phone = await openMenu();
    await regenerate(phone);
    await press('Undo');
    expect((await savedTable(phone)).turns).toEqual(lopsided.turns);
  });

  test('gives another table each time', async () => {
    const members = someMembers(30);
    const phone = await openMenu(aTable([{ drum: [null, null, null] }], { members }), members);
    const first = await regenerate(phone);
    await press('More');
    expect(await regenerate(phone)).not.toEqual(first);
  });

  test('leaves out a member who has been deleted', async () => {
    expect(await regenerate(await openMenu(lopsided, [ben]))).toEqual([['Ben'], ['Ben']]);
  });

  test("uses an imported table's own people", async () => {
    const phone = await openMenu({ ...lopsided, source: 'imported' }, [aMember('Chie')]);
    expect((await regenerate(phone)).flat().sort()).toEqual(['Aoi', 'Ben']);
  });

  test('keeps a pin', async () => {
    expect(await regenerate(await openMenu(pinned))).toEqual([['Ben'], ['Aoi']]);
  });

  test("tells of a deleted member's pin", async () => {
    const phone = await openMenu(pinned, [ben]);
    await regenerate(phone);
    expect(phone.alert).toMatchObject({
      title: "1 pin couldn't be kept",
      message: 'Turn 2, drum: (removed) Aoi (no longer taking part)',
    });
  });

  test('refuses to empty a table whose members have all been deleted', async () => {
    const phone = await openMenu(lopsided, []);
    await press('Regenerate');
    expect(phone.alert).toMatchObject({ title: 'Nobody is taking part', choices: [] });
  });
});

describe('reopened rules', () => {
  async function reopen(table = lopsided, members = [aoi, ben]) {
    const phone = await openMenu(table, members);
    await press('Title and rules');
    return phone;
  }

  test('save a new title and change nothing else, even after its members were deleted', async () => {
    const phone = await reopen(lopsided, []);
    await type('Title', ' Autumn festival ');
    await press('Save');
    const updatedAt = phone.clock.toISOString();
    expect(await savedTable(phone)).toEqual({ ...lopsided, title: 'Autumn festival', updatedAt });
  });

  test('save a start time without touching the turns', async () => {
    const phone = await reopen();
    await press('Times');
    await press('Start time');
    await phone.pickDate(new Date('2026-07-18T18:00:00+09:00'));
    await press('Save');
    expect(await savedTable(phone)).toMatchObject({
      timing: { start: '18:00' },
      turns: lopsided.turns,
    });
  });

  test('go back only once after a double tap on Save', async () => {
    await reopen();
    await type('Title', 'Autumn festival');
    await doublePress('Save');
    expect(screen).toHavePathname('/tables/table');
  });

  test('regenerate when a rule has changed', async () => {
    const phone = await reopen();
    await setSteppers({ 'Number of turns': 4 });
    expect(await regenerate(phone)).toHaveLength(4);
  });

  test('return to the table once it is regenerated', async () => {
    const phone = await reopen();
    await setSteppers({ 'Number of turns': 4 });
    await regenerate(phone);
    expect(screen).toHavePathname('/tables/table');
  });

  test('stay open with the change when regenerating is declined', async () => {
    const phone = await reopen();
    await setSteppers({ 'Number of turns': 4 });
    await press('Regenerate');
    await phone.answer('Cancel');
    expect(screen.getByLabelText('Number of turns')).toHaveAccessibilityValue({ text: '4' });
  });

  test('count a member who is unticked and ticked again as no change', async () => {
    const phone = await reopen();
    await press('Members taking part');
    await press('Aoi');
    await press('Aoi');
    await press('Done');
    await press('Save');
    expect(await savedTable(phone)).toEqual(lopsided);
  });

  test('say beforehand which places go with the turns that are taken away', async () => {
    const phone = await reopen(labelTurn(labelTurn(lopsided, 0, 'Station'), 1, 'Shrine'));
    await setSteppers({ 'Number of turns': 1 });
    await press('Regenerate');
    expect(phone.alert.message).toContain('you lose the place noted for turn 2.');
  });

  test('tell of a pin whose turn is gone', async () => {
    const phone = await reopen(pinned);
    await setSteppers({ 'Number of turns': 1 });
    await regenerate(phone);
    expect(phone.alert.message).toBe('Turn 2, drum: Aoi (the slot is gone)');
  });

  test('tell of a pin whose member is now away', async () => {
    const phone = await reopen(pinned);
    await press('Who is away');
    await press('Add an absence');
    await press('E5');
    await press('Mark as away');
    await regenerate(phone);
    expect(phone.alert.message).toBe('Turn 2, drum: Aoi (away for this turn)');
  });
});
