import { clearSlot, slotAt } from './edits';
import { peopleOf } from './line-up';
import type { Person } from './member';
import { toPlayers } from './players';
import { brokenRules, isInTurn, type RuleName } from './rules';
import { statisticsOf } from './statistics';
import type { RotationTable, SlotAddress } from './table';

/** Someone who could be put in a slot, with all that speaks for and against it. */
export type Candidate = Person &
  Readonly<{
    /** The turns that they play now. */
    turns: readonly number[];
    /** Picking them makes them change places with the slot's occupant. */
    inTurn: boolean;
    broken: readonly RuleName[];
    /** They are still in the table, but no longer in the member list. */
    deleted: boolean;
  }>;

export function isEligible(candidate: Candidate): boolean {
  return weightAgainst(candidate) === 0;
}

/**
 * Everyone but the slot's occupant. The eligible come first, then those with the least against
 * them, and among equals whoever is furthest below a fair share.
 */
export function candidatesForSlot(
  table: RotationTable,
  at: SlotAddress,
  deletedIds: readonly string[] = [],
): Candidate[] {
  const slot = slotAt(table, at);
  if (!slot) return [];
  // The occupant makes way, so they keep nobody out of the turn.
  const players = toPlayers(table.memberSnapshot, table.rules, clearSlot(table, at).turns);
  const deleted = new Set(deletedIds);
  const candidates = peopleOf(table).flatMap((person) => {
    const player = players.get(person.id);
    if (!player || person.id === slot.memberId) return [];
    return {
      ...person,
      turns: player.roleIn.flatMap((role, turn) => (role ? turn : [])),
      inTurn: isInTurn(player, at.turn),
      broken: brokenRules(player, at.turn, slot.role, table.rules),
      deleted: deleted.has(person.id),
    };
  });
  const { members } = statisticsOf(table, table.rules.balanceWith);
  const surplus = new Map(members.map(({ player, deviation }) => [player.id, deviation]));
  return candidates.sort(
    (a, b) =>
      weightAgainst(a) - weightAgainst(b) || (surplus.get(a.id) ?? 0) - (surplus.get(b.id) ?? 0),
  );
}

/** Changing places counts for less than any broken rule. */
function weightAgainst({ inTurn, broken, deleted }: Candidate): number {
  return broken.length + (deleted ? 1 : 0) + (inTurn ? 0.5 : 0);
}
