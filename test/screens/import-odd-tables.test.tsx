import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { aMember, aTable } from '../support/builders';
import { aTableFile, readText } from '../support/files';
import { launchApp } from '../support/launch-app';

// The app would never make these tables, but the reader lets them in.

const withNobody = aTable([{ drum: [null] }]);

const withLooseEnds = aTable([{ drum: ['__proto__'] }, {}], {
  members: [aMember('__proto__', { roles: ['bell'] }), aMember('two\nlines')],
  eventDate: '0001-01-01',
  turns: [
    {
      index: 0,
      slots: [
        { role: 'drum', memberId: '__proto__' },
        { role: 'bell', memberId: null, pinned: true },
      ],
    },
    { index: 1, slots: [], label: '' },
  ],
  proof: { fullest: true, fairest: true },
  rules: {
    forbiddenPairs: [['stranger', '__proto__']],
    absences: [
      { memberId: 'stranger', from: 0, to: 0 },
      { memberId: '__proto__', from: 9, to: 60 },
    ],
    balanceWith: [
      {
        tableId: 'table',
        title: 'Itself',
        tallies: [{ memberId: 'two\nlines', played: 9, present: 0 }],
      },
    ],
  },
});

const paths = readdirSync('src/app/tables/[id]').map((file) =>
  `/tables/table/${file}`.replace(/(\/index)?\.tsx$/, ''),
);

describe.each([
  ['nobody in it', withNobody],
  ['loose ends', withLooseEnds],
])('a table with %s', (_what, odd) => {
  test.each(paths)('is shown at %s', async (at) => {
    await launchApp({ at, tables: [readText(aTableFile(odd)).file.table] });
    expect(screen).toHavePathname(at);
    expect(screen.queryByText("This screen couldn't be shown")).toBeNull();
  });
});
