import { aMember, aTable } from './builders';
import { aTableFile, aTransferFile } from './files';
import { launchApp } from './launch-app';
import { press, wait } from './person';
import { previewList } from './roster-screen';

const members = [aMember('Aoi'), aMember('Ben'), aMember('Mei', { grade: 'Preschool' })];

/** It has a broken rule, an empty slot, a pair and an absence, so that each shows its controls. */
const table = aTable([{ drum: ['Aoi', 'Mei'] }, { drum: ['Aoi', null] }], {
  members,
  eventDate: '2026-07-18',
  timing: { start: '18:00', minutesPerTurn: 10 },
  rules: {
    minRest: 1,
    forbiddenPairs: [['Aoi', 'Ben']],
    absences: [{ memberId: 'Ben', from: 0, to: 1 }],
  },
});

function at(route: string, ...presses: (string | RegExp)[]) {
  return async () => {
    await launchApp({ members, tables: [table], at: route });
    for (const name of presses) await press(name);
  };
}

function withFile(text: string) {
  return async () => {
    const { phone } = await launchApp({ members, tables: [table] });
    await phone.tapFile(text);
    await wait(100);
  };
}

function withPastedList(...presses: (string | RegExp)[]) {
  return async () => {
    await previewList(['Chie\t3年\tbell', 'Dai\t2年\tbell']);
    for (const name of presses) await press(name);
  };
}

/** How to open each screen and sheet. A new one gets a line here. */
export const EVERY_SCREEN = Object.entries({
  'the empty app': () => launchApp(),
  Tables: at('/'),
  'Sort and filter': at('/', 'Sort and filter'),
  "a card's menu": at('/', /^Actions for/),
  Members: at('/members'),
  'New member': at('/members/new'),
  'Edit member': at('/members/Aoi'),
  'Add many': at('/members/add-many'),
  'the preview of a list': withPastedList(),
  'a row of a list': withPastedList(/^Edit: Chie/),
  'Set many at once': withPastedList('Set many at once'),
  'New school year': at('/members/school-year'),
  'the moved-up members': at('/members/school-year', 'Starts E1', /^Move up/),
  'Rule setup, unfolded': at(
    '/tables/table/rules',
    'Forbidden pairs',
    'Times',
    'Who is away',
    'Balance with',
  ),
  'Members taking part': at('/tables/new', 'Members taking part'),
  'Add a pair': at('/tables/new', 'Forbidden pairs', 'Add a pair'),
  'Add an absence': at('/tables/new', 'Who is away', 'Add an absence'),
  'Choose tables': at('/tables/new', 'Balance with', 'Choose tables'),
  'the remedies': at('/tables/new', /will stay empty/),
  'Table detail': at('/tables/table'),
  'the empty slots': at('/tables/table', /^1 empty slot/),
  "a table's menu": at('/tables/table', 'More'),
  'Table edit': at('/tables/table/edit'),
  'the picker': at('/tables/table/edit', /drum, Aoi/),
  'Swap turns': at('/tables/table/edit', /drum, Mei/, 'Swap turns'),
  "a turn's place": at('/tables/table/edit', 'Add a place'),
  Share: at('/tables/table/share'),
  Statistics: at('/tables/table/statistics'),
  'Whole table': at('/tables/table/overview'),
  'the choice of a member': at('/tables/table/placement'),
  'Member placement': at('/tables/table/placement?member=Aoi'),
  'Now and next': at('/tables/table/now'),
  'Someone left': at('/tables/table/left'),
  'Someone arrived': at('/tables/table/arrived'),
  'the changes to approve': at('/tables/table/left', 'Aoi'),
  'the approved changes': at('/tables/table/left', 'Aoi', 'Approve'),
  Settings: at('/settings'),
  'the import of a table': withFile(aTableFile(table)),
  'the import of all data': withFile(aTransferFile()),
  'a refused file': withFile('Not ours'),
});
