/** Youngest first. E is elementary school, J junior high and H high school. */
export const GRADES = [
  'Preschool',
  'E1',
  'E2',
  'E3',
  'E4',
  'E5',
  'E6',
  'J1',
  'J2',
  'J3',
  'H1',
  'H2',
  'H3',
  'Adult',
] as const;

export type Grade = (typeof GRADES)[number];

/** The grades that at least one of `people` is in, youngest first. */
export function gradesAmong(people: readonly { grade: Grade }[]): Grade[] {
  const present = new Set(people.map((person) => person.grade));
  return GRADES.filter((grade) => present.has(grade));
}
