import { isDescribed, type Details } from '../../../domain/roster/entry';
import { gradeDetails } from '../people/grade-details';
import type { Group } from '../people/read-group';
import type { RowContent } from '../people/read-section';
import { adjoin } from '../rows/rows';

/** Brackets, a bullet or a colon set a line apart as the heading of what follows. */
const HEADING_MARK = /^[【[［<＜《〈■□◆◇●○◎▼★☆]|[:：]$/;

/**
 * A grade or role on a line of its own describes the people under it, up to the next remark.
 * But where the names come first, as in 名前：…, 学年：…, 担当：…, it describes the one above it.
 */
export function withGroupsApplied(contents: readonly RowContent[]): RowContent[] {
  const lines = contents.map((content) => ({ ...content }));
  let heading: RowContent | undefined;
  let lastNamed: (typeof lines)[number] | undefined;
  lines.forEach((line, i) => {
    if (!heading && lastNamed && continues(line, lines[i - 1])) {
      lastNamed.people = allWithin(lastNamed.people, line.group);
    } else if (line.people.length > 0) {
      if (heading && lastNamed && mayHeadAnother(line, heading, lastNamed)) heading = undefined;
      line.people = allWithin(line.people, heading?.group);
      lastNamed = line;
    } else if (!line.namesColumns) {
      heading = headsGroup(line) ? line : undefined;
      lastNamed = undefined;
    }
  });
  return lines;
}

function continues(line: RowContent, previous: RowContent | undefined): boolean {
  if (!line.group || !previous) return false;
  return adjoin(previous.row, line.row) && !isSetApart(line);
}

/** A plain "鉦 太鼓 大太鼓" heads columns, and doesn't say that everyone plays all three. */
function headsGroup(line: RowContent): boolean {
  if (!line.group) return false;
  return isSetApart(line) || line.group.roles.length < 2;
}

/** ■見守り reads as a name. After a gap, or with the bullet of ■鉦, it may start another group. */
function mayHeadAnother(line: RowContent, heading: RowContent, lastNamed: RowContent): boolean {
  if (line.people.some(isDescribed)) return false;
  const mark = headingMarkOf(line);
  return !adjoin(lastNamed.row, line.row) || (mark !== '' && mark === headingMarkOf(heading));
}

function isSetApart(line: RowContent): boolean {
  return line.inTable || headingMarkOf(line) !== '';
}

function headingMarkOf({ row }: RowContent): string {
  return HEADING_MARK.exec(row.cells.join(''))?.[0] ?? '';
}

function allWithin(people: readonly Details[], group: Group | undefined): readonly Details[] {
  return group ? people.map((person) => withinGroup(person, group)) : people;
}

/** The group gives what a row leaves blank, and tells which school its 2年 is at. */
function withinGroup(person: Details, group: Group): Details {
  const blankRoles = person.roles.length === 0 && !person.doubts.roles;
  const roles = blankRoles ? group.roles : person.roles;
  if (person.grade) return { ...person, roles };

  const { text, options } = person.doubts.grade ?? { text: group.text, options: group.grades };
  const { grade, doubt } = gradeDetails(text, options, group.grades);
  return { ...person, roles, grade, doubts: { ...person.doubts, grade: doubt } };
}
