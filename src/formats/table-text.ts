import { placementsOf, roleGroups } from '../domain/line-up';
import type { RotationTable } from '../domain/table';
import type { Strings } from '../i18n/strings';
import type { TableNames } from '../i18n/table-names';
import { chatMessage, nameOrGap, turnHeading } from './text-parts';

// A chat bubble is narrow and its font proportional, so lines are short and nothing is in columns.

export function tableText(table: RotationTable, names: TableNames, t: Strings): string {
  const turns = table.turns.map((turn) => [
    turnHeading(table, turn, t),
    ...roleGroups(turn).map(({ role, slots }) => {
      const players = slots.map(({ memberId }) => nameOrGap(memberId, names, t));
      return t.common.labelled(t.common.roles[role], t.common.list(players));
    }),
  ]);
  return chatMessage(table, turns, t);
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
  return chatMessage(table, [[t.share.turnsOf(nameOf(memberId)), ...lines]], t);
}
