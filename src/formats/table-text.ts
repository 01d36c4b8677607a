import { placementsOf, roleGroups, timeAndPlace } from '../domain/line-up';
import type { RotationTable, Turn } from '../domain/table';
import type { Strings } from '../i18n/strings';
import type { TableNames } from '../i18n/table-names';

// A chat bubble is narrow and its font proportional, so lines are short and nothing is in columns.

export function tableText(table: RotationTable, { nameOf }: TableNames, t: Strings): string {
  const turns = table.turns.map((turn) => [
    turnHeading(table, turn, t),
    ...roleGroups(turn).map(({ role, slots }) => {
      const names = slots.map(({ memberId }) =>
        memberId === null ? t.share.gap : nameOf(memberId),
      );
      return t.common.labelled(t.common.roles[role], t.common.list(names));
    }),
  ]);
  return message(table, turns, t);
}

export function memberText(
  table: RotationTable,
  memberId: string,
  { nameOf }: TableNames,
  t: Strings,
): string {
  const turns = placementsOf(table, memberId).map(({ turn, role }) =>
    t.share.turnWithRole(turnHeading(table, turn, t), t.common.roles[role]),
  );
  const lines = turns.length > 0 ? turns : [t.share.noTurns];
  return message(table, [[t.share.turnsOf(nameOf(memberId)), ...lines]], t);
}

export function turnHeading(table: RotationTable, turn: Turn, t: Strings): string {
  return `■ ${t.common.turn(turn.index)} ${timeAndPlace(table, turn)}`.trimEnd();
}

/** Ends with when the table was last changed, since a chat may hold several versions of it. */
export function message(table: RotationTable, paragraphs: string[][], t: Strings): string {
  const heading = table.eventDate ? [table.title, t.common.day(table.eventDate)] : [table.title];
  const ending = [t.common.lastChanged(t.common.moment(table.updatedAt))];
  return [heading, ...paragraphs, ending].map((lines) => lines.join('\n')).join('\n\n');
}
