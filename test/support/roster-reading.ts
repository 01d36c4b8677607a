import type { Entry } from '../../src/domain/roster/entry';
import { planRoster } from '../../src/domain/roster/plan';
import { readRosterText, type RosterResult } from '../../src/formats/roster/read-roster';

export function entriesIn(result: RosterResult): readonly Entry[] {
  if (!result.ok) throw new Error(`The list was refused: ${result.cause}`);
  return result.roster[0].entries;
}

export function entriesOf(...lines: string[]): readonly Entry[] {
  return entriesIn(readRosterText(lines.join('\n')));
}

/**
 * A line for each person: "name/reading/grade/roles", without the reading if there is none,
 * or "row? questions" for one who needs an answer.
 */
export function summarise(entries: readonly Entry[]): string[] {
  return planRoster(entries, []).flatMap((step) => {
    if (step.kind === 'ask') {
      return `${step.entry.row}? ${step.questions.map(({ kind }) => kind).join(' ')}`;
    }
    if (step.kind !== 'add') return [];
    const { name, reading, grade, roles } = step.next;
    return [name, reading, grade, roles.join('+')].filter(Boolean).join('/');
  });
}

export function read(...lines: string[]): string[] {
  return summarise(entriesOf(...lines));
}
