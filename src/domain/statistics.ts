import { fairShare, talliesElsewhere, turnsPresent } from './fair-share';
import { toPlayers, type Player } from './players';
import { perRole, ROLES, type Role } from './roles';
import { sumOf } from './sum';
import type { BalancedTable, RotationTable } from './table';

/** Shares are fractions, so a deviation of exactly 1 can come out a hair over. */
const ROUNDING_ERROR = 1e-9;

export type MemberStatistics = Readonly<{
  player: Player;
  byRole: Readonly<Record<Role, number>>;
  /** Turns played in this table. */
  played: number;
  /** Turns of this table for which the member is there but doesn't play. */
  rests: number;
  away: number;
  playedElsewhere: number;
  /** Turns played here and in the other tables counted. */
  total: number;
  /** The total, less the member's fair share. */
  deviation: number;
}>;

export type Statistics = Readonly<{
  members: readonly MemberStatistics[];
  mean: number;
  most: number;
  /** The highest total, less the lowest. */
  spread: number;
}>;

/** Totals and fair shares are taken over `table` and `others` together. */
export function statisticsOf(
  table: RotationTable,
  others: readonly BalancedTable[] = [],
): Statistics {
  const elsewhere = talliesElsewhere(others);
  const players = [...toPlayers(table.memberSnapshot, table.rules, table.turns).values()];
  const counted = players.map((player) => {
    const here = countTurns(player);
    const { played = 0, present = 0 } = elsewhere.get(player.id) ?? {};
    return {
      counts: { player, ...here, playedElsewhere: played, total: here.played + played },
      present: turnsPresent(player) + present,
    };
  });

  const filled = sumOf(counted, ({ counts }) => counts.total);
  const everyonePresent = sumOf(counted, ({ present }) => present);
  const members = counted.map(({ counts, present }) => ({
    ...counts,
    deviation: counts.total - fairShare(filled, present, everyonePresent),
  }));

  const totals = members.map(({ total }) => total);
  const most = Math.max(0, ...totals);
  const mean = members.length === 0 ? 0 : filled / members.length;
  return { members, mean, most, spread: most - Math.min(most, ...totals) };
}

/** More than one turn above or below their fair share. */
export function standsOut({ deviation }: MemberStatistics): boolean {
  return Math.abs(deviation) > 1 + ROUNDING_ERROR;
}

function countTurns({ roleIn, awayIn }: Player) {
  const byRole = perRole(() => 0);
  let away = 0;
  roleIn.forEach((role, turn) => {
    if (role) byRole[role]++;
    else if (awayIn[turn]) away++;
  });
  const played = sumOf(ROLES, (role) => byRole[role]);
  return { byRole, played, away, rests: roleIn.length - played - away };
}
