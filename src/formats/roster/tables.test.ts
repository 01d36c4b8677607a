import { entriesOf, read } from '../../../test/support/roster-reading';

const HEADINGS = '氏名,学年,担当';
const TARO = '山田 太郎/E3/bell';
const HANA = '髙橋 花/J1/drum';

describe('splitting', () => {
  test.each([',', '\t', ';', '|', '，', '、', ' , ', '／', '　'])(
    '%j separates cells',
    (separator) => {
      const lines = [HEADINGS, '山田 太郎,小3,鉦'].map((line) => line.replaceAll(',', separator));
      expect(read(...lines)).toEqual([TARO]);
    },
  );

  test('line ends may be mixed', () => {
    expect(read(`${HEADINGS}\r\n山田 太郎,小3,鉦\r髙橋 花,中1,太鼓\n`)).toEqual([TARO, HANA]);
  });

  test('commas between roles do not outvote the separator', () => {
    expect(read('Ann;E3;bell,drum,large drum')).toEqual(['Ann/E3/bell+drum+largeDrum']);
  });

  test('roles typed with commas and no quotes all count', () => {
    expect(read('Name,Grade,Roles', 'Ann,E3,bell,drum')).toEqual(['Ann/E3/bell+drum']);
  });

  test('a quote that is never closed swallows no later row', () => {
    expect(read(HEADINGS, '"山田 太郎,小3,鉦', '髙橋 花,中1,太鼓')).toEqual([TARO, HANA]);
  });

  test('a Markdown table is a table', () => {
    expect(read('| 氏名 | 学年 | 担当 |', '|---|---|---|', '| 山田 太郎 | 小3 | 鉦 |')).toEqual([
      TARO,
    ]);
  });

  test('a row is numbered as in a spreadsheet, blank rows and tall cells included', () => {
    const rows = read('名簿', '', `${HEADINGS},備考`, '山田 太郎,小3,鉦,"a\nb"', '田中 葵,2年,鉦');
    expect(rows).toEqual([TARO, '5? unclearGrade']);
  });
});

describe('rows that are not members', () => {
  test.each([
    '合計,,1名',
    '計 1名',
    '以上',
    '※変更は会長まで',
    '2027/4/1 現在',
    'Total,1,',
    HEADINGS,
  ])('%s is left out', (footer) => {
    expect(read(HEADINGS, '山田 太郎,小3,鉦', footer)).toEqual([TARO]);
  });

  test.each(['本町,会長 佐藤,', '小学生 太鼓 名簿', '本町 太鼓連', '令和 6年 本町'])(
    'the title %s is left out',
    (title) => {
      expect(read(title, HEADINGS, '山田 太郎,小3,鉦')).toEqual([TARO]);
    },
  );

  test("a form's example row is left out", () => {
    expect(read(`No,${HEADINGS}`, '例,見本 一郎,小1,鉦', '1,山田 太郎,小3,鉦')).toEqual([TARO]);
  });

  test('a row that is left out is still listed', () => {
    const leftOut = entriesOf('名簿', HEADINGS, '山田 太郎,小3,鉦', '以上').filter(
      (entry) => entry.leftOut,
    );
    expect(leftOut.map(({ row }) => row)).toEqual([1, 2, 4]);
  });
});

describe('a column for each role', () => {
  test.each([
    ['○', ''],
    ['◎', '×'],
    ['✔️', '-'],
    ['1', '0'],
    ['TRUE', 'FALSE'],
    ['はい', 'いいえ'],
    ['できる', 'できない'],
    ['鉦', ''],
    ['o', 'x'],
  ])('%j is yes and %j is no', (yes, no) => {
    expect(read('氏名,学年,鉦,太鼓', `山田 太郎,小3,${yes},${no}`)).toEqual([TARO]);
  });

  test('x alone is a tick in an English list', () => {
    expect(read('Name,Grade,Bell,Drum', 'Ann,E3,x,')).toEqual(['Ann/E3/bell']);
  });

  test.each(['x', '△', '練習中'])('%s in a Japanese list is asked about', (mark) => {
    expect(read('氏名,学年,鉦,太鼓', `山田 太郎,小3,${mark},`)).toEqual(['2? unclearRoles']);
  });

  test('the roles may stand under a merged heading', () => {
    expect(read('氏名,学年,担当,,', ',,鉦,太鼓,大太鼓', '山田 太郎,小3,○,,')).toEqual([TARO]);
  });

  test("a form's grid names the role after the question", () => {
    expect(read('氏名,学年,楽器 [鉦],楽器 [大太鼓]', '山田 太郎,小3,できる,できない')).toEqual([
      TARO,
    ]);
  });

  test('a row of totals is not a member', () => {
    expect(read('氏名,学年,鉦,太鼓', '山田 太郎,小3,1,0', '合計,,1,0')).toEqual([TARO]);
  });
});

describe('questions', () => {
  test.each([
    [',小3,鉦', 'noName'],
    ['??田 太郎,小3,鉦', 'oddName'],
    [`${'あ'.repeat(31)},小3,鉦`, 'longName'],
    ['山田 太郎,,', 'noGrade noRoles'],
    [',小3,', 'noName noRoles'],
    ['山田 太郎,新中1,鉦', 'unclearGrade'],
    ['山田 太郎,小7,鉦', 'unclearGrade'],
    ['山田 太郎,小3,鉦・笛', 'unclearRoles'],
    ['Franz List,5,', 'noRoles'],
  ])('%s raises %s', (row, questions) => {
    expect(read(HEADINGS, row)).toEqual([`2? ${questions}`]);
  });

  test('two columns that give different grades are asked about', () => {
    expect(read('氏名,現学年,新学年,担当', '山田 太郎,小3,小4,鉦')).toEqual(['2? unclearGrade']);
  });

  test('kana beside a short name, under no heading, is asked about', () => {
    expect(read('山田,さくら,小3,鉦')).toEqual(['1? oddName']);
  });

  test('a list with no column of names asks for each name', () => {
    expect(read('学年,担当', '小5,笛')).toEqual(['2? noName unclearRoles']);
  });

  test("a group's heading tells which school a year is at", () => {
    const rows = read(HEADINGS, '【小学生】', '山田 太郎,3年,鉦', '中学生の部', '髙橋 花,1年,太鼓');
    expect(rows).toEqual([TARO, HANA]);
  });
});
