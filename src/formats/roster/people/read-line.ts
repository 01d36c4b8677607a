import { lengthOf } from '../../../domain/names';
import { inRoleOrder } from '../../../domain/roles';
import { NO_DETAILS, type Details, type Doubts } from '../../../domain/roster/entry';
import { possibleGrades } from '../words/grade-words';
import { splitLine, type Part } from '../words/line-parts';
import { isKana, isRemark } from '../words/name-words';
import { readRoles } from '../words/role-words';
import { gradeDetails } from './grade-details';
import { isOddName, splitNameAndReading } from './line-names';

/** A name, and the parts of the line that follow it. */
type Mention = { name: string; reading: string; parts: Part[] };

/** The first two cells of each message in a chat's exported history. */
const TIME_AND_SENDER = /^\d\d?:\d\d、[^、]*、/;
/** Headings typed with spaces between them, or a chat's line with the time and the sender. */
const ABOUT_THE_LIST = /学年|^\d\d?:\d\d/;
const NEGATION = /[×✕❌]|ません|できない|不可|不参加|欠席|\b(not|can't|cannot)\b/;

/** The people in a typed line: one in "山田 小3 鉦", two in "鉦：山田、佐藤", none in a greeting. */
export function readLine(line: string): Details[] {
  const parts = splitLine(line.replace(TIME_AND_SENDER, '')).filter((part) => !isAside(part));
  const firstName = parts.findIndex(({ kind }) => kind === 'text');
  const hasDetails = parts.some(({ kind }) => kind !== 'text');
  const isAboutTheList = ABOUT_THE_LIST.test(line) || (parts.length < 3 && isRemark(line));
  if (firstName === -1 || (!hasDetails && isAboutTheList)) return [];

  const sharedByAll = parts.slice(0, firstName);
  const mentions = toMentions(parts.slice(firstName));
  // "山田、太郎 小3" may be one child or two.
  const bare = mentions.filter((mention) => mention.parts.length === 0);
  const uneven = bare.length > 0 && bare.length < mentions.length;
  const doubts = { name: uneven, roles: NEGATION.test(line) ? line : undefined };
  return mentions.map((mention) =>
    toDetails({ ...mention, parts: [...sharedByAll, ...mention.parts] }, doubts),
  );
}

/** A greeting can go, but a sentence that names a role has to be asked about. */
function isAside({ kind, text }: Part): boolean {
  return kind === 'text' && isRemark(text) && readRoles(text).roles.length === 0;
}

function toMentions(parts: readonly Part[]): Mention[] {
  const mentions: Mention[] = [];
  parts.forEach((part, i) => {
    const current = mentions[mentions.length - 1];
    if (current && isReadingOf(current, part)) {
      current.reading = part.text;
    } else if (current && !startsAnother(current, part, parts[i + 1])) {
      current.parts.push(part);
    } else {
      mentions.push({ ...splitNameAndReading(part.text), parts: [] });
    }
  });
  return mentions;
}

function isReadingOf({ name, reading, parts }: Mention, { kind, text }: Part): boolean {
  if (kind !== 'text' || reading !== '' || parts.length > 0) return false;
  return isKana(text) && !isKana(name) && lengthOf(text) > lengthOf(name);
}

/** After "山田 小3", 佐藤 in "佐藤 小4" is the next person, but a lone 笛 is not. */
function startsAnother({ parts }: Mention, part: Part, next: Part | undefined): boolean {
  const [first] = parts;
  return part.kind === 'text' && (!first || next?.kind === first.kind);
}

function toDetails({ name, reading, parts }: Mention, aboutLine: Doubts): Details {
  const textsOf = (wanted: Part['kind']) =>
    parts.filter(({ kind }) => kind === wanted).map(({ text }) => text);
  const { grade, doubt } = readGrade(textsOf('grade'));
  const roleTexts = [...textsOf('roles'), ...textsOf('text')];
  return {
    ...NO_DETAILS,
    name,
    reading,
    grade,
    roles: inRoleOrder(roleTexts.flatMap((text) => readRoles(text).roles)),
    doubts: {
      name: aboutLine.name || isOddName(name),
      grade: doubt,
      roles: aboutLine.roles ?? (textsOf('text').join(' ') || undefined),
    },
  };
}

/** A line may give the grade in two parts, as in "中学生 2年". Parts that disagree are asked about. */
function readGrade(texts: readonly string[]) {
  const [first = [], second = first] = texts.map(possibleGrades);
  const inEither = [...new Set([...first, ...second])];
  const inBoth = first.filter((grade) => second.includes(grade));
  return gradeDetails(texts.join(' '), inBoth.length > 0 ? inBoth : inEither);
}
