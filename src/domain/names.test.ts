import { aMember } from '../../test/support/builders';
import { lengthOf, nameKey, searchPeople, sortPeople } from './names';

const namesOf = (people) => people.map(({ name }) => name);

test('a character outside the basic plane counts once', () => {
  expect(lengthOf('𠮷田')).toBe(2);
});

test.each([
  ['case', 'Ann Lee', 'ann lee'],
  ['spaces', '山田　太郎', '山田太郎'],
  ['width', 'ﾔﾏﾀﾞ Ａ', 'ヤマダ A'],
])('names are the same whatever their %s', (_difference, one, other) => {
  expect(nameKey(one)).toBe(nameKey(other));
});

test('a search in katakana finds a reading in hiragana', () => {
  const people = [aMember('山田 太郎', { reading: 'やまだ たろう' }), aMember('佐藤 花')];
  expect(namesOf(searchPeople(people, 'ﾀﾞタロ'))).toEqual(['山田 太郎']);
});

test('people sort by grade, then by reading', () => {
  const people = [
    aMember('阿部', { grade: 'Adult', reading: 'あべ' }),
    aMember('佐藤', { grade: 'E1', reading: 'さとう' }),
    aMember('青木', { grade: 'E1', reading: 'アオキ' }),
  ];
  expect(namesOf(sortPeople(people))).toEqual(['青木', '佐藤', '阿部']);
});
