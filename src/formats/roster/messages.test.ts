import { entriesOf, read } from '../../../test/support/roster-reading';

const TARO = '山田太郎/E3/bell';
const HANA = '髙橋花/J1/drum';

const namesIn = (...lines: string[]) =>
  entriesOf(...lines)
    .filter(({ leftOut }) => !leftOut)
    .map(({ name }) => name);

test.each([
  '山田太郎 小3 鉦',
  '山田太郎　小学３年生　かね',
  '山田太郎 小学 3年 鉦',
  '山田太郎（小3）鉦',
  '山田太郎(小3・鉦)',
  '山田太郎/小3/鉦',
  '山田太郎・小3・鉦',
  '山田太郎：小3、鉦',
  '山田太郎 - 小3 - 鉦',
  '山田太郎小3鉦',
  '小3 山田太郎 鉦',
  '山田太郎くん 小3 鉦です😊',
  '山田太郎 小3 鉦 090-1111-2222',
  '山田太郎 男 小3 鉦',
  '山田太郎 桜小学校 3年 鉦',
  '山田太郎 小3 鉦 よろしくお願いします！',
  '山田太郎 小3 鉦でお願いします',
  '12:30\t山田ママ\t山田太郎 小3 鉦',
  '山田太郎です。小3、鉦です。',
  '名前：山田太郎 学年：小3 担当：鉦',
])('%s is one member', (line) => {
  expect(read(line)).toEqual([TARO]);
});

test.each(['1. ', '１．', '1)', '(1) ', '5 ', '①', '・', '- ', '● ', '✅', 'No.12 ', '1:', '1️⃣'])(
  '%j before a name is not part of it',
  (bullet) => {
    expect(read(`${bullet}山田太郎 小3 鉦`)).toEqual([TARO]);
  },
);

test('greetings around the list are left out', () => {
  const rows = read(
    '皆さん、お疲れさまです。',
    '今年のメンバー',
    '山田太郎 小3 鉦',
    '',
    '以上、よろしくお願いします🙏',
  );
  expect(rows).toEqual([TARO]);
});

test('a request that names the fields is not taken for headings', () => {
  expect(read('名前、学年、担当を教えてください', '山田太郎 小3 鉦、太鼓')).toEqual([
    '山田太郎/E3/bell+drum',
  ]);
});

test('commas between roles do not make a message a table', () => {
  expect(read('山田太郎 小3 鉦、太鼓', '髙橋花 中1 太鼓、大太鼓')).toEqual([
    '山田太郎/E3/bell+drum',
    '髙橋花/J1/drum+largeDrum',
  ]);
});

test('values of several words are read whole', () => {
  expect(read('Ann Lee junior high 2 large drum and bell')).toEqual(['Ann Lee/J2/bell+largeDrum']);
});

test.each([
  '山田　さくら',
  '田中 一',
  '中 一郎',
  '高 花子',
  '小林 大',
  '金子 かね子',
  'ジョン・スミス',
  'Ann Bell',
  'Kane Smith',
  "Mary-Jo O'Neil",
])('%s is a name and nothing else', (name) => {
  expect(entriesOf(name)).toMatchObject([{ name, reading: '', grade: null, roles: [] }]);
});

test('a year typed straight after 田中 leaves the name whole', () => {
  expect(namesIn('田中3年 鉦')).toEqual(['田中']);
});

test.each(['山田 太郎 やまだ たろう', '山田 太郎（やまだ たろう）'])('%s has a reading', (name) => {
  expect(read(`${name} 小3 鉦`)).toEqual(['山田 太郎/やまだ たろう/E3/bell']);
});

test('a bare list of names asks for grades and roles', () => {
  expect(read('山田太郎', '髙橋花')).toEqual(['1? noGrade noRoles', '2? noGrade noRoles']);
});

test.each(['山田太郎、髙橋花、佐藤結衣', '山田、髙橋、佐藤', '山田、髙橋', '山田太郎・髙橋花'])(
  '%s is several names',
  (line) => {
    expect(namesIn(line)).toEqual(line.split(/[、・]/));
  },
);

test('several people on a line keep their own grades', () => {
  expect(read('鉦：山田太郎（小3）、髙橋花（中1）')).toEqual([TARO, '髙橋花/J1/bell']);
});

test('a line that starts with a grade gives it to everyone on it', () => {
  expect(read('【鉦】', '小3：山田太郎、佐藤結衣')).toEqual([TARO, '佐藤結衣/E3/bell']);
});

test('a heading gives its role to the people under it', () => {
  expect(read('【鉦】', '山田太郎 小3', '■太鼓（1名）', '髙橋花 中1')).toEqual([TARO, HANA]);
});

test('a heading that is not understood ends the one before it', () => {
  expect(read('【鉦】', '山田太郎 小3', '【笛】', '髙橋花 中1')).toEqual([TARO, '4? noRoles']);
});

test("a line with the heading's bullet ends it", () => {
  expect(read('■鉦', '山田太郎 小3', '■見守り', '髙橋花 中1')).toContain('4? noRoles');
});

test('a line that says nothing known, after a gap, ends a heading', () => {
  expect(read('小3', '山田太郎 鉦', '', 'お手伝い', '髙橋花 太鼓')).toContain('5? noGrade');
});

test('roles typed as column headings are not given to everyone', () => {
  expect(read('氏名 学年 鉦 太鼓', '山田太郎 小3 ○')).toEqual(['2? noRoles']);
});

test('details on lines of their own belong to the name above', () => {
  const rows = read(
    '名前：山田太郎',
    '学年：小3',
    '担当：鉦',
    '',
    '名前：髙橋花',
    '学年：中1',
    '担当：太鼓',
  );
  expect(rows).toEqual([TARO, HANA]);
});

test.each([
  ['山田太郎 小3 笛', 'unclearRoles'],
  ['山田太郎 小3 鉦・笛', 'unclearRoles'],
  ['山田太郎 小3 鉦 ○ 太鼓 ×', 'unclearRoles'],
  ['山田太郎 小3 太鼓 できません', 'unclearRoles'],
  ['山田太郎 小3 鉦、太鼓も少し叩けます', 'unclearRoles'],
  ['山田太郎 小3 小4 鉦', 'unclearGrade'],
  ['山田太郎 佐藤結衣 小3 鉦', 'oddName'],
  ['山田太郎 笛 小3 鉦', 'oddName'],
])('%s raises %s', (line, question) => {
  expect(read(line)).toEqual([`1? ${question}`]);
});
