import { roleGroups } from '../../domain/line-up';
import type { RotationTable, Turn } from '../../domain/table';
import { spokenTurn } from '../../i18n/spoken-turn';
import type { Strings } from '../../i18n/strings';
import type { TableNames } from '../../i18n/table-names';

/** A whole turn in one breath: "Turn 3 of 20, 18:20. Bell: Aoi, Ben. Drum: Chie". */
export function spokenLineUp(
  table: RotationTable,
  turn: Turn,
  { nameOf }: TableNames,
  t: Strings,
): string {
  const roles = roleGroups(turn).map(({ role, slots }) => {
    const names = slots.map(({ memberId }) =>
      memberId === null ? t.common.emptySlot : nameOf(memberId),
    );
    return t.common.labelled(t.common.roles[role], t.common.list(names));
  });
  return [spokenTurn(table, turn, t), ...roles].join('. ');
}
