/** The turns `from` to `to`, both included. */
export type TurnRange = Readonly<{ from: number; to: number }>;

/** Joins neighbouring turns: 1, 3, 4, 5 gives 1 to 1 and 3 to 5. `turns` is in ascending order. */
export function toRanges(turns: readonly number[]): TurnRange[] {
  const ranges: { from: number; to: number }[] = [];
  for (const turn of turns) {
    const last = ranges[ranges.length - 1];
    if (last?.to === turn - 1) last.to = turn;
    else ranges.push({ from: turn, to: turn });
  }
  return ranges;
}

export function turnsIn({ from, to }: TurnRange): number[] {
  return Array.from({ length: to - from + 1 }, (_, offset) => from + offset);
}

export function includesTurn({ from, to }: TurnRange, turn: number): boolean {
  return from <= turn && turn <= to;
}
