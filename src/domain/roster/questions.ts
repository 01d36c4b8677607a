import type { Grade } from '../grades';
import { MAX_LENGTH } from '../limits';
import type { Member } from '../member';
import { lengthOf } from '../names';
import type { Entry, Naming } from './entry';

/** Something that the organiser has to settle before a row can be taken. */
export type Question =
  | { kind: 'noName' | 'longName' | 'oddName' | 'longReading' | 'noGrade' | 'noRoles' | 'noRoom' }
  | { kind: 'whichName'; options: readonly Naming[] }
  | { kind: 'repeated'; first: Entry }
  | { kind: 'unclearGrade'; text: string; options: readonly Grade[] }
  | { kind: 'unclearRoles'; text: string };

/** `stored` is the member of the same name, whose values stand in for blank cells. */
export function questionsAbout(entry: Entry, stored: Member | undefined): Question[] {
  const questions = [
    aboutName(entry, stored),
    aboutReading(entry),
    aboutGrade(entry, stored),
    aboutRoles(entry, stored),
  ];
  return questions.filter((question) => question !== null);
}

function aboutName({ name, doubts }: Entry, stored: Member | undefined): Question | null {
  if (stored) return null;
  const options = distinct(doubts.whichName ?? []);
  if (options.length > 0) return { kind: 'whichName', options };
  if (name === '') return { kind: 'noName' };
  if (lengthOf(name) > MAX_LENGTH.name) return { kind: 'longName' };
  return doubts.name ? { kind: 'oddName' } : null;
}

/** An adult may stand in both the guardian's column and the member's, or in only one. */
function distinct(namings: readonly Naming[]): Naming[] {
  const names = namings.map(({ name }) => name);
  return namings.filter(({ name }, i) => name !== '' && names.indexOf(name) === i);
}

function aboutReading({ reading }: Entry): Question | null {
  return lengthOf(reading) > MAX_LENGTH.reading ? { kind: 'longReading' } : null;
}

function aboutGrade({ grade, doubts }: Entry, stored: Member | undefined): Question | null {
  if (!doubts.grade) return grade || stored ? null : { kind: 'noGrade' };
  // "2年" for a child who is stored as E2 was answered the last time.
  if (stored && doubts.grade.options.includes(stored.grade)) return null;
  return { kind: 'unclearGrade', ...doubts.grade };
}

function aboutRoles({ roles, doubts }: Entry, stored: Member | undefined): Question | null {
  if (doubts.roles) return { kind: 'unclearRoles', text: doubts.roles };
  return roles.length > 0 || stored ? null : { kind: 'noRoles' };
}
