import type { Handover, TurnChanges } from '../domain/changes';
import type { RotationTable } from '../domain/table';
import type { Strings } from '../i18n/strings';
import type { TableNames } from '../i18n/table-names';
import { chatMessage, nameOrGap, turnHeading } from './text-parts';

/** `table` is the re-planned one. */
export type Replanned = Readonly<{
  table: RotationTable;
  fromTurn: number;
  changes: readonly TurnChanges[];
  approved: boolean;
}>;

export function changesText(
  { table, fromTurn, changes, approved }: Replanned,
  names: TableNames,
  t: Strings,
): string {
  const words = t.day.replan;
  const heading = approved ? words.changedFrom(fromTurn) : words.proposedFrom(fromTurn);
  const turns = changes.map(({ turn, handovers }) => [
    turnHeading(table, turn, t),
    ...handovers.map((handover) =>
      t.common.labelled(t.common.roles[handover.role], handoverText(handover, names, t)),
    ),
  ]);
  return chatMessage(table, [[heading], ...turns, [words.restUnchanged]], t);
}

/** "Aoi → Ben". */
export function handoverText({ from, to }: Handover, names: TableNames, t: Strings): string {
  return [from, to].map((id) => nameOrGap(id, names, t)).join(' → ');
}
