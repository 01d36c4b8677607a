import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { labelTurn } from '../../src/domain/edits';
import { aTable, someMembers } from '../support/builders';
import { openTable } from '../support/one-table';
import { performAction, press } from '../support/person';
import { dragPageBy, pageSettles, spokenSlots } from '../support/turn-pager';

const withTurns = (count: number, changes = {}) =>
  aTable(
    someMembers(count).map(({ id }) => ({ drum: [id] })),
    changes,
  );

describe('moving between turns', () => {
  test('follows a slow drag across the page', async () => {
    await openTable(withTurns(5));
    await dragPageBy(-500);
    expect(screen.getByText('Turn 2 / 5')).toBeOnTheScreen();
  });

  test.each([
    ['a gentle flick to the left', -60, -500, 'Turn 4 / 5'],
    ['a gentle flick to the right', 60, 500, 'Turn 2 / 5'],
    ['a long, hard flick', -600, -6000, 'Turn 4 / 5'],
  ])('turns one page after %s', async (_flick, distance, velocity, position) => {
    await openTable(withTurns(5), '?turn=2');
    await dragPageBy(distance, velocity);
    expect(screen.getByText(position)).toBeOnTheScreen();
  });

  test('stays after a drag that is flicked back', async () => {
    await openTable(withTurns(5), '?turn=2');
    await dragPageBy(-100, 500);
    expect(screen.getByText('Turn 3 / 5')).toBeOnTheScreen();
  });

  test('follows a hard flick onto the first turn', async () => {
    await openTable(withTurns(5), '?turn=1');
    await dragPageBy(700, 6000);
    expect(screen.getByText('Turn 1 / 5')).toBeOnTheScreen();
  });

  test('stays after a drag that barely moves', async () => {
    await openTable(withTurns(5));
    await dragPageBy(-30);
    expect(screen.getByText('Turn 1 / 5')).toBeOnTheScreen();
  });

  test.each([
    ['Next turn', 'Turn 4 of 5, drum, M04'],
    ['Previous turn', 'Turn 2 of 5, drum, M02'],
  ])('follows the "%s" button', async (button, slot) => {
    await openTable(withTurns(5), '?turn=2');
    await press(button);
    await pageSettles();
    expect(spokenSlots()).toEqual([slot]);
  });

  test("steps by one for a screen reader's swipe", async () => {
    await openTable(withTurns(60));
    await performAction('Turn', 'increment');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Turn 2 of 60' });
  });

  test('stops at the last turn', async () => {
    await openTable(withTurns(5), '?turn=4');
    await performAction('Turn', 'increment');
    expect(screen.getByText('Turn 5 / 5')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next turn' })).toBeDisabled();
  });

  test('announces the new turn once, with its time and place', async () => {
    const timed = withTurns(5, { timing: { start: '18:00', minutesPerTurn: 15 } });
    const { phone } = await openTable(labelTurn(timed, 1, '神社前'));
    await press('Next turn');
    await pageSettles();
    expect(phone.announcements).toEqual(['Turn 2 of 5, 18:15 神社前']);
  });

  test('has no slider when there is one turn', async () => {
    await openTable(withTurns(1));
    expect(spokenSlots()).toEqual(['Turn 1 of 1, drum, M01']);
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('draws only the page in view and its neighbours', async () => {
    await openTable(withTurns(60), '?turn=30');
    await pageSettles();
    expect(screen.getAllByLabelText(/ of 60, /, { includeHiddenElements: true })).toHaveLength(3);
  });
});

describe('the turn that a table opens at', () => {
  test.each([
    ['3', 'Turn 4 / 5'],
    ['99', 'Turn 5 / 5'],
    ['-1', 'Turn 1 / 5'],
    ['1.5', 'Turn 2 / 5'],
    ['soon', 'Turn 1 / 5'],
  ])('for turn=%s is %s', async (turn, position) => {
    await openTable(withTurns(5), `?turn=${turn}`);
    expect(screen.getByText(position)).toBeOnTheScreen();
  });

  test('can be asked for again after paging away from it', async () => {
    await openTable(withTurns(5), '?turn=2');
    await press('Next turn');
    await press('Share');
    await act(async () => router.dismissTo('/tables/table?turn=2'));
    await pageSettles();
    expect(spokenSlots()).toEqual(['Turn 3 of 5, drum, M03']);
  });

  test('carries over into Edit and back out of it', async () => {
    await openTable(withTurns(5), '?turn=2');
    await press('Edit');
    await press('Next turn');
    await press('Done');
    await pageSettles();
    expect(screen).toHavePathname('/tables/table');
    expect(spokenSlots()).toEqual(['Turn 4 of 5, drum, M04']);
  });
});
