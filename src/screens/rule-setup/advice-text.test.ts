import { aMember, someMembers, someRules } from '../../../test/support/builders';
import { diagnose } from '../../assigner/advice/diagnose';
import { STRINGS } from '../../i18n/strings';
import { causeTexts } from './advice-text';

function causes(candidates, changes, t = STRINGS.en) {
  const rules = someRules({ turnCount: 12, memberIds: candidates.map(({ id }) => id), ...changes });
  return causeTexts(diagnose(candidates, rules), { candidates, rules }, t);
}

const oneEach = { bell: 1, drum: 1, largeDrum: 1 };
const twoDrums = { bell: 0, drum: 2, largeDrum: 0 };

test('roles that share their players are counted together', () => {
  const drummers = ['Aoi', 'Ben', 'Chie'].map((name) =>
    aMember(name, { roles: ['drum', 'largeDrum'] }),
  );
  const members = [...drummers, ...someMembers(5, { roles: ['bell'] })];
  expect(causes(members, { required: oneEach, minRest: 1 })).toEqual([
    "With 1 turn's rest, drum and large drum together take 4 players. You have 3.",
  ]);
});

test('at no rest, the limit on turns in a row is the reason', () => {
  expect(causes(someMembers(2), { required: twoDrums, maxConsecutive: 2 })).toEqual([
    'With at most 2 turns in a row, drum takes 3 players. You have 2.',
  ]);
});

test('a table of one turn gives no rest as its reason', () => {
  expect(causes(someMembers(1), { required: twoDrums, minRest: 3, turnCount: 1 })).toEqual([
    'In each turn, drum takes 2 players. You have 1.',
  ]);
});

describe('with someone away', () => {
  const rules = {
    required: twoDrums,
    minRest: 1,
    absences: [{ memberId: 'M01', from: 8, to: 11 }],
  };

  test('the turns that fall short are named', () => {
    expect(causes(someMembers(4), rules)).toEqual([
      'With people away, drum takes 1 more player during turns 9–12.',
    ]);
  });

  test('a group that is too small anyway is told that first', () => {
    expect(causes(someMembers(3), rules)).toEqual([
      "With 1 turn's rest, drum takes 4 players. You have 3.",
    ]);
  });
});

test('the parts make a whole sentence in Japanese too', () => {
  expect(causes(someMembers(5), { required: oneEach, minRest: 1 }, STRINGS.ja)).toEqual([
    '休みが1回だと、全体で6人必要です。今は5人です。',
  ]);
});
