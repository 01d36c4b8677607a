import { aMember, someMembers, someRules } from '../../../test/support/builders';
import { findRemedies } from './remedies';

function changesFor(members, rules, leftOut = []) {
  const memberIds = members.map(({ id }) => id);
  const all = someRules({ turnCount: 12, memberIds, ...rules });
  return findRemedies([...members, ...leftOut], all).map(({ change }) => change);
}

const drums = (drum: number) => ({ bell: 0, drum, largeDrum: 0 });

test('rest is cut no further than it takes', () => {
  const changes = changesFor(someMembers(3), { required: drums(1), minRest: 4 });
  expect(changes).toEqual([{ kind: 'lessRest', minRest: 2 }]);
});

test('giving up rest also lifts a limit of one turn in a row', () => {
  const changes = changesFor(someMembers(3), { required: drums(2), minRest: 1, maxConsecutive: 1 });
  expect(changes).toContainEqual({ kind: 'moreInARow', maxConsecutive: 2 });
});

test('only as many left-out members are included as it takes', () => {
  const leftOut = ['Ben', 'Chie', 'Dai'].map((name) => aMember(name));
  const changes = changesFor(someMembers(2), { required: drums(2), minRest: 1 }, leftOut);
  expect(changes[0]).toEqual({ kind: 'include', memberIds: ['Ben', 'Chie'] });
});

test('a left-out member without the skill is passed over', () => {
  const leftOut = [
    aMember('Aoi', { roles: ['bell'] }),
    ...['Ben', 'Chie', 'Dai'].map((name) => aMember(name)),
  ];
  const changes = changesFor(someMembers(2), { required: drums(2), minRest: 1 }, leftOut);
  expect(changes[0]).toEqual({ kind: 'include', memberIds: ['Ben', 'Chie'] });
});

test('an active member is included before an inactive one', () => {
  const leftOut = [aMember('Aoi', { inactive: true }), aMember('Ben')];
  const changes = changesFor(someMembers(3), { required: drums(2), minRest: 1 }, leftOut);
  expect(changes[0]).toEqual({ kind: 'include', memberIds: ['Ben'] });
});

describe('doing without the large drum', () => {
  const rules = { required: { bell: 0, drum: 1, largeDrum: 1 }, minRest: 1 };
  const drummers = someMembers(2, { roles: ['drum'] });
  const silence = { kind: 'fewer', role: 'largeDrum', count: 0 };

  test('is offered when nobody plays it', () => {
    expect(changesFor(drummers, rules)).toEqual([silence]);
  });

  test("isn't offered when somebody does", () => {
    expect(changesFor([...drummers, aMember('Aoi')], rules)).not.toContainEqual(silence);
  });

  test("isn't offered when it is the only role", () => {
    expect(changesFor(drummers, { required: { bell: 0, drum: 0, largeDrum: 1 } })).toEqual([]);
  });
});
