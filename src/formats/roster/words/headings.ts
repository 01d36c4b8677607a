import { searchKey } from '../../../domain/names';
import { ROLES, type Role } from '../../../domain/roles';
import { cached } from './cached';
import { isPlainlyRoles, readRoles } from './role-words';

const NAME_FIELDS = ['name', 'familyName', 'givenName'] as const;
const READING_FIELDS = ['reading', 'familyReading', 'givenReading'] as const;

/** What a column holds. A role's own column holds marks. */
export type Field =
  | (typeof NAME_FIELDS | typeof READING_FIELDS)[number]
  | 'grade'
  | 'school'
  | 'roles'
  | Role
  | 'inactive'
  // Names that may or may not be the members'.
  | 'maybeName'
  // The rest are known to be of no use. A lookalike holds, for example, last year's roles.
  | 'otherPerson'
  | 'lookalike'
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
  ['roles', /^(担当|(担当|演奏)?(できる|可能な?)?(楽器|ぱーと)|役割|(role|instrument|part)s?)\d?$/],
  ['inactive', /^(休止中?|休会中?|お休み中|inactive)$/],
];

/** The first that matches wins. */
const LOOSE: readonly (readonly [Field, RegExp])[] = [
  ['familyReading', /^せい$|(姓|苗字|名字)の?(かな|ふりがな|よみ|読み)|(がな|かな)(姓|せい)$/],
  ['givenReading', /^めい$|^名の?(かな|ふりがな|よみ|読み)|(がな|かな)(名|めい)$/],
  [
    'reading',
    /ふりがな|仮名|よみ(がな|かた)|読み|(^|名|名前)(かな|よみ)$|かたかな|ひらがな|reading|furigana|(^|name)kana$|phonetic|pronunc/,
  ],
  ['familyName', /(氏名|名前)姓$|surname|(family|last)name/],
  ['givenName', /(氏名|名前)名$|(given|first)name/],
  ['grade', /学年|何年生|grade|schoolyear|yeargroup/],
  [
    'name',
    /氏名|名前|なまえ|^(児童|生徒|参加者|めんばー|子(ども|供)|こども|お子(さん|様|さま))名?$|names?\d?$|name(of|in)|^(member|child|student|participant|player)$/,
  ],
  ['school', /^(学校名?|校種|区分|所属|school)$/],
  ['roles', /担当|楽器|ぱーと|役割|鳴り?物|^第.希望$|role|instrument|play|skill/],
];

/** These win over `LOOSE`: 保護者氏名 has 氏名 in it. */
const OF_NO_USE: readonly (readonly [Field, RegExp])[] = [
  [
    'other',
    /連絡先|電話|めーる|住所|備考|経験年|れべる|締め?切|ろーま字|phone($|n)|mail|(user|nick|school|team|file)name|^(兄弟|きょうだい|notes?|memo|めも|comments?|remarks?)$/,
  ],
  [
    'otherPerson',
    /保護者|^親|父|母|世帯主|緊急|(記入|回答|申込|代表|担当)者|兄弟|きょうだい|guardian|parent|mother|father|emergency|contact/,
  ],
  ['lookalike', /昨年|去年|前年|前回|^旧|入会時|できない|苦手|持ち物|lastyear|previous|cannot/],
];

/** 氏名(保護者) is somebody else's name, but 学年(保護者は「大人」) only explains how to answer. */
const EXPLANATION = /\([^()]*(は|例|○|場合|ください|e\.g|please)[^()]*\)|※.*/g;
const PUNCTUATION = /[()[\]【】「」<>*?:.'’_・/-]|必須|任意/g;
const LONGEST_HEADING = 200;

export const readHeading = cached((cell: string): Heading | null => {
  if (cell === '' || cell.length > LONGEST_HEADING) return null;
  const key = searchKey(cell).replace(EXPLANATION, '').replace(PUNCTUATION, '');
  const exact = EXACT.find(([, pattern]) => pattern.test(key));
  if (exact) return { field: exact[0], exact: true };
  const field = looseField(key);
  return field ? { field, exact: isPlainlyRoles(key) } : null;
});

/** Whether a word is a field's usual name, as the 学年 of "学年：小3" is. */
export function isLabel(word: string): boolean {
  const key = searchKey(word);
  return EXACT.some(([, pattern]) => pattern.test(key));
}

function looseField(key: string): Field | undefined {
  const unused = OF_NO_USE.find(([, pattern]) => pattern.test(key));
  if (unused) return unused[0];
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

export function isMarkField(field: Field | null | undefined): field is Role {
  return ROLES.some((role) => role === field);
}
