import { aMember, aTable } from '../../test/support/builders';
import { toBalancedTable } from './fair-share';
import { standsOut, statisticsOf } from './statistics';

const bells = (...names) => names.map((name) => ({ bell: [name] }));
const deviations = (statistics) => statistics.members.map(({ deviation }) => deviation);

test('counts roles, total and rests', () => {
  const table = aTable([{ bell: ['Aoi'] }, { drum: ['Aoi'] }, { bell: ['Ben'] }]);
  expect(statisticsOf(table).members[0]).toMatchObject({
    byRole: { bell: 1, drum: 1, largeDrum: 0 },
    total: 2,
    rests: 1,
  });
});

test('the mean leaves out empty slots', () => {
  expect(statisticsOf(aTable(bells('Aoi', 'Ben', 'Aoi', null))).mean).toBe(1.5);
});

test('the spread includes someone who never plays', () => {
  const table = aTable(bells('Aoi', 'Aoi'), { members: [aMember('Aoi'), aMember('Ben')] });
  expect(statisticsOf(table).spread).toBe(2);
});

test('a fair share follows time present', () => {
  const absences = [{ memberId: 'Ben', from: 3, to: 5 }];
  const table = aTable(bells('Aoi', 'Ben', 'Ben', 'Aoi', 'Aoi', 'Aoi'), { rules: { absences } });
  expect(deviations(statisticsOf(table))).toEqual([0, 0]);
});

test('a turn away is not a rest', () => {
  const absences = [{ memberId: 'Aoi', from: 2, to: 2 }];
  const table = aTable(bells('Aoi', 'Ben', 'Ben'), { rules: { absences } });
  expect(statisticsOf(table).members[0]).toMatchObject({ rests: 1, away: 1 });
});

test('combined counts add the other tables', () => {
  const dayOne = toBalancedTable(aTable(bells('Aoi', 'Aoi', 'Ben')));
  const dayTwo = aTable(bells('Aoi', 'Ben', 'Ben'));
  expect(statisticsOf(dayTwo, [dayOne]).members.map(({ total }) => total)).toEqual([3, 3]);
});

test('combined shares are the same from either table, even if someone plays while away', () => {
  const absences = [{ memberId: 'Aoi', from: 0, to: 0 }];
  const dayOne = aTable(bells('Aoi', 'Ben'), { rules: { absences } });
  const dayTwo = aTable(bells('Aoi', 'Ben'));
  expect(deviations(statisticsOf(dayOne, [toBalancedTable(dayTwo)]))).toEqual(
    deviations(statisticsOf(dayTwo, [toBalancedTable(dayOne)])),
  );
});

test('exactly one turn from the mean does not stand out', () => {
  const { members } = statisticsOf(aTable(bells('Aoi', 'Aoi', 'Aoi', 'Ben')));
  expect(members.map(standsOut)).toEqual([false, false]);
});

test('more than one turn from the mean stands out, on either side', () => {
  const { members } = statisticsOf(aTable(bells('Aoi', 'Aoi', 'Aoi', 'Aoi', 'Ben')));
  expect(members.map(standsOut)).toEqual([true, true]);
});

test('a table whose members have all gone has a mean and a spread of 0', () => {
  expect(statisticsOf(aTable(bells(null)))).toMatchObject({ mean: 0, spread: 0 });
});
