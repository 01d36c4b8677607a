import { read } from '../../../test/support/roster-reading';

const HEADINGS = '氏名,学年,担当';
const TARO = '山田 太郎/E3/bell';
const TARO_READ = '山田 太郎/やまだ たろう/E3/bell';
const HANA = '髙橋 花/J1/drum';

describe('columns', () => {
  test.each([
    ['in any order', '担当,氏名,学年', '鉦,山田 太郎,小3'],
    [
      "beside a guardian's name",
      '保護者氏名,児童氏名,電話,学年,担当',
      '山田 花子,山田 太郎,090-1111-2222,小3,鉦',
    ],
    ["beside last year's", '氏名,昨年の学年,学年,昨年の担当,担当', '山田 太郎,小2,小3,太鼓,鉦'],
    ['beside a look-alike', '氏名,学年,担当地区,担当', '山田 太郎,小3,本町,鉦'],
    ['beside a question about a role', '氏名,学年,担当,太鼓の経験', '山田 太郎,小3,鉦,あり'],
    [
      "beside a guardian's name under the same heading",
      '氏名,学年,担当,氏名',
      '山田 太郎,小3,鉦,山田 花子',
    ],
    ['with the school before the year', '氏名,学校・学年,担当', '山田 太郎,桜小 3年,鉦'],
    ['with the name in two', '名,姓,学年,担当', '太郎,山田,小3,鉦'],
    ['with 名前 for the given name', '名字,名前,学年,担当', '山田,太郎,小3,鉦'],
    ['with one heading over both halves', '氏名,,学年,担当', '山田,太郎,小3,鉦'],
    ['with the school apart', '氏名,学校,学年,担当', '山田 太郎,桜小,3,鉦'],
    ['with the grade after the name', '氏名,担当', '山田 太郎（小3）,鉦'],
    ['under unknown headings', '氏名,クラス,やりたいもの', '山田 太郎,小3,鉦'],
    [
      "under a form's questions",
      'タイムスタンプ,メールアドレス,保護者のお名前,お子さまのお名前を入力してください,学年を選んでください（保護者の方は「大人」）,できる楽器（複数選択可）',
      '2027/06/01 10:00:00,a@example.com,山田 花子,山田 太郎,小学3年生,鉦',
    ],
    [
      'under a question that mentions others',
      '参加者のお名前（兄弟は1人ずつ）,学年,担当（例：鉦）',
      '山田 太郎,小3,鉦',
    ],
    [
      "beside the name of a form's respondent",
      '完了時刻,メール,名前,参加する方の氏名,学年,担当',
      '6/1/27 10:00,a@example.com,山田 花子,山田 太郎,小3,鉦;',
    ],
  ])('are found %s', (_, headings, row) => {
    expect(read(headings, row)).toEqual([TARO]);
  });

  test.each([
    ['in half-width kana', '氏名,ﾌﾘｶﾞﾅ,学年,担当', '山田 太郎,やまだ たろう,小3,鉦'],
    [
      'under a heading that has the name in it',
      '氏名（かな）,氏名（漢字）,学年,担当',
      'やまだ たろう,山田 太郎,小3,鉦',
    ],
    [
      "after a guardian's",
      '保護者,ふりがな,氏名,ふりがな,学年,担当',
      '花子,はなこ,山田 太郎,やまだ たろう,小3,鉦',
    ],
    ['in two halves', '姓,名,セイ,メイ,学年,担当', '山田,太郎,やまだ,たろう,小3,鉦'],
    [
      'in brackets after the name',
      '氏名（ふりがな）,学年,担当',
      '山田 太郎（やまだ たろう）,小3,鉦',
    ],
  ])('give the reading %s', (_, headings, row) => {
    expect(read(headings, row)).toEqual([TARO_READ]);
  });

  test('a name in Latin letters keeps the order of its columns', () => {
    expect(read('First name,Last name,Grade,Roles', 'Ann,Bell,E3,drum')).toEqual([
      'Ann Bell/E3/drum',
    ]);
  });

  test('a second heading row may order them anew', () => {
    expect(read(HEADINGS, '山田 太郎,小3,鉦', '学年,担当,氏名', '中1,太鼓,髙橋 花')).toEqual([
      TARO,
      HANA,
    ]);
  });

  test('two lists side by side are both read', () => {
    expect(read(`${HEADINGS},,${HEADINGS}`, '山田 太郎,小3,鉦,,髙橋 花,中1,太鼓')).toEqual([
      TARO,
      HANA,
    ]);
  });

  test("a form's second child is read too", () => {
    const headings = `${HEADINGS},氏名（2人目）,学年（2人目）,担当（2人目）`;
    expect(read(headings, '山田 太郎,小3,鉦,髙橋 花,中1,太鼓')).toEqual([TARO, HANA]);
  });

  test('a ditto mark repeats the cell above', () => {
    expect(read(HEADINGS, '山田 太郎,小3,鉦', '髙橋 花,〃,同上')).toEqual([
      TARO,
      '髙橋 花/E3/bell',
    ]);
  });
});

describe('past the known columns', () => {
  const TWO_PEOPLE = '山田 太郎,5年,鉦,髙橋 花,6年,太鼓';

  test('a second person keeps their own role', () => {
    expect(read(HEADINGS, TWO_PEOPLE)).toEqual(['山田 太郎/E5/bell', '髙橋 花/E6/drum']);
  });

  test("a second role is asked about where the second name may be a guardian's", () => {
    expect(read(TWO_PEOPLE)).toEqual(['1? whichName unclearRoles']);
  });

  test('a second person with no role is asked about', () => {
    expect(read(HEADINGS, '山田 太郎,小3,鉦,髙橋 花,中1')).toEqual([TARO, '2? noRoles']);
  });

  test('a second person may start in the column for notes', () => {
    expect(read(`${HEADINGS},備考`, '山田 太郎,小3,鉦,髙橋 花,中1,太鼓')).toEqual([TARO, HANA]);
  });

  test.each(['次郎', '笛'])('a role that follows %s is asked about', (word) => {
    expect(read(HEADINGS, `山田 太郎,小3,鉦,${word},太鼓`)).toEqual(['2? unclearRoles']);
  });

  test('a note is nobody', () => {
    expect(read(HEADINGS, '山田 太郎,小3,鉦,午後から')).toEqual([TARO]);
  });
});

describe('without headings', () => {
  test.each([
    '1\t小3\t山田 太郎\t090-1111-2222\t鉦',
    '山田\t太郎\t小3\t鉦',
    '山田 太郎\t男\t小3\t鉦\t山田 花子',
    '男\t山田 太郎\t小3\t鉦',
    '本町\t山田 太郎\t小3\t鉦',
  ])('the columns of %j are told from their cells', (row) => {
    expect(read(row)).toEqual([TARO]);
  });

  test('a line that stands alone above the list is its title', () => {
    expect(read('本町 若連', '', '山田 太郎,小3,鉦')).toEqual([TARO]);
  });

  test('the reading may come before the name', () => {
    expect(read('やまだ たろう,山田 太郎,小3,鉦')).toEqual([TARO_READ]);
  });
});
