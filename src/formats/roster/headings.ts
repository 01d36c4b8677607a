import { searchKey } from '../../domain/names';
import type { Role } from '../../domain/roles';
import { isPlainlyGrade } from './grade-words';
import { isPlainlyRoles, readRoles } from './role-words';

const NAME_FIELDS = ['name', 'familyName', 'givenName'] as const;
const READING_FIELDS = ['reading', 'familyReading', 'givenReading'] as const;

/** What a column holds. A role's own column holds marks, and `other` is known to be of no use. */
export type Field =
  | (typeof NAME_FIELDS | typeof READING_FIELDS)[number]
  | 'grade'
  | 'school'
  | 'roles'
  | Role
  | 'inactive'
  | 'other';

/** A heading is `exact` when it is the field's usual word, not a question that contains it. */
export type Heading = Readonly<{ field: Field; exact: boolean }>;

// The patterns here match a search key: lower case, half-width, in hiragana and without spaces.

const EXACT: readonly (readonly [Field, RegExp])[] = [
  ['name', /^(氏名|お?名前|お?なまえ|姓名|(児童|生徒|会員|参加者|めんばー)氏?名|(full)?name)$/],
  ['familyName', /^(姓|氏|苗字|名字|surname|(family|last)name)$/],
  ['givenName', /^(名|下の名前|forename|(given|first)name)$/],
  ['reading', /^(ふりがな|よみがな|よみ|読み|かな氏名|しめい|reading|furigana)$/],
  ['grade', /^(学?年|grade|(school)?year)$/],
  ['roles', /^(担当(楽器)?|楽器|ぱーと|役割|(role|instrument|part)s?)\d?$/],
  ['inactive', /^(休止中?|休会中?|お休み中|inactive)$/],
];

/** The first that matches wins. */
const LOOSE: readonly (readonly [Field, RegExp])[] = [
  ['familyReading', /^せい$|(姓|苗字|名字)の?(かな|ふりがな|よみ|読み)|(がな|かな)(姓|せい)$/],
  ['givenReading', /^めい$|^名の?(かな|ふりがな|よみ|読み)|(がな|かな)(名|めい)$/],
  [
    'reading',
    /ふりがな|仮名|よみ(がな|かた)|読み|(^|名|名前)(かな|よみ)$|かたかな|ひらがな|reading|furigana|^kana$|phonetic|pronunc/,
  ],
  ['familyName', /(氏名|名前)姓$|surname|(family|last)name/],
  ['givenName', /(氏名|名前)名$|(given|first)name/],
  ['grade', /学年|何年生|grade|schoolyear|yeargroup/],
  [
    'name',
    /氏名|名前|なまえ|^(児童|生徒|参加者|めんばー|子(ども|供)|こども|お子(さん|様|さま))名?$|names?$|name(of|in)|^(member|child|student|participant|player)$/,
  ],
  ['school', /^(学校名?|校種|区分|所属|school)$/],
  ['roles', /担当|楽器|ぱーと|役割|鳴り?物|^第.希望$|role|instrument|play|skill/],
];

/** Somebody else's name, last year's grade, what a member can't play. */
const NOT_THE_MEMBER =
  /保護者|^親|父|母|緊急|連絡先|電話|めーる|住所|備考|記入者|回答者|申込者|代表者|担当者|兄弟|きょうだい|昨年|去年|前年|前回|^旧|できない|苦手|経験年|ろーま字|guardian|parent|mother|father|emergency|contact|phone($|n)|mail|(user|nick|school|team|file)name|lastyear|previous|cannot|^(notes?|memo|めも|comments?|remarks?)$/;

/** 氏名(保護者) is somebody else's name, but 学年(保護者は「大人」) only explains how to answer. */
const EXPLANATION = /\([^()]*(は|例|場合|ください|e\.g|please)[^()]*\)|※.*/g;
const PUNCTUATION = /[()[\]【】「」<>*?:.'’_・/-]|必須|任意/g;
const LONGEST_HEADING = 200;

export function readHeading(cell: string): Heading | null {
  if (cell === '' || cell.length > LONGEST_HEADING) return null;
  const key = searchKey(cell).replace(EXPLANATION, '').replace(PUNCTUATION, '');
  const exact = EXACT.find(([, pattern]) => pattern.test(key));
  if (exact) return { field: exact[0], exact: true };
  const field = looseField(key);
  return field ? { field, exact: isPlainlyRoles(key) } : null;
}

function looseField(key: string): Field | undefined {
  if (NOT_THE_MEMBER.test(key)) return 'other';
  const { roles } = readRoles(key);
  if (roles.length === 1) return roles[0];
  return LOOSE.find(([, pattern]) => pattern.test(key))?.[0];
}

export function isNameField(field: Field | null | undefined): boolean {
  return NAME_FIELDS.some((name) => name === field);
}

export function isReadingField(field: Field | null | undefined): boolean {
  return READING_FIELDS.some((reading) => reading === field);
}

/** A member's row may hold heading words such as 鉦 too, but its grade gives it away. */
export function holdsGrade(cells: readonly string[]): boolean {
  return cells.some((cell) => isPlainlyGrade(cell) && readHeading(cell)?.field !== 'other');
}

export function isHeadingRow(cells: readonly string[]): boolean {
  if (holdsGrade(cells)) return false;

  const headings = cells.map(readHeading).filter((heading) => heading !== null);
  const has = (...fields: Field[]) => headings.some(({ field }) => fields.includes(field));
  if (headings.some(({ field, exact }) => exact && isNameField(field))) return true;
  const kinds = [has(...NAME_FIELDS), has(...READING_FIELDS), has('grade'), has('roles')];
  return kinds.filter(Boolean).length >= 2 || (has(...NAME_FIELDS) && headings.length >= 2);
}
