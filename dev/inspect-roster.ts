import { planRoster } from '../src/domain/roster/plan';
import { readRosterFile, type Roster } from '../src/formats/roster/read-roster';
import { describeQuestion } from '../src/i18n/roster-question';
import { STRINGS } from '../src/i18n/strings';

const t = STRINGS.en;

/** What "Add many" would make of a file, in an app that has no members yet. */
export async function inspectRoster(bytes: Uint8Array) {
  const result = await readRosterFile(bytes);
  if (result.ok) return { ok: true, report: reportOn(result.roster) } as const;
  const message = `${t.roster.source.refused}. ${t.roster.refusals[result.cause]}`;
  return { ok: false, message } as const;
}

function reportOn([likeliest, ...others]: Roster) {
  const plan = planRoster(likeliest.entries, []);
  const members = plan
    .filter((step) => step.kind === 'add')
    .map(({ next: { name, reading, grade, roles } }) => ({ name, reading, grade, roles }));
  const questions = plan
    .filter((step) => step.kind === 'ask')
    .map((step) => ({
      row: step.entry.row,
      message: step.questions.map((question) => describeQuestion(question, t)).join(' '),
    }));
  const otherSheets = others.map(({ sheet }) => ({
    row: 1,
    message: `Sheet “${sheet}” holds a list too. Only “${likeliest.sheet}” is shown here.`,
  }));
  return { kind: 'roster', members, problems: [...questions, ...otherSheets] } as const;
}
