import { toPlayers } from './players';
import type { Role } from './roles';
import { brokenRules, type RuleName } from './rules';
import type { RotationTable } from './table';
import { toRanges, type TurnRange } from './turn-ranges';

export type Mark = Readonly<{ turn: number; role: Role; broken: readonly RuleName[] }>;

/** One member's line of the whole-table view. */
export type MemberLine = Readonly<{ marks: readonly Mark[]; away: readonly TurnRange[] }>;

/** Gives a member's line when asked, so that lines out of view cost nothing. */
export function memberLines(table: RotationTable): (memberId: string) => MemberLine {
  const players = toPlayers(table.memberSnapshot, table.rules, table.turns);
  return (memberId) => {
    const player = players.get(memberId);
    if (!player) return { marks: [], away: [] };
    return {
      marks: player.roleIn.flatMap((role, turn) =>
        role ? { turn, role, broken: brokenRules(player, turn, role, table.rules) } : [],
      ),
      away: toRanges(player.awayIn.flatMap((away, turn) => (away ? turn : []))),
    };
  };
}
