import type { ListSort } from '../../domain/settings';
import { counted } from './common';

export const tableList = {
  newTable: 'New table',
  empty: 'No tables yet',
  emptyWithMembers: 'Make your first table, or open one that was sent to you.',
  emptyWithoutMembers: 'Add your members, then make a table. Or open one that was sent to you.',
  search: 'Search by title',
  sortAndFilter: 'Sort and filter',
  sort: 'Sort',
  sorts: {
    dateNew: 'Newest date',
    dateOld: 'Oldest date',
    title: 'Title A–Z',
    updated: 'Last changed',
  } satisfies Record<ListSort, string>,
  eventDate: 'Event date',
  from: 'From',
  to: 'To',
  rangeBackwards: 'Choose a day on or after the "From" day.',
  undatedHidden: 'A date filter hides tables without a date.',
  dateRange: (from: string, to: string) => `${from} – ${to}`.trim(),
  noDate: 'No date',
  actionsFor: (title: string) => `Actions for ${title}`,
  duplicate: 'Duplicate',
  copySuffix: ' (copy)',
  duplicated: (title: string) => `Made "${title}"`,
  confirmDelete: (title: string) => `Delete "${title}"?`,
  pairsGoToo: (count: number) =>
    `This also deletes ${counted(count, 'forbidden pair')} that no other table has.`,
  deleteIsFinal: "This can't be undone.",
};
