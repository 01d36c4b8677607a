export const share = {
  title: 'Share',

  onPaper: 'On paper',
  pdf: 'PDF to print',
  pdfDetail: 'A4 in large type, to tape to the float',
  withFindYourName: 'Add "Find your name"',
  withFindYourNameDetail: "Lists each member's turns after the table",
  makingPdf: 'Making the PDF…',

  inChat: 'In a chat',
  tableText: 'The whole table as text',
  tableTextDetail: 'Anyone can read it, without the app',
  memberText: "One member's turns as text",
  whoseTurns: 'Whose turns?',

  asFile: 'As a file',
  tableFile: 'Table file',
  tableFileDetail: 'Opens in this app on another phone',
  csv: 'CSV',
  csvDetail: 'Opens in Excel',

  audience: {
    title: 'Who is it for?',
    message:
      'This table has forbidden pairs. The file for members and families leaves them out. The file for a fellow organiser includes them.',
    families: 'Members and families',
    organiser: 'A fellow organiser',
  },

  failed: "Couldn't open sharing",
  pdfFailed: "Couldn't make the PDF",
  tryAgain: 'Check that the phone has free space, then try again.',

  // In what is shared.
  turn: 'Turn',
  time: 'Time',
  place: 'Place',
  gap: '(empty)',
  findYourName: 'Find your name',
  noTurns: 'No turns',
  turnsOf: (name: string) => `Turns for ${name}`,
  turnWithRole: (turn: string, role: string) => `${turn} (${role})`,
};
