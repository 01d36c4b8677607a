import { timeAndPlace } from '../domain/line-up';
import type { RotationTable, Turn } from '../domain/table';
import type { Strings } from './strings';

/** "Turn 3 of 20, 18:20 Shrine gate". */
export function spokenTurn(table: RotationTable, turn: Turn, t: Strings): string {
  const position = t.table.pager.spokenPosition(turn.index, table.turns.length);
  return t.common.list([position, timeAndPlace(table, turn)].filter(Boolean));
}
