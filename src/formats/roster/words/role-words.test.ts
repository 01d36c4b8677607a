import { ROLES } from '../../../domain/roles';
import { readRoles } from './role-words';

const SPELLINGS = {
  bell: '鉦|鐘|かね|カネ|ｶﾈ|摺鉦|すり鉦|当たり鉦|チャンチキ|鉦（かね）|鉦のみ|Bell|kane',
  drum: '太鼓|たいこ|ﾀｲｺ|小太鼓|こだいこ|締太鼓|締め太鼓|附締太鼓|附締|太鼓（小）|Drums|small drum|shime-daiko|taiko',
  largeDrum:
    '大太鼓|おおだいこ|ｵｵﾀﾞｲｺ|大だいこ|太鼓（大）|大胴|長胴太鼓|Large drum|largeDrum|big drum|odaiko|Ō-daiko',
};

describe.each(Object.entries(SPELLINGS))('%s', (role, spellings) => {
  test.each(spellings.split('|'))('is what %s means', (text) => {
    expect(readRoles(text)).toEqual({ roles: [role], understood: true });
  });
});

test.each([
  '鉦・太鼓',
  '太鼓、鉦',
  '鉦／太鼓',
  '鉦　太鼓',
  '鉦と太鼓',
  '鉦太鼓',
  'Bell & drum',
  'bell and drum;',
])('%s is two roles', (text) => {
  expect(readRoles(text)).toEqual({ roles: ['bell', 'drum'], understood: true });
});

test.each(['全部', 'すべて', 'なんでもOK', 'All'])('%s is every role', (text) => {
  expect(readRoles(text)).toEqual({ roles: ROLES, understood: true });
});

test.each([
  '笛',
  '鉦・笛',
  '太鼓以外',
  '太鼓（練習中）',
  '太鼓×',
  '太鼓？',
  '大鼓',
  '両方',
  '中太鼓',
  '大・小太鼓',
  'no drum',
])('%s is not understood', (text) => {
  expect(readRoles(text).understood).toBe(false);
});
