import { localDate, timeOfDayOf, type CalendarDay } from '../../domain/calendar';
import type { Grade } from '../../domain/grades';
import type { Role } from '../../domain/roles';
import type { RuleName } from '../../domain/rules';
import { toRanges } from '../../domain/turn-ranges';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const dateText = (date: Date) =>
  `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;

/** "1 turn", "2 turns". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "turn 2", "turns 2, 4–6". Takes indexes, which count from 0. */
export function turnList(turns: readonly number[]): string {
  const ranges = toRanges(turns).map(({ from, to }) =>
    from === to ? `${from + 1}` : `${from + 1}–${to + 1}`,
  );
  return `${turns.length === 1 ? 'turn' : 'turns'} ${ranges.join(', ')}`;
}

export const common = {
  appName: 'Hayashi Rota',
  tabs: { tables: 'Tables', members: 'Members', settings: 'Settings' },

  roles: { bell: 'Bell', drum: 'Drum', largeDrum: 'Large drum' } satisfies Record<Role, string>,
  grades: {
    Preschool: 'Preschool',
    E1: 'E1',
    E2: 'E2',
    E3: 'E3',
    E4: 'E4',
    E5: 'E5',
    E6: 'E6',
    J1: 'J1',
    J2: 'J2',
    J3: 'J3',
    H1: 'H1',
    H2: 'H2',
    H3: 'H3',
    Adult: 'Adult',
  } satisfies Record<Grade, string>,
  rules: {
    lacksSkill: "Doesn't play this role",
    isAway: 'Away',
    needsRest: 'Not enough rest',
    playsTooLong: 'Too many turns in a row',
    isKeptApart: 'Forbidden pair',
  } satisfies Record<RuleName, string>,

  /** Takes a turn's index, which counts from 0. */
  turn: (index: number) => `Turn ${index + 1}`,
  turnCount: (count: number) => counted(count, 'turn'),
  memberCount: (count: number) => counted(count, 'member'),
  tableCount: (count: number) => counted(count, 'table'),
  emptySlotCount: (count: number) => counted(count, 'empty slot'),
  violationCount: (count: number) => counted(count, 'broken rule'),
  emptySlot: 'Empty',
  resting: 'Resting',
  away: 'Away',
  imported: 'Imported',
  removed: (name: string) => `(removed) ${name}`,
  list: (items: readonly string[]) => items.join(', '),
  day: (day: CalendarDay) => `${WEEKDAYS[localDate(day).getDay()]} ${dateText(localDate(day))}`,
  /** Takes an ISO timestamp, and shows it on the phone's clock. */
  moment: (iso: string) => `${dateText(new Date(iso))}, ${timeOfDayOf(new Date(iso))}`,

  ok: 'OK',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  delete: 'Delete',
  retry: 'Retry',
  more: 'More',
  undo: 'Undo',
  redo: 'Redo',
  notSet: 'Not set',
  labelled: (label: string, value: string) => `${label}: ${value}`,
  lastChanged: (moment: string) => `Last changed ${moment}`,
  tooLong: (max: number) => `Use ${max} characters or fewer`,
  clear: (label: string) => `Clear: ${label}`,
  increase: (label: string) => `Increase: ${label}`,
  decrease: (label: string) => `Decrease: ${label}`,

  allGrades: 'All grades',
  allShown: (count: number) => `Everyone shown (${count})`,
  search: 'Search',
  searchByName: 'Search by name',
  noMatches: 'No matches',
  clearFilters: 'Clear filters',

  unsaved: {
    title: 'Discard your changes?',
    message: "They haven't been saved.",
    discard: 'Discard',
    stay: 'Keep editing',
  },
  overwrite: {
    title: 'Overwrite what was imported?',
    message: "A file changed this while the form was open. The form doesn't show those changes.",
    action: 'Overwrite',
  },
  sharingUnavailable: 'Sharing is not available on this device',
  tableLimit: (limit: number) => `This phone holds up to ${limit} tables. Delete one first.`,
  tableGone: 'This table is no longer on this phone',
  backToTables: 'Back to tables',
};
