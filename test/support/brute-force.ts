import { fairShare, talliesElsewhere } from '../../src/domain/fair-share';
import { toPlayers, type Player } from '../../src/domain/players';
import { ROLES } from '../../src/domain/roles';
import { mayPlay } from '../../src/domain/rules';
import { sumOf } from '../../src/domain/sum';
import type { RotationTable } from '../../src/domain/table';

export type Figures = { silent: number; empty: number; changes: number; unevenness: number };

const rowsOf = ({ memberSnapshot, rules, turns }: RotationTable) => [
  ...toPlayers(memberSnapshot, rules, turns).values(),
];

function unevennessOf(rows: Player[], { rules }: RotationTable): number {
  const elsewhere = talliesElsewhere(rules.balanceWith);
  const tallies = rows.map(({ id, roleIn, awayIn }) => ({
    played: roleIn.filter(Boolean).length + (elsewhere.get(id)?.played ?? 0),
    present: awayIn.filter((away) => !away).length + (elsewhere.get(id)?.present ?? 0),
  }));
  const filled = sumOf(tallies, ({ played }) => played);
  const everyone = sumOf(tallies, ({ present }) => present);
  const exact = sumOf(
    tallies,
    ({ played, present }) => (played - fairShare(filled, present, everyone)) ** 2,
  );
  return Number(exact.toFixed(6));
}

function countFigures(rows: Player[], table: RotationTable, oldRows?: Player[]): Figures {
  const figures = { silent: 0, empty: 0, changes: 0, unevenness: unevennessOf(rows, table) };
  for (const { index, slots } of table.turns) {
    for (const role of ROLES) {
      const size = slots.filter((slot) => slot.role === role).length;
      const isOn = (row: Player) => row.roleIn[index] === role;
      const players = rows.filter(isOn).length;
      if (size > 0 && players === 0) figures.silent++;
      figures.empty += size - players;
      if (oldRows)
        figures.changes += rows.filter((row, i) => isOn(row) && !isOn(oldRows[i])).length;
    }
  }
  return figures;
}

/** Counted from the slots, with none of the assigner's code. Changes are counted against `old`. */
export function figuresOf(table: RotationTable, old?: RotationTable): Figures {
  return countFigures(rowsOf(table), table, old && rowsOf(old));
}

/** Negative when `a` is the better table. */
export function compareFigures(a: Figures, b: Figures): number {
  return (
    a.silent - b.silent || a.empty - b.empty || a.changes - b.changes || a.unevenness - b.unevenness
  );
}

/** Tries every way to fill the empty slots from `fromTurn` on, and gives the best one's figures. */
export function bestFigures(table: RotationTable, fromTurn = 0, old?: RotationTable): Figures {
  const rows = rowsOf(table);
  const oldRows = old && rowsOf(old);
  const gaps = table.turns
    .slice(fromTurn)
    .flatMap(({ index, slots }) =>
      slots.filter((slot) => slot.memberId === null).map(({ role }) => ({ turn: index, role })),
    );
  let best = countFigures(rows, table, oldRows);

  function fill(next: number, leftEmpty: number) {
    if (best.silent === 0 && leftEmpty > best.empty) return;
    if (next === gaps.length) {
      const figures = countFigures(rows, table, oldRows);
      if (compareFigures(figures, best) < 0) best = figures;
      return;
    }
    const { turn, role } = gaps[next];
    for (const row of rows.filter((player) => mayPlay(player, turn, role, table.rules))) {
      row.roleIn[turn] = role;
      fill(next + 1, leftEmpty);
      row.roleIn[turn] = null;
    }
    fill(next + 1, leftEmpty + 1);
  }

  fill(0, 0);
  return best;
}
