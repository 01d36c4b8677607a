import type { Grade } from '../../../domain/grades';
import { searchKey } from '../../../domain/names';
import { gradesOf, SCHOOLS, type School } from '../../../domain/roster/schools';
import { cached } from './cached';

// The patterns here match a search key: lower case, half-width, in hiragana and without spaces.

const PRESCHOOL =
  /^(未就学児?|就学前|未就園児?|幼児|園児|(幼稚園|保育[園所]|こども園)[児生]?|(幼稚園|保育園)?年(少々?|中|長)(組|さん|児)?|ねん(しょう|ちゅう|ちょう)|ようちえん|ほいくえん|preschool(er)?|prek|kindergarten|nursery)$/;
const ADULT =
  /^(大人|おとな|一般|成人|社会人|保護者|青年部?|大学院?生?|大学?[1-4](年生?|回生)?|短大生?|専門(学校|学)?生?|adults?|grownup|parent|(university|college)(student)?)$/;

const SCHOOL_WORDS: Record<School, RegExp> = {
  E: /^(小|小学[生部]?|\D*小学校|しょう(がく)?|es?|(elem|elementary|primary)(school)?)$/,
  J: /^(中|中学[生部]?|\D*中学校|ちゅう(がく)?|j|jhs?|(juniorhigh|jrhigh|middle)(school)?)$/,
  H: /^(高|高校生|\D*高校|\D*高等学校|こう(こう)?|hs?|(senior)?high(school)?)$/,
};

/** What stands before the year, the year, and a class such as 2組 that is of no use here. */
const YEAR =
  /^(\D*?)(?:第|grade|year)?(\d\d?)(?:st|nd|rd|th)?(?:学?年生?|ねん(?:せい)?|grader?|year)?(?:.組)?$/;
/** Grade 7 or 7年 counts on from the first year of elementary school. A bare 7 may be an age. */
const COUNTED_THROUGH = /grade|年/;
/** 新中1 is said both before April and after it. */
const OF_ANOTHER_YEAR = /^[新元旧] ?[小中高]|来年|去年|昨年|から/;
/** Common names that look like a school's short name. */
const NO_SCHOOL = /^([田山野畑畠浜竹谷村]中|[日大]高)/;
/** 3 may be a row's number, and 一 or 高 a name. */
const NEEDS_A_HEADING = /^(.|[\d.()-]+|しょう|こう|ちゅう)$/;
const PIECE = /[^()・/、,]+/g;
const AGE = /^(\d\d?)[歳才代]$/;

const KANJI_DIGITS = '一二三四五六';
const OLDEST_SURE_PRESCHOOLER = 5;
const YOUNGEST_SURE_ADULT = 19;
const LONGEST_GRADE = 40;

/** Every grade that the text could mean: one for 小3, three for 2年 or 中学生, none for 笛. */
export const possibleGrades = cached((text: string): readonly Grade[] => {
  if (text === '' || text.length > LONGEST_GRADE) return [];
  // 3年（小学生） says it in two pieces, and both must hold.
  const pieces: string[] = searchKey(text).match(PIECE) ?? [];
  const withoutAge = pieces.filter((piece) => pieces.length === 1 || !AGE.test(piece));
  const [first = [], ...others] = withoutAge.map((piece) => gradesCalled(plainSpelling(piece)));
  return first.filter((grade) => others.every((grades) => grades.includes(grade)));
});

function gradesCalled(key: string): Grade[] {
  if (PRESCHOOL.test(key)) return ['Preschool'];
  if (ADULT.test(key)) return ['Adult'];
  if (AGE.test(key)) return gradesAtAge(parseInt(key, 10));

  const [, before = key, year] = YEAR.exec(key) ?? [];
  const school = SCHOOLS.find((candidate) => SCHOOL_WORDS[candidate].test(before));
  if (year === undefined) return school ? gradesOf(school) : [];
  if (before !== '') return school ? inYear(gradesOf(school), Number(year)) : [];
  return gradesInYear(Number(year), COUNTED_THROUGH.test(key));
}

/** Whether the text is a grade wherever it stands. */
export function isPlainlyGrade(text: string): boolean {
  return possibleGrades(text).length > 0 && !NEEDS_A_HEADING.test(searchKey(text));
}

/** 5 or 5年, which names no school. */
export function isYearAlone(text: string): boolean {
  return /^[\d０-９]+年?$/.test(text);
}

/** Like `possibleGrades`, for a column that holds no names. There 桜中2年 is short for 桜中学校2年. */
export function gradesInColumn(text: string): readonly Grade[] {
  const asWritten = possibleGrades(text);
  if (asWritten.length > 0 || OF_ANOTHER_YEAR.test(text) || NO_SCHOOL.test(text)) return asWritten;
  return possibleGrades(
    text.replace(/([小中])学?(?=[\s\d０-９]|$)/, '$1学校').replace(/高(?=[\s\d０-９]|$)/, '高校'),
  );
}

/** Digits for kanji numerals and for the katakana ニ typed in place of 二, and 3年2組 for 3-2. */
function plainSpelling(key: string): string {
  return key
    .replace(/([小中高学校])に(?=年|$)/, '$1二')
    .replace(/[一二三四五六](?=年|$)/, (digit) => String(KANJI_DIGITS.indexOf(digit) + 1))
    .replace(/\.0$/, '')
    .replace(/(\d)-(\d)$/, '$1年$2組')
    .replace(/[._-]/g, '');
}

function inYear(grades: readonly Grade[], year: number): Grade[] {
  return grades.filter((grade) => grade.slice(1) === String(year));
}

function gradesInYear(year: number, countedThrough: boolean): Grade[] {
  const grades = SCHOOLS.flatMap(gradesOf);
  const atAnySchool = inYear(grades, year);
  if (atAnySchool.length > 0 || !countedThrough) return atAnySchool;
  return grades.filter((_, index) => index + 1 === year);
}

function gradesAtAge(age: number): Grade[] {
  if (age <= OLDEST_SURE_PRESCHOOLER) return ['Preschool'];
  return age >= YOUNGEST_SURE_ADULT ? ['Adult'] : [];
}
