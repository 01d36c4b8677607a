import { slotAt } from './edits';
import type { RuleName } from './rules';
import type { RotationTable } from './table';
import { violationsOf, type Violation } from './violations';

/** One member breaks one rule in these turns. Too little rest, for example, shows in two turns. */
export type Breach = { memberId: string; rule: RuleName; turns: number[] };

export type LostPin = Readonly<{ memberId: string; turn: number }>;

/** The rules that `after` breaks and `before` didn't. An earlier override isn't asked about again. */
export function addedBreaches(before: RotationTable, after: RotationTable): Breach[] {
  const accepted = new Set(violationsOf(before).map((violation) => identify(before, violation)));
  const breaches: Breach[] = [];
  for (const violation of violationsOf(after)) {
    if (accepted.has(identify(after, violation))) continue;
    const { memberId, rule, turn } = violation;
    const same = breaches.find((breach) => breach.memberId === memberId && breach.rule === rule);
    if (same) same.turns.push(turn);
    else breaches.push({ memberId, rule, turns: [turn] });
  }
  return breaches;
}

/** The pinned members whom the edit takes out of their slots. */
export function lostPins(before: RotationTable, after: RotationTable): LostPin[] {
  return before.turns.flatMap(({ index, slots }) =>
    slots.flatMap(({ memberId, pinned }, position) => {
      if (!pinned || memberId === null) return [];
      // A slot that is added before it moves a pin along, and a plain unpinning moves nobody.
      const stays = after.turns[index]?.slots.some(
        (slot, newPosition) =>
          slot.memberId === memberId && (slot.pinned || newPosition === position),
      );
      return stays ? [] : [{ memberId, turn: index }];
    }),
  );
}

/** Changing places within a turn makes no new violation, except of the one rule about roles. */
function identify(table: RotationTable, violation: Violation): string {
  const { turn, memberId, rule } = violation;
  const role = rule === 'lacksSkill' ? slotAt(table, violation)?.role : '';
  return [turn, rule, role, memberId].join(' ');
}
