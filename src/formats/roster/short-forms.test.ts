import { read } from '../../../test/support/roster-reading';

describe('a mark under a bare 小 or 大', () => {
  test("is for that drum beside another role's column", () => {
    expect(read('氏名,学年,鉦,小,大', '山田 太郎,小3,○,○,', '髙橋 花,中1,,,○')).toEqual([
      '山田 太郎/E3/bell+drum',
      '髙橋 花/J1/largeDrum',
    ]);
  });

  test.each([
    ['beside a column that names the roles', '氏名,学年,担当,大', '山田 太郎,小3,鉦,○'],
    ["where it may be a coat's size", '氏名,学年,鉦,大,中,小', '山田 太郎,小3,○,○,,'],
  ])('is asked about %s', (_, headings, row) => {
    expect(read(headings, row)).toEqual(['2? unclearRoles']);
  });

  test('is ignored when the drums have columns of their own', () => {
    expect(read('氏名,学年,鉦,太鼓,大太鼓,大,小', '山田 太郎,小3,○,,,○,')).toEqual([
      '山田 太郎/E3/bell',
    ]);
  });
});

describe('a short name that ends in 中', () => {
  test('is a junior high school under a heading for schools', () => {
    expect(read('氏名,学校,学年,担当', '山田 太郎,桜中,3,鉦')).toEqual(['山田 太郎/J3/bell']);
  });

  test('is a junior high school among other schools', () => {
    expect(read('氏名,所属,学年,担当', '山田 太郎,桜中,3,鉦', '髙橋 花,桜小,3,鉦')).toEqual([
      '山田 太郎/J3/bell',
      '髙橋 花/E3/bell',
    ]);
  });

  test.each(['田中', '宮中'])('settles no year as %s under 所属', (name) => {
    expect(read('氏名,所属,学年,担当', `山田 太郎,${name},3,鉦`)).toEqual(['2? unclearGrade']);
  });

  test('is no school if it is a common family name, even among schools', () => {
    expect(read('氏名,所属,学年,担当', '山田 太郎,田中,3,鉦', '髙橋 花,桜小,3,鉦')).toEqual([
      '2? unclearGrade',
      '髙橋 花/E3/bell',
    ]);
  });
});
