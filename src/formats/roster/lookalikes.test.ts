import { read } from '../../../test/support/roster-reading';

const TARO = '山田 太郎/E3/bell';
const TARO_READ = '山田 太郎/やまだ たろう/E3/bell';

describe('a column that only looks useful is ignored', () => {
  test.each([
    ["a guardian's reading", '氏名,学年,担当,保護者,ふりがな', '山田 太郎,小3,鉦,花子,はなこ'],
    ['a wish beside a skill', '氏名,学年,できる楽器,やってみたい楽器', '山田 太郎,小3,鉦,太鼓'],
    [
      'a question that mentions a role',
      '氏名,学年,希望楽器,太鼓の練習に来ますか',
      '山田 太郎,小3,鉦,はい',
    ],
    ['years of experience before the grade', '', '山田 太郎,4年,小3,鉦'],
    ['a yes or no where a reading could be', '', '山田 太郎,あり,小3,鉦'],
  ])('%s', (_, headings, row) => {
    expect(read(headings, row)).toEqual([TARO]);
  });

  test.each([
    ['years of experience', '氏名,お囃子歴,担当', '山田 太郎,5年,鉦'],
    ['who comes along', '氏名,学年,付き添い,担当', '山田 太郎,,保護者,鉦'],
  ])('%s, even when the grade is missing', (_, headings, row) => {
    expect(read(headings, row)).toEqual(['2? noGrade']);
  });

  test('what to bring, even when the roles are missing', () => {
    expect(read('氏名,学年,持ち物', '山田 太郎,小3,太鼓')).toEqual(['2? noRoles']);
  });

  test("a column about siblings, before the member's own reading", () => {
    expect(read('氏名,学年,担当,兄弟,ふりがな', '山田 太郎,小3,鉦,あり,やまだ たろう')).toEqual([
      TARO_READ,
    ]);
  });

  test("a name under the guardian's merged heading", () => {
    expect(
      read('保護者,,参加者,,', '氏名,電話,氏名,学年,担当', '山田 花子,090,山田 太郎,小3,鉦'),
    ).toEqual([TARO]);
  });

  test("marks under last year's merged heading", () => {
    expect(read('氏名,学年,昨年,,今年,', ',,鉦,太鼓,鉦,太鼓', '山田 太郎,小3,,○,○,')).toEqual([
      TARO,
    ]);
  });
});

describe('whose names a column holds is asked', () => {
  test.each([
    ['with two columns of names and no headings', '', '山田 花子,山田 太郎,小3,鉦'],
    [
      'with two headings for names',
      'お名前,お子様のお名前,学年,担当',
      '山田 花子,山田 太郎,小3,鉦',
    ],
    ['with kana well ahead of the kanji', '', 'やまだ たろう,小3,鉦,山田 花子'],
    ['with readings and no names', 'ふりがな,学年,担当', 'やまだ たろう,小3,鉦'],
  ])('%s', (_, headings, row) => {
    expect(read(headings, row)).toEqual(['2? whichName']);
  });
});

describe("a member's row is not left out", () => {
  test('for words that could be headings', () => {
    expect(read('氏名,学年,区分,担当', '山田 太郎,,子供,鉦')).toEqual(['2? noGrade']);
  });

  test('for labels before its values', () => {
    expect(read('名前：山田 太郎、学年：小3、担当：鉦')).toEqual([TARO]);
  });

  test('for a name that could be a title', () => {
    expect(read('氏名,学年,担当', '田中 令和,5,鉦')).toEqual(['田中 令和/E5/bell']);
  });
});

describe('a second role after a comma with no quotes', () => {
  test('is put back where it makes the row too wide', () => {
    expect(read('氏名,担当,学年,備考', '山田 太郎,鉦,太鼓,小3,')).toEqual([
      '山田 太郎/E3/bell+drum',
    ]);
  });

  test('is asked about where it could be a note', () => {
    expect(read('氏名,学年,担当,備考', '山田 太郎,小3,鉦,太鼓')).toEqual(['2? unclearRoles']);
  });
});

test.each(['1. 山田 太郎', '・山田 太郎', '山田 太郎くん'])(
  '%s before a comma gives the bare name',
  (name) => {
    expect(read(`${name}、小3、鉦`)).toEqual([TARO]);
  },
);

test.each(['-', '0', '#N/A'])('%s is no reading', (reading) => {
  expect(read('氏名,ふりがな,学年,担当', `山田 太郎,${reading},小3,鉦`)).toEqual([TARO]);
});

test('with no headings, the reading may stand apart from the name', () => {
  expect(read('山田 太郎,小3,鉦,やまだ たろう')).toEqual([TARO_READ]);
});

test('with no headings, notes ahead of the names are not taken for them', () => {
  expect(read('午後から,山田 太郎,小3,鉦', ',髙橋 花,中1,太鼓', ',山﨑 蓮,中2,太鼓')).toContain(
    TARO,
  );
});

test('a reading in the row above the name is not a second person', () => {
  expect(read('ふりがな,学年,担当', '氏名,,', 'やまだ たろう,小3,鉦', '山田 太郎,,')).toEqual([
    TARO_READ,
  ]);
});

test('a title that mentions ふりがな does not make a name in kana a reading', () => {
  expect(read('ふりがな順', '氏名,学年,担当', 'はな,小1,鉦', '山田 太郎,小3,鉦')).toEqual([
    'はな/E1/bell',
    TARO,
  ]);
});

test('大 under 太鼓 is the large drum', () => {
  expect(read('氏名,学年,太鼓,', ',,小,大', '山田 太郎,小3,,○')).toEqual([
    '山田 太郎/E3/largeDrum',
  ]);
});

test('two children in one cell are asked about', () => {
  expect(read('氏名,学年,担当', '山田 太郎、次郎,小3,鉦')).toEqual(['2? oddName']);
});

test('a year that the school lacks is asked about', () => {
  expect(read('氏名,学校,学年,担当', '山田 太郎,桜中学校,5,鉦')).toEqual(['2? unclearGrade']);
});
