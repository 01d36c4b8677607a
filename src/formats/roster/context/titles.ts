import { isDescribed, type Details } from '../../../domain/roster/entry';
import type { RowContent } from '../people/read-section';
import { adjoin } from '../rows/rows';
import { isRemark } from '../words/name-words';

/** Above the list, text with no grade or role is a title, however much it looks like a name. */
export function withoutTitles(contents: readonly RowContent[]): RowContent[] {
  const start = startOfList(contents);
  return contents.map((content, i) => (i < start ? withoutTitle(content) : content));
}

/** At the first heading row, or after a first row that a blank one parts from a member. */
function startOfList(contents: readonly RowContent[]): number {
  const firstHeading = contents.findIndex(({ namesColumns }) => namesColumns);
  if (firstHeading !== -1) return firstHeading;
  const [first, second] = contents;
  if (!first || !second || adjoin(first.row, second.row)) return 0;
  return second.people.some(isDescribed) ? 1 : 0;
}

function withoutTitle(content: RowContent): RowContent {
  // In "令和 6年 本町" the year only looks like a grade.
  const isMember = isRemark(content.row.cells.join(' ')) ? isComplete : isDescribed;
  return { ...content, people: content.people.filter(isMember) };
}

function isComplete({ grade, roles }: Details): boolean {
  return grade !== null && roles.length > 0;
}
