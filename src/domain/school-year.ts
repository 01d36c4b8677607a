import { GRADES, type Grade } from './grades';
import type { Member } from './member';

/**
 * The school year that members move up into, named by the year of its April. From January to March
 * that is the one about to start, so moving up in March and again in April counts as twice.
 */
export function schoolYearToEnter(today: Date): number {
  return today.getFullYear();
}

export function nextGrade(grade: Grade): Grade {
  return GRADES[GRADES.indexOf(grade) + 1] ?? grade;
}

export function previousGrade(grade: Grade): Grade {
  return GRADES[GRADES.indexOf(grade) - 1] ?? grade;
}

export function canMoveUp({ grade }: Member): boolean {
  return nextGrade(grade) !== grade;
}

/** Preschool lasts several years, so only the organiser knows who starts school. */
export function mustBeAskedAbout({ grade }: Member): boolean {
  return grade === 'Preschool';
}

export function hasMovedUp({ movedUpFor }: Member, today: Date): boolean {
  return movedUpFor !== undefined && movedUpFor >= schoolYearToEnter(today);
}

/**
 * Moves everyone up a grade but adults and `stayingIds`. Once anyone has moved up this year, nobody
 * does: those who were added since then came with this year's grade.
 */
export function moveUp(
  members: readonly Member[],
  stayingIds: ReadonlySet<string>,
  now: Date,
): readonly Member[] {
  if (members.some((member) => hasMovedUp(member, now))) return members;
  const mark = { movedUpFor: schoolYearToEnter(now), updatedAt: now.toISOString() };
  return members.map((member) =>
    canMoveUp(member) && !stayingIds.has(member.id)
      ? { ...member, ...mark, grade: nextGrade(member.grade) }
      : member,
  );
}

/** For a group that caught up on last year in January. `undoMoveUp` then takes back this move only. */
export function moveUpAgain(
  members: readonly Member[],
  stayingIds: ReadonlySet<string>,
  now: Date,
): readonly Member[] {
  return moveUp(members.map(withoutMark), stayingIds, now);
}

/** Takes back this year's `moveUp`. It needs only the marks, so it works after a restart too. */
export function undoMoveUp(members: readonly Member[], now: Date): readonly Member[] {
  return members.map((member) =>
    hasMovedUp(member, now)
      ? { ...withGrade(member, previousGrade(member.grade)), updatedAt: now.toISOString() }
      : member,
  );
}

/** A grade that is set in any other way loses the mark, so that `undoMoveUp` leaves it alone. */
export function withGrade(member: Member, grade: Grade): Member {
  return grade === member.grade ? member : { ...withoutMark(member), grade };
}

function withoutMark({ movedUpFor: _mark, ...member }: Member): Member {
  return member;
}
