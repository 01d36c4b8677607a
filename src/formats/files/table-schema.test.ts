import { aMember, aTable } from '../../../test/support/builders';
import { tableSchema } from './table-schema';

const LINE_UPS = [{ drum: ['Aoi'] }, { drum: ['Ben'] }];
const table = aTable(LINE_UPS);
const [aoi] = table.memberSnapshot;

const withRules = (rules: object) => aTable(LINE_UPS, { rules });

test.each([
  ['a title longer than the form allows', { ...table, title: '祭'.repeat(500) }],
  [
    'a time with an offset and no milliseconds',
    { ...table, updatedAt: '2026-07-18T09:00:00+09:00' },
  ],
  ['a leap day', { ...table, eventDate: '2028-02-29' }],
  ['a pair with someone who takes no part', withRules({ forbiddenPairs: [['Aoi', 'Cho']] })],
  ['a slot added by hand', aTable([{ drum: ['Aoi'] }, { drum: ['Aoi', 'Ben'], bell: [null] }])],
])('a table with %s is read as it is', (_what, sound) => {
  expect(tableSchema.parse(sound)).toEqual(sound);
});

test.each([
  ['a blank title', { ...table, title: ' ' }],
  ['an impossible day', { ...table, eventDate: '2026-02-30' }],
  ['a time that is not one', { ...table, updatedAt: 'yesterday' }],
  ['an offset of 25 hours', { ...table, updatedAt: '2026-07-18T09:00+2500' }],
  ['a start at 25:00', { ...table, timing: { start: '25:00', minutesPerTurn: 10 } }],
  ['an id that a route would misread', { ...table, id: '50%/a' }],
  ["the id of the new table's route", { ...table, id: 'new' }],
  ['six turns of rest', withRules({ minRest: 6 })],
  ['nobody required', withRules({ required: { bell: 0, drum: 0, largeDrum: 0 } })],
  ['fewer turns than its rules say', withRules({ turnCount: 3 })],
  ['its turns out of order', { ...table, turns: [...table.turns].reverse() }],
  ['a member paired with themselves', withRules({ forbiddenPairs: [['Aoi', 'Aoi']] })],
  [
    'an absence that runs backwards',
    withRules({ absences: [{ memberId: 'Aoi', from: 1, to: 0 }] }),
  ],
  ['a participant listed twice', withRules({ memberIds: ['Aoi', 'Ben', 'Aoi'] })],
  ['an unknown participant', withRules({ memberIds: ['Aoi', 'Ben', 'Cho'] })],
  ['an unknown member in a slot', aTable(LINE_UPS, { members: [aMember('Aoi')] })],
  ['someone twice in the snapshot', { ...table, memberSnapshot: [...table.memberSnapshot, aoi] }],
  ['someone twice in a turn', aTable([{ drum: ['Aoi'], bell: ['Aoi'] }])],
  ['33 slots in a turn', aTable([{ drum: ['Aoi'] }, { drum: new Array(33).fill(null) }])],
])('a table with %s is refused', (_what, unsound) => {
  expect(tableSchema.safeParse(unsound).success).toBe(false);
});

test.each([
  ['2026-07-18T09:00:00.000+0900', '2026-07-18T09:00:00.000+09:00'],
  ['2026-07-18T09:00-0330', '2026-07-18T09:00:00-03:30'],
  ['2026-07-18T09:00+09:00', '2026-07-18T09:00:00+09:00'],
  ['2026-07-18T09:00Z', '2026-07-18T09:00:00Z'],
])('the time %s is read as %s', (updatedAt, inFull) => {
  expect(tableSchema.parse({ ...table, updatedAt }).updatedAt).toBe(inFull);
});

test('resting and hasViolations are not taken from the file', () => {
  const turns = table.turns.map((turn) => ({ ...turn, resting: ['nobody'] }));
  expect(tableSchema.parse({ ...table, turns, hasViolations: true })).toEqual(table);
});

test('turns counted from 1 are renumbered', () => {
  const turns = table.turns.map((turn) => ({ ...turn, index: turn.index + 1 }));
  expect(tableSchema.parse({ ...table, turns })).toEqual(table);
});

test('someone who holds a slot counts as taking part', () => {
  expect(tableSchema.parse(withRules({ memberIds: ['Aoi'] }))).toEqual(table);
});

test('someone who takes no part is left out of the snapshot', () => {
  const memberSnapshot = [...table.memberSnapshot, aMember('Cho')];
  expect(tableSchema.parse({ ...table, memberSnapshot })).toEqual(table);
});

test('a note in a snapshot is dropped, so that sharing the table again never passes it on', () => {
  const memberSnapshot = table.memberSnapshot.map((person) => ({ ...person, note: 'Asthma' }));
  expect(tableSchema.parse({ ...table, memberSnapshot })).toEqual(table);
});
