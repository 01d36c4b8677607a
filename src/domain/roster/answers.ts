import type { Grade } from '../grades';
import { inRoleOrder, type Role } from '../roles';
import type { Entry, Naming } from './entry';
import type { Step } from './plan';
import type { Question } from './questions';
import { gradesOf, SCHOOLS, type School } from './schools';

export function answerName(entry: Entry, name: string): Entry {
  const doubts = { ...entry.doubts, name: undefined, whichName: undefined };
  return { ...entry, name: name.trim(), doubts };
}

export function answerWhichName(entry: Entry, { name, reading }: Naming): Entry {
  return { ...answerName(entry, name), reading };
}

/** The entries that get their name from this one of the columns that were in doubt. */
export function answerNameColumn(steps: readonly Step[], position: number): Entry[] {
  return steps.flatMap(({ entry }) => {
    const naming = entry.doubts.whichName?.[position];
    return naming?.name ? answerWhichName(entry, naming) : [];
  });
}

export function answerGrade(entry: Entry, grade: Grade): Entry {
  return { ...entry, grade, doubts: { ...entry.doubts, grade: undefined } };
}

export function answerRoles(entry: Entry, roles: readonly Role[]): Entry {
  return { ...entry, roles, doubts: { ...entry.doubts, roles: undefined } };
}

/** A list arranged by role names a person once for each role. Null if the repeat adds none. */
export function joinRepeated(first: Entry, repeat: Entry): Entry | null {
  const roles = inRoleOrder([...first.roles, ...repeat.roles]);
  return roles.length > first.roles.length ? { ...first, roles } : null;
}

export function asks(step: Step, kind: Question['kind']): boolean {
  return step.kind === 'ask' && step.questions.some((question) => question.kind === kind);
}

/** Whether `fillGaps` can do anything for this row. */
export function hasGap(step: Step): boolean {
  return asks(step, 'noGrade') || asks(step, 'noRoles') || gradeOptions(step).length > 0;
}

export type Filling = Readonly<{ grade: Grade | null; roles: readonly Role[] }>;

/** The entries that the filling changes. It sets only what neither list nor stored member gives. */
export function fillGaps(steps: readonly Step[], filling: Filling): Entry[] {
  return steps.map((step) => fill(step, filling)).filter((entry, i) => entry !== steps[i]?.entry);
}

function fill(step: Step, { grade, roles }: Filling): Entry {
  const takesGrade = grade && (asks(step, 'noGrade') || gradeOptions(step).includes(grade));
  const graded = takesGrade ? answerGrade(step.entry, grade) : step.entry;
  return roles.length > 0 && asks(step, 'noRoles') ? answerRoles(graded, roles) : graded;
}

/** Whether the row gives a year, such as 2年, that every school has. */
export function lacksSchool(step: Step): boolean {
  return SCHOOLS.every((school) => optionAt(step, school) !== undefined);
}

export function answerSchool(step: Step, school: School): Entry {
  const grade = lacksSchool(step) && optionAt(step, school);
  return grade ? answerGrade(step.entry, grade) : step.entry;
}

/** The grades that a row's unclear grade could mean. */
function gradeOptions(step: Step): readonly Grade[] {
  return asks(step, 'unclearGrade') ? (step.entry.doubts.grade?.options ?? []) : [];
}

function optionAt(step: Step, school: School): Grade | undefined {
  return gradeOptions(step).find((grade) => gradesOf(school).includes(grade));
}
