import { isPlainlyGrade, possibleGrades } from './grade-words';

const SPELLINGS = {
  Preschool:
    '未就学|未就学児|年少|年中|年長さん|幼稚園|保育園児|幼稚園（年長）|幼児|5歳|Preschool|Pre-K|kindergarten',
  E3: '小3|小３|小三|小③|小 3|小3年|小学3年|小学３年生|小学三年生|小学校3年|小学生3年|小学校第3学年|桜小学校 3年2組|小3-2|3年（小学生）|小3（9歳）|E3|ｅ３|E-3|Elementary 3|Elementary school, 3rd grade',
  E5: '5|5年|５年生|五年|5年1組|5ねんせい|Grade 5|5th grade',
  J1: '中1|中一|中学1年|中学校１年生|第一中学校1年|J1|JHS 1|Junior high 1|7年|Grade 7',
  H2: '高2|高二|高ニ|高校2年|高校生2年|高等学校２年|H2|High school 2|11th grade',
  Adult:
    '大人|おとな|ｵﾄﾅ|一般|社会人|成人|保護者|大学生|大学2年|専門学校生|大学生・一般|大人（保護者）|42歳|ADULT',
};

describe.each(Object.entries(SPELLINGS))('%s', (grade, spellings) => {
  test.each(spellings.split('|'))('is what %s means', (text) => {
    expect(possibleGrades(text)).toEqual([grade]);
  });
});

test.each(['2', '2年', '二年生', '2年3組', 'Grade 2'])('%s could be at any school', (text) => {
  expect(possibleGrades(text)).toEqual(['E2', 'J2', 'H2']);
});

test('a school alone could be any of its years', () => {
  expect(possibleGrades('中学生')).toEqual(['J1', 'J2', 'J3']);
});

test.each(['小7', '中4', '9', '8歳', '新中1', '学生', '田中一', '2027', '小3-4年'])(
  '%s is no grade',
  (text) => {
    expect(possibleGrades(text)).toEqual([]);
  },
);

test.each(['5', '一', '高', 'しょう'])(
  '%s is a grade only under a heading that says so',
  (text) => {
    expect(isPlainlyGrade(text)).toBe(false);
  },
);
