import { aMember, aTable } from '../../../test/support/builders';
import { pinSlot } from '../../domain/edits';
import { toBalancedTable } from '../../domain/fair-share';
import { fairnessReport } from './fairness-report';

const proof = { fullest: true, fairest: true };
const reasonsIn = (table) => fairnessReport(table, [], 'thisTable').reasons;

const BELL_PLAYERS = ['Ben', 'Chie', 'Dai', 'Emi'];
const oneDrummer = aTable(
  BELL_PLAYERS.map((name) => ({ bell: [name], drum: ['Aoi'] })),
  {
    members: [aMember('Aoi'), ...BELL_PLAYERS.map((name) => aMember(name, { roles: ['bell'] }))],
    proof,
  },
);

test('a scarce skill explains playing more', () => {
  expect(reasonsIn(oneDrummer).get('Aoi')).toMatchObject({
    kind: 'fewPlayers',
    roles: ['drum'],
    players: 1,
  });
});

test('those who do not stand out get no reason', () => {
  expect([...reasonsIn(oneDrummer).keys()]).toEqual(['Aoi']);
});

test('a table without a proof gives no reasons', () => {
  expect(reasonsIn({ ...oneDrummer, proof: undefined }).size).toBe(0);
});

test('a role with too few slots explains playing less', () => {
  const members = [aMember('Aoi'), aMember('Ben', { roles: ['bell'] })];
  const table = aTable(Array(4).fill({ drum: ['Aoi'] }), { members, proof });
  expect(reasonsIn(table).get('Ben')).toEqual({
    kind: 'fewSlots',
    roles: ['bell'],
    players: 1,
    slots: 0,
  });
});

test('pins explain playing more', () => {
  const table = aTable(Array(3).fill({ drum: ['Aoi'] }), {
    members: [aMember('Aoi'), aMember('Ben')],
  });
  const pinned = [0, 1, 2].reduce((sofar, turn) => pinSlot(sofar, { turn, slot: 0 }), table);
  expect(reasonsIn({ ...pinned, proof }).get('Aoi')).toEqual({ kind: 'pinned' });
});

describe('a table balanced with another', () => {
  const dayOne = aTable([{ bell: ['Aoi'] }, { bell: ['Ben'] }], { id: 'one' });
  const dayTwo = aTable([{ bell: ['Aoi'] }, { bell: ['Ben'] }], {
    rules: { balanceWith: [toBalancedTable(dayOne)] },
    proof,
  });

  test('keeps its claim while the other is unchanged', () => {
    expect(fairnessReport(dayTwo, [dayOne], 'combined').isFairest).toBe(true);
  });

  test('loses its claim when the other is edited', () => {
    const edited = aTable([{ bell: ['Aoi'] }, { bell: ['Aoi'] }], { id: 'one' });
    expect(fairnessReport(dayTwo, [edited], 'combined').isFairest).toBe(false);
  });

  test('still counts the other when it is not on this phone', () => {
    expect(fairnessReport(dayTwo, [], 'combined').mean).toBe(2);
  });
});
