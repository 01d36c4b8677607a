import { toPlayers } from './players';
import { remembered } from './remember';
import { brokenRules, type RuleName } from './rules';
import type { RotationTable, SlotAddress } from './table';

export type Violation = SlotAddress & Readonly<{ memberId: string; rule: RuleName }>;

/** Every rule that an occupant of the table breaks. Always worked out from the slots. */
export const violationsOf = remembered((table: RotationTable): readonly Violation[] => {
  const players = toPlayers(table.memberSnapshot, table.rules, table.turns);
  const violations: Violation[] = [];
  for (const { index: turn, slots } of table.turns) {
    slots.forEach(({ role, memberId }, slot) => {
      const player = memberId === null ? undefined : players.get(memberId);
      if (!player) return;
      for (const rule of brokenRules(player, turn, role, table.rules)) {
        violations.push({ turn, slot, memberId: player.id, rule });
      }
    });
  }
  return violations;
});

export function violationsInTurn(table: RotationTable, turn: number): Violation[] {
  return violationsOf(table).filter((violation) => violation.turn === turn);
}
