import { aMember } from '../../../test/support/builders';
import { entriesOf, summarise } from '../../../test/support/roster-reading';
import { answerSchool, fillGaps } from './answers';
import { planRoster } from './plan';

const filled = (line: string, members = []) =>
  summarise(fillGaps(planRoster(entriesOf(line), members), { grade: 'J2', roles: ['drum'] }));

describe('setting many rows', () => {
  test.each([
    ['fills a bare name', 'Aoi', ['Aoi/J2/drum']],
    ["keeps the list's grade", 'Aoi E3', ['Aoi/E3/drum']],
    ["keeps the list's roles", 'Aoi bell', ['Aoi/J2/bell']],
    ['settles a year that the grade fits', 'Aoi 2年 bell', ['Aoi/J2/bell']],
    ["leaves a year that the grade doesn't fit", 'Aoi 3年 bell', []],
    ['leaves a role that was not understood', 'Aoi E3 flute', []],
  ])('%s', (_, line, expected) => {
    expect(filled(line)).toEqual(expected);
  });

  test('leaves a stored member alone', () => {
    expect(filled('Aoi', [aMember('Aoi')])).toEqual([]);
  });
});

test('choosing a school gives each row its own year there', () => {
  const plan = planRoster(entriesOf('Aoi 1年 bell', 'Ben 3年 bell'), []);
  expect(plan.map((step) => answerSchool(step, 'J').grade)).toEqual(['J1', 'J3']);
});
