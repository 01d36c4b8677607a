import { GRADES, type Grade } from '../grades';

/** Elementary school, junior high and high school: the letter that their grades start with. */
export const SCHOOLS = ['E', 'J', 'H'] as const;

export type School = (typeof SCHOOLS)[number];

export function gradesOf(school: School): Grade[] {
  return GRADES.filter((grade) => grade.startsWith(school));
}
