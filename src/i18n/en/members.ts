import { counted } from './common';

export const members = {
  add: 'Add',
  empty: 'Add your first member',
  emptyMessage: 'Add them one by one, or bring in your whole list from a spreadsheet or a chat.',
  inactive: 'Inactive',
  countWithInactive: (count: number, inactive: number) =>
    `${counted(count, 'member')}\n(${inactive} inactive)`,
  exportCsv: 'Export members as CSV',
  limit: (limit: number) => `This phone holds up to ${limit} members. Delete one first.`,

  form: {
    newTitle: 'New member',
    editTitle: 'Edit member',
    labels: { name: 'Name', reading: 'Reading', grade: 'Grade', roles: 'Roles', note: 'Note' },
    optional: 'Optional',
    readingHint: 'The name in kana, for sorting and search.',
    noteHint: 'It never appears in a table or its PDF.',
    inactiveDetail: 'Stays in the list, but is left out of new tables',

    noName: 'Enter a name',
    nameTaken: 'Someone already has this name. Add something to tell them apart.',
    noGrade: 'Choose a grade',
    noRoles: 'Choose at least one role',
    check: (fields: string) => `Not saved yet. Check: ${fields}`,

    saveAndAddAnother: 'Save and add another',
    added: (name: string) => `Added ${name}`,

    delete: 'Delete this member',
    deleteTitle: (name: string) => `Delete ${name}?`,
    deleteMessage: "This can't be undone. For someone who may come back, choose Inactive instead.",
    staysInTables: (count: number, shownName: string) =>
      `They stay in ${counted(count, 'table')} as "${shownName}".`,
    gone: 'This member is no longer in the list',
    backToMembers: 'Back to members',
  },

  schoolYear: {
    title: 'New school year',
    heading: (year: number) => `Grades from April ${year}`,
    intro: "Untick anyone whose grade is already right. Past tables don't change.",
    change: (from: string, to: string) => `${from} to ${to}`,
    startsSchool: 'Starts E1',
    staysInPreschool: 'Still preschool',
    unanswered: (count: number) => `Answer for ${counted(count, 'preschooler')} first`,
    moveUp: (count: number) => `Move up ${counted(count, 'member')}`,
    nobody: 'Nobody to move up',
    nobodyMessage: 'Only children and students change grade.',

    moved: (count: number, year: number) =>
      `${counted(count, 'member')} moved up for April ${year}`,
    onceAYear: 'Once a year is enough. To correct one grade, open that member.',
    again: 'Move up again',
    confirmAgain: {
      title: 'Move up a second time this year?',
      message:
        'That makes two grades in one year. Go on only if the first time caught up on last April. You will see the new grades before they change.',
    },
    undoTitle: (count: number) => `Move ${counted(count, 'member')} back a grade?`,
  },
};
