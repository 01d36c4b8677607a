import { toListed, type ChangedField, type Listed, type Step } from '../../domain/roster/plan';
import { roleList } from '../../i18n/role-list';
import type { Strings } from '../../i18n/strings';

/** An update's old and new, a line for each field that changes. */
export function changeLines(step: Step, t: Strings): string[] {
  if (step.kind !== 'update') return [];

  const { change, fields, becomesInactive } = t.roster;
  return step.changed.map((field) =>
    field === 'inactive'
      ? becomesInactive
      : change(
          fields[field],
          valueOf(toListed(step.stored), field, t),
          valueOf(step.next, field, t),
        ),
  );
}

/** The whole row for screen readers. */
export function spokenStep(step: Step, t: Strings): string {
  const { row, name, source, reading, grade, roles } = step.entry;
  const values = showsValues(step)
    ? [reading, grade ? t.common.grades[grade] : '', roleList(roles, t)]
    : [];
  const title = step.kind === 'leftOut' ? source : name || t.roster.unnamed;
  const words = [
    title,
    t.roster.row(row),
    step.kind === 'leftOut' ? t.roster.rowLeftOut : t.roster.steps[step.kind],
    ...values,
    ...changeLines(step, t),
  ];
  return t.common.list(words.filter(Boolean));
}

export function showsValues({ kind }: Step): boolean {
  return kind === 'add' || kind === 'ask';
}

function valueOf(listed: Listed, field: Exclude<ChangedField, 'inactive'>, t: Strings): string {
  if (field === 'reading') return listed.reading || t.common.notSet;
  return field === 'grade' ? t.common.grades[listed.grade] : roleList(listed.roles, t);
}
