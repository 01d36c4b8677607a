import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { labelTurn } from '../../src/domain/edits';
import { TYPE } from '../../src/ui/theme';
import { aMember, aTable } from '../support/builders';
import { launchApp, restartApp, savedData } from '../support/launch-app';
import { goBack, press, wait } from '../support/person';
import { seedStorage } from '../support/stored-data';
import { createTestPhone } from '../support/test-phone';

const members = ['Aoi', 'Ben', 'Chie', 'Dai'].map((name) => aMember(name));
const table = aTable(
  [
    { bell: ['Aoi'], drum: ['Ben'] },
    { bell: ['Chie'], drum: [null] },
    { bell: ['Dai'], drum: ['Aoi'] },
  ],
  { members },
);
const at = '/tables/table/now';

const open = (shown = table) => launchApp({ members, tables: [shown], at });
const now = () => screen.getByLabelText(/^Now, /);
const upNext = () => screen.getByLabelText(/^Up next, /);

async function pressSlowly(...names: string[]) {
  for (const name of names) {
    await press(name);
    await wait(1000);
  }
}

test('the current and the next line-up are shown together', async () => {
  await open();
  expect(now()).toHaveTextContent(/Turn 1.*Bell.*Aoi.*Drum.*Ben/);
  expect(upNext()).toHaveTextContent(/Turn 2.*Bell.*Chie.*Drum.*Empty/);
});

test('a line-up comes with its time and place', async () => {
  await open({ ...labelTurn(table, 1, '神社前'), timing: { start: '18:00', minutesPerTurn: 15 } });
  expect(upNext()).toHaveTextContent(/18:15 神社前/);
});

test('a forbidden pair who play together are not given away', async () => {
  await open({ ...table, rules: { ...table.rules, forbiddenPairs: [['Aoi', 'Ben']] } });
  expect(screen.queryByText(/pair|broken/i)).toBeNull();
  expect(now()).toHaveAccessibleName('Now, Turn 1 of 3. Bell: Aoi. Drum: Ben');
});

describe('the names', () => {
  async function sizeOfNamesNeeding(height: number) {
    await open();
    fireEvent(now(), 'layout', { nativeEvent: { layout: { height: 600 } } });
    fireEvent(now(), 'contentSizeChange', 390, height);
    return StyleSheet.flatten(screen.getByText('Aoi').props.style).fontSize;
  }

  test('are poster-sized when both line-ups fit', async () => {
    expect(await sizeOfNamesNeeding(600)).toBe(TYPE.poster.fontSize);
  });

  test("shrink when they don't", async () => {
    expect(await sizeOfNamesNeeding(700)).toBeLessThan(TYPE.poster.fontSize);
  });

  test('stay poster-sized when the header takes room that they can spare', async () => {
    await sizeOfNamesNeeding(600);
    fireEvent(now(), 'layout', { nativeEvent: { layout: { height: 500 } } });
    fireEvent(now(), 'contentSizeChange', 390, 500);
    expect(screen.getByText('Aoi')).toHaveStyle({ fontSize: TYPE.poster.fontSize });
  });
});

describe('moving on', () => {
  test('Next moves on one turn', async () => {
    await open();
    await press('Next');
    expect(now()).toHaveTextContent(/Turn 2/);
  });

  test('a double tap skips no turn', async () => {
    await open();
    await press('Next');
    await press('Next');
    expect(now()).toHaveTextContent(/Turn 2/);
  });

  test('there is a way back a turn', async () => {
    await open();
    await pressSlowly('Next', 'Back a turn');
    expect(now()).toHaveTextContent(/Turn 1/);
  });

  test('the new line-up is announced', async () => {
    const { phone } = await open();
    await press('Next');
    expect(phone.announcements).toContain('Turn 2 of 3. Bell: Chie. Drum: Empty');
  });

  test('the table itself is left unchanged', async () => {
    const { phone } = await open();
    await press('Next');
    expect((await savedData(phone)).tables).toEqual([table]);
  });
});

describe('the end', () => {
  test('the last turn says that it is the last', async () => {
    await open();
    await pressSlowly('Next', 'Next');
    expect(screen.getByText('This is the last turn')).toBeOnTheScreen();
  });

  test('after it, the table can be started again', async () => {
    await open();
    await pressSlowly('Next', 'Next', 'Finish', 'Start again from turn 1');
    expect(now()).toHaveTextContent(/Turn 1/);
  });

  test('finishing too soon can be taken back', async () => {
    await open();
    await pressSlowly('Next', 'Next', 'Finish', 'Back a turn');
    expect(now()).toHaveTextContent(/Turn 3/);
  });

  test('Close leads back to the table', async () => {
    await open();
    await pressSlowly('Next', 'Next', 'Finish', 'Close');
    expect(screen).toHavePathname('/tables/table');
  });
});

describe('the turn', () => {
  test('is remembered after a restart', async () => {
    const { phone } = await open();
    await press('Next');
    await restartApp(phone, at);
    expect(now()).toHaveTextContent(/Turn 2/);
  });

  test('becomes the last one in a table that has since shrunk', async () => {
    const phone = createTestPhone();
    const bookmarks = new Map([[table.id, { turn: 15 }]]);
    await seedStorage(phone.storage, { members, tables: [table], bookmarks });
    await launchApp({ phone, at });
    expect(now()).toHaveTextContent(/Turn 3/);
  });
});

describe('the screen', () => {
  test('is kept awake while the view is shown', async () => {
    const { phone } = await open();
    expect(phone.isKeptAwake).toBe(true);
  });

  test('may sleep again once the view is left', async () => {
    const { phone } = await open();
    await goBack();
    expect(phone.isKeptAwake).toBe(false);
  });
});

describe('a parent with an imported table', () => {
  async function follow(name: string) {
    const { phone } = await launchApp({ tables: [{ ...table, source: 'imported' }], at });
    await press('Choose your child');
    await press(name);
    return phone;
  }

  test('sees when their child is next on', async () => {
    await follow('Dai');
    expect(screen.getByRole('button', { name: 'Dai is on in 2 turns' })).toHaveTextContent(
      /Turn 3, Bell/,
    );
  });

  test('sees the turn after while their child is on', async () => {
    await follow('Aoi');
    expect(screen.getByRole('button', { name: 'Aoi is on now' })).toHaveTextContent(
      /Then: Turn 3, Drum/,
    );
  });

  test('sees when their child has finished', async () => {
    await follow('Ben');
    await press('Next');
    expect(screen.getByText('Ben has no more turns')).toBeOnTheScreen();
  });

  test('finds their child still chosen after a restart', async () => {
    await restartApp(await follow('Chie'), at);
    expect(screen.getByText('Chie is on next')).toBeOnTheScreen();
  });

  test('can stop following', async () => {
    await follow('Chie');
    await pressSlowly('Chie is on next', 'Stop following');
    expect(screen.getByText('Choose your child')).toBeOnTheScreen();
  });
});

test('an organiser can follow a member of their own table', async () => {
  await open();
  await pressSlowly('Follow a member', 'Chie');
  expect(screen.getByText('Chie is on next')).toBeOnTheScreen();
});
