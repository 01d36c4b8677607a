import type { Player } from '../../domain/players';

/** One slot of a window of turns, with everyone who has the skill for it. */
export type Seat = { turn: number; candidates: readonly Player[]; player: Player | null };

/**
 * The slots of one stint and its pause. Within those few turns the rest rules come down to a
 * number of turns each, so filling them is a matching problem.
 */
export type Seating = {
  seats: readonly Seat[];
  turnsEach: number;
  held: Map<Player, readonly Seat[]>;
  /** Counts down for each candidate who is looked at. */
  effort: { left: number };
};

/** `player` takes `seat`. That frees the seat's holder to make the move `before`. */
type Move = { player: Player; seat: Seat; before: Move | null };

const NO_SEATS: readonly Seat[] = [];

export function seatOf({ held }: Seating, player: Player, turn: number): Seat | undefined {
  return held.get(player)?.find((seat) => seat.turn === turn);
}

export function giveSeat({ held }: Seating, seat: Seat, player: Player | null): void {
  const others = (holder: Player) => (held.get(holder) ?? []).filter((other) => other !== seat);
  if (seat.player) held.set(seat.player, others(seat.player));
  if (player) held.set(player, [...others(player), seat]);
  seat.player = player;
}

/** To play in `turn`, the player must hand one of these seats to someone else. */
function seatsInTheWay(seating: Seating, player: Player, turn: number): readonly Seat[] {
  const sameTurn = seatOf(seating, player, turn);
  if (sameTurn) return [sameTurn];
  const held = seating.held.get(player) ?? NO_SEATS;
  return held.length < seating.turnsEach ? NO_SEATS : held;
}

/**
 * Fills an empty seat by the shortest chain of hand-overs, paying no heed to forbidden pairs.
 * When there is no chain, nothing changes, and no seating fills every seat.
 */
export function fillSeat(seating: Seating, empty: Seat): boolean {
  const toFill = new Map<Seat, Move | null>([[empty, null]]);
  for (const [seat, before] of toFill) {
    for (const player of seat.candidates) {
      seating.effort.left--;
      if (player.awayIn[seat.turn]) continue;
      const move = { player, seat, before };
      const inTheWay = seatsInTheWay(seating, player, seat.turn);
      if (inTheWay.length === 0) {
        makeMoves(seating, move);
        return true;
      }
      for (const other of inTheWay) if (!toFill.has(other)) toFill.set(other, move);
    }
  }
  return false;
}

function makeMoves(seating: Seating, { player, seat, before }: Move): void {
  giveSeat(seating, seat, player);
  if (before) makeMoves(seating, before);
}
