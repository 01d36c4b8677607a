import { aMember, someMembers } from '../../../test/support/builders';
import { entriesOf } from '../../../test/support/roster-reading';
import { MAX_MEMBERS } from '../limits';
import { applyPlan } from './apply';
import { planRoster } from './plan';

const NOW = '2026-07-18T00:00:00.000Z';
const aoi = aMember('Aoi Sato', {
  reading: 'あおい',
  grade: 'E2',
  roles: ['bell'],
  note: 'Asthma',
});

const planOf = (members, ...rows) =>
  planRoster(entriesOf('Name,Reading,Grade,Roles', ...rows).slice(1), members);
const imported = (members, ...rows) =>
  applyPlan(members, planOf(members, ...rows), NOW, () => 'new');

test('a new name is added after the stored members', () => {
  expect(imported([aoi], 'Ben,,J1,drum')).toStrictEqual([
    aoi,
    {
      id: 'new',
      name: 'Ben',
      grade: 'J1',
      roles: ['drum'],
      note: '',
      createdAt: NOW,
      updatedAt: NOW,
    },
  ]);
});

test('a name matches whatever its case, width and spaces', () => {
  expect(planOf([aoi], 'ａｏｉSATO,,E2,bell')).toMatchObject([{ kind: 'unchanged' }]);
});

test('an update names the fields that change', () => {
  expect(planOf([aoi], 'Aoi Sato,あおい,E3,drum')).toMatchObject([{ changed: ['grade', 'roles'] }]);
});

test('an update keeps whatever the list leaves blank or has no column for', () => {
  const resting = { ...aoi, inactive: true };
  expect(imported([resting], 'AOI SATO,,E3,')).toEqual([
    { ...resting, grade: 'E3', updatedAt: NOW },
  ]);
});

test('a grade from the list is not taken back by undoing the new school year', () => {
  const [member] = imported([{ ...aoi, movedUpFor: 2026 }], 'Aoi Sato,,E4,');
  expect(member.movedUpFor).toBeUndefined();
});

test('a list that says nothing new leaves a member the very same value', () => {
  expect(imported([aoi], 'Aoi Sato,あおい,E2,bell')[0]).toBe(aoi);
});

test('a year with no school is not asked about when it fits the stored grade', () => {
  expect(planOf([aoi], 'Aoi Sato,,2年,')).toMatchObject([{ kind: 'unchanged' }]);
});

test('a year with no school is asked about when it differs from the stored grade', () => {
  expect(planOf([aoi], 'Aoi Sato,,3年,')).toMatchObject([
    { questions: [{ kind: 'unclearGrade' }] },
  ]);
});

test('a row that needs an answer changes nothing', () => {
  expect(imported([aoi], 'Aoi Sato,,E3,flute')).toEqual([aoi]);
});

test('past the member limit additions are held back, but updates are not', () => {
  const plan = planOf(someMembers(MAX_MEMBERS - 1), 'Ben,,J1,drum', 'Cho,,J1,drum', 'M01,,J1,');
  expect(plan).toMatchObject([
    { kind: 'add' },
    { questions: [{ kind: 'noRoom' }] },
    { kind: 'update' },
  ]);
});
