import { screen } from '@testing-library/react-native';
import { labelTurn, pinSlot } from '../../src/domain/edits';
import { aMember, aTable, someMembers } from '../support/builders';
import { launchApp } from '../support/launch-app';
import { openTable } from '../support/one-table';
import { press } from '../support/person';
import { spokenSlots } from '../support/turn-pager';

const twoTurns = [{ drum: ['Aoi'] }, { drum: ['Ben'] }];

describe("a turn's page", () => {
  test('shows every slot by role, with gaps and pins', async () => {
    const table = aTable([{ bell: ['Aoi', null], largeDrum: ['Ben'] }]);
    await openTable(pinSlot(table, { turn: 0, slot: 2 }));
    expect(spokenSlots()).toEqual([
      'Turn 1 of 1, bell, Aoi',
      'Turn 1 of 1, bell, Empty',
      'Turn 1 of 1, large drum, Ben, Pinned',
    ]);
  });

  test('shows the time and the place', async () => {
    const timed = aTable(twoTurns, { timing: { start: '18:00', minutesPerTurn: 10 } });
    await openTable(labelTurn(timed, 1, '神社前'), '?turn=1');
    expect(screen.getByText('18:10 神社前')).toBeOnTheScreen();
  });

  test('lists those who are away apart from those who rest', async () => {
    const members = ['Aoi', 'Ben', 'Chie'].map((name) => aMember(name));
    const absences = [{ memberId: 'Chie', from: 0, to: 0 }];
    await openTable(aTable(twoTurns, { members, rules: { absences } }));
    expect(screen.getByLabelText('Resting, 1 member, Ben')).toBeOnTheScreen();
    expect(screen.getByLabelText('Away, 1 member, Chie')).toBeOnTheScreen();
  });

  test('draws all of 400 resting members only when asked to', async () => {
    await openTable(aTable([{ drum: ['M01'] }], { members: someMembers(401) }));
    expect(screen.queryByText('M99')).toBeNull();
    await press('Show all 400');
    expect(screen.getByText('M99')).toBeOnTheScreen();
  });

  test('gives the reason for a violation on both the turn and the slot', async () => {
    await openTable(aTable([{ drum: ['Aoi'] }, { drum: ['Aoi'] }], { rules: { minRest: 1 } }));
    expect(screen.getAllByText('Not enough rest')).toHaveLength(2);
  });

  test('marks someone who has left the member list', async () => {
    await launchApp({ tables: [aTable(twoTurns)], at: '/tables/table' });
    expect(screen.getByText('(removed) Aoi')).toBeOnTheScreen();
  });

  test('is read out in Japanese', async () => {
    const tables = [aTable(twoTurns, { source: 'imported' })];
    await launchApp({ tables, settings: { language: 'ja' }, at: '/tables/table' });
    expect(screen.getByLabelText('全2番中1番、太鼓、Aoi')).toBeOnTheScreen();
  });
});

describe('above the pages', () => {
  test.each([
    ['Imported', { source: 'imported' }],
    ['Edited', { state: 'edited' }],
  ])('a table is marked as %s', async (mark, changes) => {
    await openTable(aTable(twoTurns, changes));
    expect(screen.getByText(mark)).toBeOnTheScreen();
  });

  test('the turns that break a rule are named', async () => {
    await openTable(aTable([...twoTurns, { drum: ['Ben'] }], { rules: { minRest: 1 } }));
    expect(screen.getByText('Rules broken in turns 2–3')).toBeOnTheScreen();
  });

  test.each(['', '/edit'])('a gap is pointed out at /tables/id%s', async (path) => {
    await openTable(aTable([{ drum: ['Aoi'] }, { drum: [null] }]), path);
    expect(screen.getByRole('button', { name: /^1 empty slot/ })).toBeOnTheScreen();
  });
});

describe("a table's actions", () => {
  test.each([
    [['Edit'], 'edit?turn=1'],
    [['Share'], 'share'],
    [['Now and next'], 'now'],
    [['More', 'Whole table'], 'overview'],
    [['More', 'Statistics'], 'statistics'],
    [['More', 'Member placement'], 'placement'],
    [['More', 'Someone left'], 'left?turn=1'],
    [['More', 'Someone arrived'], 'arrived?turn=1'],
    [['More', 'Title and rules'], 'rules'],
  ])('%j opens %s', async (buttons, path) => {
    await openTable(aTable(twoTurns), '?turn=1');
    for (const button of buttons) await press(button);
    expect(screen).toHavePathnameWithParams(`/tables/table/${path}`);
  });

  test('Export PDF offers one PDF', async () => {
    const { phone } = await openTable(aTable(twoTurns));
    await press('Export PDF');
    expect(phone.sharedPdfs).toHaveLength(1);
  });
});
