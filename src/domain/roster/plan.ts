import type { Grade } from '../grades';
import { MAX_MEMBERS } from '../limits';
import type { Member } from '../member';
import { nameKey } from '../names';
import { ROLES, type Role } from '../roles';
import type { Entry } from './entry';
import { questionsAbout, type Question } from './questions';

/** The part of a member that a list can set. */
export type Listed = Readonly<{
  name: string;
  reading: string;
  grade: Grade;
  roles: readonly Role[];
  inactive: boolean;
}>;

export type ChangedField = Exclude<keyof Listed, 'name'>;

type Outcome =
  | { kind: 'add'; next: Listed }
  | { kind: 'update'; stored: Member; next: Listed; changed: readonly ChangedField[] }
  | { kind: 'unchanged'; stored: Member }
  | { kind: 'ask'; stored?: Member; questions: readonly Question[] }
  | { kind: 'leftOut' };

/** What confirming would do with one entry. */
export type Step = Readonly<Outcome & { entry: Entry }>;

/** Those that most need the organiser's eye come first. */
export const STEP_KINDS = ['ask', 'update', 'add', 'unchanged', 'leftOut'] as const;

/** One step for each entry, in the list's order. Entries are matched with members by name. */
export function planRoster(entries: readonly Entry[], members: readonly Member[]): Step[] {
  const storedByName = new Map(members.map((member) => [nameKey(member.name), member]));
  const firstByName = new Map<string, Entry>();
  let room = MAX_MEMBERS - members.length;

  return entries.map((entry): Step => {
    if (entry.leftOut) return { kind: 'leftOut', entry };

    const key = nameKey(entry.name);
    const first = firstByName.get(key);
    if (first) return { kind: 'ask', entry, questions: [{ kind: 'repeated', first }] };
    if (key !== '') firstByName.set(key, entry);

    const step = stepFor(entry, storedByName.get(key));
    if (step.kind !== 'add') return step;
    room -= 1;
    return room >= 0 ? step : { kind: 'ask', entry, questions: [{ kind: 'noRoom' }] };
  });
}

export function countSteps(plan: readonly Step[], kind: Step['kind']): number {
  return plan.filter((step) => step.kind === kind).length;
}

export function toListed({ name, reading = '', grade, roles, inactive = false }: Member): Listed {
  return { name, reading, grade, roles, inactive };
}

function stepFor(entry: Entry, stored: Member | undefined): Step {
  const questions = questionsAbout(entry, stored);
  const grade = entry.grade ?? stored?.grade;
  if (questions.length > 0 || !grade) return { kind: 'ask', entry, stored, questions };

  const { name, reading, roles, inactive } = entry;
  if (!stored) return { kind: 'add', entry, next: { name, reading, grade, roles, inactive } };

  const before = toListed(stored);
  const next = {
    name: before.name,
    reading: reading || before.reading,
    grade,
    roles: roles.length > 0 ? roles : before.roles,
    inactive: inactive || before.inactive,
  };
  const changed = changedFields(before, next);
  return changed.length > 0
    ? { kind: 'update', entry, stored, next, changed }
    : { kind: 'unchanged', entry, stored };
}

function changedFields(before: Listed, next: Listed): ChangedField[] {
  const fields = ['reading', 'grade', 'roles', 'inactive'] as const;
  return fields.filter((field) =>
    field === 'roles'
      ? ROLES.some((role) => before.roles.includes(role) !== next.roles.includes(role))
      : before[field] !== next[field],
  );
}
