import { toPlayers, type Player } from './players';
import type { BalancedTable, RotationTable, Tally } from './table';

/** How much each of the table's people played, and how long they were there. */
export function talliesOf(table: RotationTable): Tally[] {
  const players = toPlayers(table.memberSnapshot, table.rules, table.turns);
  return [...players.values()].map((player) => ({
    memberId: player.id,
    played: player.roleIn.filter((role) => role !== null).length,
    present: turnsPresent(player),
  }));
}

/** Only absences count here: a turn played while away, by override, earns no further share. */
export function turnsPresent({ awayIn }: Player): number {
  return awayIn.length - awayIn.filter(Boolean).length;
}

export function toBalancedTable(table: RotationTable): BalancedTable {
  return { tableId: table.id, title: table.title, tallies: talliesOf(table) };
}

/** Counts each balanced table afresh if it is among `tables`, and keeps the copy if it isn't. */
export function refreshBalance(
  balanceWith: readonly BalancedTable[],
  tables: readonly RotationTable[],
): BalancedTable[] {
  return balanceWith.map((balanced) => {
    const table = tables.find(({ id }) => id === balanced.tableId);
    return table ? toBalancedTable(table) : balanced;
  });
}

/** Each member's tallies added up over the balanced tables, by member id. */
export function talliesElsewhere(balanceWith: readonly BalancedTable[] = []): Map<string, Tally> {
  const totals = new Map<string, Tally>();
  for (const { memberId, played, present } of balanceWith.flatMap((table) => table.tallies)) {
    const before = totals.get(memberId) ?? { played: 0, present: 0 };
    totals.set(memberId, {
      memberId,
      played: before.played + played,
      present: before.present + present,
    });
  }
  return totals;
}

/**
 * The filled slots, divided in proportion to turns present. When nobody is away, this is the mean.
 * `present` is one member's turns present, and `everyonePresent` the sum over all members.
 */
export function fairShare(filledSlots: number, present: number, everyonePresent: number): number {
  return everyonePresent === 0 ? 0 : (filledSlots * present) / everyonePresent;
}
