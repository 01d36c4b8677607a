import { act, fireEvent, screen } from '@testing-library/react-native';
import { pinSlot } from '../../src/domain/edits';
import { aMember, aTable } from '../support/builders';
import { launchApp, savedData } from '../support/launch-app';
import { savedLineUps } from '../support/one-table';
import { doublePress, goBack, performAction, press } from '../support/person';
import { listedChanges } from '../support/replanning';

// Only Ben can take over Aoi's drum, and only Dai can take over Chie's bell.
const members = [
  aMember('Aoi', { roles: ['drum'] }),
  aMember('Ben', { roles: ['drum'] }),
  aMember('Chie', { roles: ['bell'] }),
  aMember('Dai', { roles: ['bell'] }),
];
const first = { bell: ['Chie'], drum: ['Aoi'] };
const second = { bell: ['Dai'], drum: ['Ben'] };
const table = aTable([first, second, first, second], { members });

const open = (at: string, data = {}) =>
  launchApp({ members, tables: [table], at: `/tables/table${at}`, ...data });

async function aoiLeaves(data = {}) {
  const { phone } = await open('/left?turn=1', data);
  await press('Aoi');
  return phone;
}

async function alsoLeaves(name: string) {
  await press('Add or change people');
  await press(name);
  await press('See the changes');
}

test('three taps from Now and next mend the later turns, and no earlier one', async () => {
  const { phone } = await open('/now');
  await press('Someone left');
  await press('Aoi');
  await press('Approve');
  expect(await savedLineUps(phone)).toEqual([
    ['Chie', 'Aoi'],
    ['Dai', 'Ben'],
    ['Chie', 'Ben'],
    ['Dai', 'Ben'],
  ]);
});

describe('the first turn to re-plan', () => {
  const chosenTurn = () => screen.getByLabelText('Away from turn').props.accessibilityValue.text;

  test('is the one after the turn being played, even from an earlier page of the table', async () => {
    await open('');
    await press('Now and next');
    await press('Next');
    await goBack();
    await press('More');
    await press('Someone left');
    expect(chosenTurn()).toBe('3');
  });

  test('can be changed before choosing who', async () => {
    await open('/left?turn=1');
    await performAction('Away from turn', 'decrement');
    await press('Aoi');
    expect(listedChanges()).toContain('Turn 1, drum: Aoi → Ben');
  });

  test('can be changed while looking at the changes', async () => {
    await open('/left?turn=2');
    await press('Aoi');
    await performAction('Away from turn', 'increment');
    expect(screen.getByText("Nobody's turns change")).toBeOnTheScreen();
  });

  test('can take in the turn being played, if the leaver is in it', async () => {
    await aoiLeaves();
    await press('Re-plan turn 1 too');
    expect(listedChanges()).toContain('Turn 1, drum: Aoi → Ben');
  });
});

describe('before approval', () => {
  test('the changes are listed', async () => {
    await aoiLeaves();
    expect(listedChanges()).toEqual(['Turn 3, drum: Aoi → Ben']);
  });

  test('nothing is changed', async () => {
    const phone = await aoiLeaves();
    expect((await savedData(phone)).tables).toEqual([table]);
  });

  test('a sibling can be added', async () => {
    await aoiLeaves();
    await alsoLeaves('Chie');
    expect(listedChanges()).toEqual(['Turn 3, bell: Chie → Dai', 'Turn 3, drum: Aoi → Ben']);
  });

  test('new gaps are pointed out', async () => {
    await aoiLeaves();
    await alsoLeaves('Ben');
    expect(screen.getByText('Nobody was found to take over in turns 2–4')).toBeOnTheScreen();
  });

  test('a dropped pin is pointed out', async () => {
    await aoiLeaves({ tables: [pinSlot(table, { turn: 2, slot: 1 })] });
    expect(screen.getByText('Turn 3, drum: Aoi (away for this turn)')).toBeOnTheScreen();
  });

  test('a deleted member is taken out of the later turns only', async () => {
    await aoiLeaves({ members: members.filter(({ name }) => name !== 'Chie') });
    expect(listedChanges()).toEqual([
      'Turn 3, bell: (removed) Chie → Dai',
      'Turn 3, drum: Aoi → Ben',
    ]);
  });

  test('the changes can be shared as a proposal', async () => {
    const phone = await aoiLeaves();
    await press('Share the changes');
    expect(phone.sharedTexts[0]).toContain(
      'Proposed changes from turn 2\n\n■ Turn 3\nDrum: Aoi → Ben',
    );
  });
});

describe('after approval', () => {
  test('the changes can be shared, with the time of the change', async () => {
    const phone = await aoiLeaves();
    await press('Approve');
    await press('Share the changes');
    expect(phone.sharedTexts[0]).toMatch(/Drum: Aoi → Ben.*Last changed 18 Jul 2026, 09:00/s);
  });

  test('Undo brings the old table back', async () => {
    const phone = await aoiLeaves();
    await press('Approve');
    await press('Undo');
    expect((await savedData(phone)).tables).toEqual([{ ...table, updatedAt: expect.any(String) }]);
  });

  test('even with a double tap, the table has one step to undo', async () => {
    await open('');
    await press('More');
    await press('Someone left');
    await press('Aoi');
    await doublePress('Approve');
    await press('Done');
    await press('Undo');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a search that was still under way leaves the approved changes in view', async () => {
    await aoiLeaves();
    await act(async () => {
      fireEvent.press(screen.getByLabelText('Increase: Away from turn'));
      fireEvent.press(screen.getByLabelText('Approve'));
    });
    expect(screen.getByText('The table is updated')).toBeOnTheScreen();
  });

  test('Done goes back one screen, even with a double tap', async () => {
    await open('/now');
    await press('Someone left');
    await press('Aoi');
    await press('Approve');
    await doublePress('Done');
    expect(screen).toHavePathname('/tables/table/now');
  });
});

test("someone who has already gone home isn't offered", async () => {
  const absences = [{ memberId: 'Aoi', from: 3, to: 3 }];
  await open('/left?turn=3', { tables: [{ ...table, rules: { ...table.rules, absences } }] });
  expect(screen.getByText('Ben')).toBeOnTheScreen();
  expect(screen.queryByText('Aoi')).toBeNull();
});

test('an imported table is mended with its own people', async () => {
  await aoiLeaves({ members: [], tables: [{ ...table, source: 'imported' }] });
  expect(listedChanges()).toEqual(['Turn 3, drum: Aoi → Ben']);
});
