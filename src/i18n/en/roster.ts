import { MAX_LENGTH, MAX_MEMBERS } from '../../domain/limits';
import type { Step } from '../../domain/roster/plan';
import {
  MAX_ROSTER_MEGABYTES,
  MAX_ROSTER_ROWS,
  type RosterRefusal,
} from '../../domain/roster/refusal';
import type { School } from '../../domain/roster/schools';
import { counted } from './common';

export const roster = {
  title: 'Add many',
  fileName: (day: string) => `Members ${day}`,
  fields: {
    name: 'Name',
    reading: 'Reading',
    grade: 'Grade',
    roles: 'Roles',
    inactive: 'Inactive',
  },

  source: {
    intro: 'Bring in the list you already have. You can check it before anything changes.',
    chooseFile: 'Choose a file',
    fileKinds: 'Excel (.xlsx), CSV or TSV',
    paste: 'Or paste a list',
    example: 'e.g.\nAoi  E3  bell\nRen  J1  drum',
    pasteHint: 'Copy it from a spreadsheet or a chat. Names alone will do.',
    check: 'Check the list',
    refused: "This list can't be read",
  },
  refusals: {
    tooLarge: `It is over ${MAX_ROSTER_MEGABYTES} MB or ${MAX_ROSTER_ROWS} rows. Copy just the members' rows and paste them here.`,
    oldWorkbook:
      'It is an old Excel file (.xls) or has a password. Save it as .xlsx or CSV, with no password.',
    damaged: "The file is damaged, or isn't an Excel workbook. Save it again as .xlsx or CSV.",
    notAList: `It isn't a spreadsheet or text. To open a table or a backup, use "Open a file" in Settings.`,
    noNames: 'No names were found in it. Put each person on a line of their own.',
    unreadable: "The file couldn't be opened. Save it on this phone and choose it again.",
  } satisfies Record<RosterRefusal, string>,

  steps: {
    ask: 'Needs an answer',
    add: 'New',
    update: 'Update',
    unchanged: 'No change',
    leftOut: 'Headings and other rows',
  } satisfies Record<Step['kind'], string>,
  rowLeftOut: 'Left out',
  tally: (step: string, count: number) => `${step}: ${count}`,
  row: (row: number) => `Row ${row}`,
  unnamed: '(no name)',
  change: (field: string, before: string, after: string) => `${field}: ${before} → ${after}`,
  becomesInactive: 'Becomes inactive',
  sheets: 'This workbook has several lists. Choose the sheets to take.',
  startOver: 'Use another list',

  questions: {
    noName: 'Enter a name.',
    longName: `Shorten the name to ${MAX_LENGTH.name} characters.`,
    oddName: "Check that this is one person's name, spelt correctly.",
    longReading: `Shorten the reading to ${MAX_LENGTH.reading} characters.`,
    noGrade: 'Choose a grade.',
    noRoles: 'Choose at least one role.',
    noRoom: `This phone holds up to ${MAX_MEMBERS} members. Leave this row out, or delete a member first.`,
  },
  repeated: (row: number) =>
    `Row ${row} has the same name. Leave one out, or change the name if they are two people.`,
  whichName: (names: readonly string[]) => `Is the member's name "${names.join('" or "')}"?`,
  unclearGrade: (text: string) => `Which grade is "${text}"?`,
  unclearRoles: (text: string) => `Which roles does "${text}" mean?`,

  answers: {
    nameIsRight: 'The name is right',
    only: (roles: string) => `Just ${roles}`,
    onePerson: (roles: string) => `One person: ${roles}`,
    useThisRow: 'Use this row',
    edit: 'Edit',
    skip: 'Leave out',
    skipRow: 'Leave this row out',
    include: 'Include',
    spoken: (answer: string, name: string, row: number) => `${answer}: ${name}, row ${row}`,
  },
  nameColumn: {
    question: "Which column has the members' names?",
    hint: 'Tap the name of a member, and every row is read from that column.',
  },
  school: {
    question: (count: number) => `The school isn't given in ${counted(count, 'row')}`,
    hint: 'If they are all at the same kind of school, choose it.',
    names: { E: 'Elementary', J: 'Junior high', H: 'High school' } satisfies Record<School, string>,
  },
  fill: {
    title: 'Set many at once',
    hint: 'Choose, then tick the people below. Only blanks are filled.',
    everyone: 'Everyone',
    apply: (count: number) =>
      count === 0 ? 'Set' : `Set for ${counted(count, 'person', 'people')}`,
    done: (count: number) => `Set for ${counted(count, 'person', 'people')}.`,
  },

  confirm: 'Confirm',
  nothingToChange: 'Everyone in this list is already up to date.',
  unanswered: {
    title: (count: number) => `${counted(count, 'row')} still without an answer`,
    message: 'If you go on, they are left out.',
    goOn: 'Confirm the rest',
    stay: 'Go back',
  },
  imported: (added: number, updated: number) => `${added} added, ${updated} updated`,
};
