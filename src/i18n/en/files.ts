import { counted } from './common';

export const files = {
  openFile: 'Open a file',
  title: 'Import a file',
  import: 'Import',
  reading: 'Reading the file…',
  chooseFile: 'Choose a file to import',
  imported: 'File imported',

  cannotRead: "This file can't be read",
  nothingChanged: 'Nothing on this phone has changed.',
  openAnother: 'Open another file',
  causes: {
    unreachable: "The phone couldn't open it. Save it on this phone first, then open it from here.",
    foreign: "It isn't a file from this app.",
    damaged: 'It is damaged. Ask for it to be sent again.',
    newerVersion: 'It is from a newer version of this app. Update the app, then open it again.',
  },
  limits: {
    members: (most: number) => `It is too large: the limit is ${most} members.`,
    tables: (most: number) => `It is too large: the limit is ${most} tables.`,
    fileMegabytes: (most: number) => `It is too large: the limit is ${most} MB.`,
    valueMegabytes: (most: number) =>
      `It is too large: the limit is ${most} MB for one table, and for the member list.`,
  },
  memberList: {
    title: 'Is it a member list?',
    message: 'Spreadsheets and CSV files open from "Add many" on the Members tab.',
    action: 'Go to Add many',
  },

  cannotExport: "The file couldn't be made",
  damagedData: (detail: string) => `Part of the data is damaged (${detail}).`,

  table: {
    kind: 'Rotation table',
    alreadyHere: 'This table is already on this phone',
    onPhone: 'On this phone',
    inFile: 'In the file',
    newer: 'Newer',
    dropsPairs: (count: number) =>
      `The file has other forbidden pairs. Replace drops ${count} of yours.`,
    keepsPairs: 'The file has no forbidden pairs. Yours are kept either way.',
    replace: 'Replace',
    keepBoth: 'Keep both',
  },

  transfer: {
    kind: 'All data',
    contents: (members: string, tables: string) => `${members} and ${tables}`,
    how: 'How to import it',
    merge: 'Merge',
    mergeDetail: "Keeps what is on this phone and adds the file's. Of two copies, the newer stays.",
    replace: 'Replace',
    replaceDetail: "Puts the file's members, tables and settings in place of this phone's.",
    confirmMerge: "Merge the file with this phone's data?",
    mergeCounts: (list: string, added: number, updated: number) =>
      `${list}: ${added} to add, ${updated} to update`,
    mergeDropsPairs: (count: number) =>
      `This drops ${counted(count, 'forbidden pair')} that the file's newer copy of a table lacks.`,
    confirmReplace: 'Replace all data on this phone?',
    replaceCounts: (going: string, coming: string) =>
      `Deleted from this phone: ${going}\nImported from the file: ${coming}\nThis can't be undone.`,
    noRoom: 'Too much to merge',
    noRoomFor: {
      members: (most: number) =>
        `This phone holds up to ${most} members. Delete some first, or choose Replace.`,
      tables: (most: number) =>
        `This phone holds up to ${most} tables. Delete some first, or choose Replace.`,
    },
    notReplaced: "The data couldn't be saved",
    notReplacedAdvice: 'Nothing on this phone has changed. Free some space, then try again.',
    sameNames: 'Some members have the same name',
    sameNamesMarked: (names: string) =>
      `All are kept, and those from the file got a number: ${names}`,
  },
};
