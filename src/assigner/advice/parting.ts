import type { Player } from '../../domain/players';
import { fillSeat, giveSeat, seatOf, type Seating } from './seating';

/** The two of a forbidden pair, seated in the same turn. */
export type Clash = { turn: number; two: readonly [Player, Player] };

/**
 * Rearranges a full seating until no forbidden pair shares a turn. Where one does, one of the two
 * must sit that turn out, so trying both ways misses nothing. Adds each clash that it meets to `met`.
 */
export function partAll(seating: Seating, met: Clash[]): boolean {
  if (seating.effort.left <= 0) return false;
  const clash = findClash(seating);
  if (!clash) return true;
  met.push(clash);
  // Not `some`: Hermes allows only about a hundred nested calls through a built-in function.
  for (const player of clash.two) {
    player.awayIn[clash.turn] = true;
    const parted = handOver(seating, player, clash.turn) && partAll(seating, met);
    player.awayIn[clash.turn] = false;
    if (parted) return true;
  }
  return false;
}

function findClash(seating: Seating): Clash | null {
  for (const { turn, player } of seating.seats) {
    seating.effort.left--;
    const other = player?.keptApartFrom.find((partner) => seatOf(seating, partner, turn));
    if (player && other) return { turn, two: [player, other] };
  }
  return null;
}

/** Hands the player's seat in `turn` to someone else. If nobody can take it, they keep it. */
function handOver(seating: Seating, player: Player, turn: number): boolean {
  const seat = seatOf(seating, player, turn);
  if (!seat) return true;
  giveSeat(seating, seat, null);
  if (fillSeat(seating, seat)) return true;
  giveSeat(seating, seat, player);
  return false;
}
