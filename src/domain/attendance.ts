import { possiblePlayers } from './drafts';
import { refreshBalance } from './fair-share';
import type { GroupData } from './group-data';
import { awayIds, peopleOf } from './line-up';
import { toPerson, type Member, type Person } from './member';
import { sortPeople } from './names';
import type { Absence, RotationTable } from './table';
import { includesTurn } from './turn-ranges';

/** Some people left or arrived. `fromTurn` is the first turn without them, or with them. */
export type Attendance = Readonly<{
  kind: 'left' | 'arrived';
  memberIds: readonly string[];
  fromTurn: number;
}>;

/** True for someone who is away in `turn` and isn't expected back. */
export function hasLeft({ rules }: RotationTable, memberId: string, turn: number): boolean {
  const { absences = [], turnCount } = rules;
  return absences.some((absence) => covers(absence, memberId, turn) && absence.to >= turnCount - 1);
}

export function turnsAway({ rules, turns }: RotationTable, memberId: string): number[] {
  return turns
    .map(({ index }) => index)
    .filter((turn) => rules.absences?.some((absence) => covers(absence, memberId, turn)));
}

/** Leavers who play in the `current` turn, when the re-plan starts right after it. */
export function leaversStillOn(
  { turns }: RotationTable,
  { kind, memberIds, fromTurn }: Attendance,
  current: number,
): string[] {
  if (kind !== 'left' || fromTurn !== current + 1) return [];
  return memberIds.filter((id) => turns[current]?.slots.some(({ memberId }) => memberId === id));
}

/** Those who are marked away in `turn`, and then the members who aren't in the table. */
export function whoCanArrive(
  table: RotationTable,
  members: readonly Member[],
  turn: number,
): Person[] {
  const away = awayIds(table.rules, turn);
  const deleted = new Set(deletedIds(table, members));
  const takingPart = new Set(table.rules.memberIds);
  return [
    ...peopleOf(table).filter(({ id }) => away.has(id) && !deleted.has(id)),
    ...sortPeople(possiblePlayers(table, members).filter(({ id }) => !takingPart.has(id))),
  ];
}

/**
 * What the assigner mends: `table` with its absences and people brought up to date, and its turns
 * as they were. Unlike Regenerate, it keeps the snapshot, which the turns already played rely on.
 */
export function toReplanDraft(
  table: RotationTable,
  { kind, memberIds, fromTurn }: Attendance,
  { members, tables }: GroupData,
): { draft: RotationTable; newcomerIds: string[] } {
  const leaverIds = [...(kind === 'left' ? memberIds : []), ...deletedIds(table, members)];
  const newcomers =
    kind === 'arrived'
      ? whoCanArrive(table, members, fromTurn).filter(({ id }) => memberIds.includes(id))
      : [];

  let draft = table;
  for (const id of leaverIds) draft = markLeft(draft, id, fromTurn);
  for (const person of newcomers) draft = markArrived(draft, person, fromTurn);

  const balanceWith = draft.rules.balanceWith && refreshBalance(draft.rules.balanceWith, tables);
  return {
    draft: { ...draft, rules: { ...draft.rules, balanceWith } },
    newcomerIds: newcomers.map(({ id }) => id),
  };
}

/** The table's people who are no longer in the member list. */
export function deletedIds(table: RotationTable, members: readonly Member[]): string[] {
  const listed = new Set(possiblePlayers(table, members).map(({ id }) => id));
  return table.rules.memberIds.filter((id) => !listed.has(id));
}

/** A later absence isn't merged into the new one, so that it still holds if they come back. */
function markLeft(table: RotationTable, memberId: string, turn: number): RotationTable {
  if (hasLeft(table, memberId, turn)) return table;
  const { absences = [], turnCount } = table.rules;
  return withAbsences(table, [...absences, { memberId, from: turn, to: turnCount - 1 }]);
}

/** Ends the absences that are under way. A later one, such as going home at eight, stays. */
function markArrived(table: RotationTable, person: Person, turn: number): RotationTable {
  const joined = table.rules.memberIds.includes(person.id) ? table : addAsAway(table, person);
  const absences = (joined.rules.absences ?? []).flatMap((absence) => {
    if (!covers(absence, person.id, turn)) return absence;
    return absence.from < turn ? { ...absence, to: turn - 1 } : [];
  });
  return withAbsences(joined, absences);
}

function addAsAway(table: RotationTable, person: Person): RotationTable {
  const added = {
    ...table,
    memberSnapshot: [...table.memberSnapshot, toPerson(person)],
    rules: { ...table.rules, memberIds: [...table.rules.memberIds, person.id] },
  };
  return markLeft(added, person.id, 0);
}

function covers(absence: Absence, memberId: string, turn: number): boolean {
  return absence.memberId === memberId && includesTurn(absence, turn);
}

function withAbsences(table: RotationTable, absences: readonly Absence[]): RotationTable {
  return { ...table, rules: { ...table.rules, absences } };
}
