import { slotAt } from './edits';
import { toPlayers, type Player } from './players';
import type { Role } from './roles';
import { brokenRules, isInTurn, type RestRules, type RuleName } from './rules';
import type { RotationTable, Slot, SlotAddress } from './table';

type Objection = Readonly<{ memberId: string; rule: RuleName }>;

/** A slot of another turn, and the rules that either member would break by changing places. */
export type SwapPartner = Slot & Readonly<{ at: SlotAddress; objections: readonly Objection[] }>;

/** A slot's turn and role, with its occupant's row unless it is empty. */
type Seat = Readonly<{ turn: number; role: Role; player: Player | undefined }>;

/** Every slot that the one at `from` can be swapped with, in turn order, harmless swaps first. */
export function swapPartnersFor(table: RotationTable, from: SlotAddress): SwapPartner[] {
  const ownSlot = slotAt(table, from);
  if (!ownSlot) return [];
  const players = toPlayers(table.memberSnapshot, table.rules, table.turns);
  const toSeat = (turn: number, { role, memberId }: Slot): Seat => ({
    turn,
    role,
    player: memberId === null ? undefined : players.get(memberId),
  });
  const own = toSeat(from.turn, ownSlot);
  const partners = table.turns.flatMap(({ index: turn, slots }) =>
    slots.flatMap((slot, position) => {
      const other = toSeat(turn, slot);
      if (!canSwap(own, other)) return [];
      const objections = objectionsToSwap(own, other, table.rules);
      return { ...slot, at: { turn, slot: position }, objections };
    }),
  );
  return [
    ...partners.filter(({ objections }) => objections.length === 0),
    ...partners.filter(({ objections }) => objections.length > 0),
  ];
}

function canSwap(a: Seat, b: Seat): boolean {
  if (a.player && isInTurn(a.player, b.turn)) return false;
  if (b.player && isInTurn(b.player, a.turn)) return false;
  return a.player !== b.player;
}

/** Tries the swap on the rows and takes it back, which costs far less than a table per partner. */
function objectionsToSwap(a: Seat, b: Seat, rest: RestRules): Objection[] {
  move(a.player, a, b);
  move(b.player, b, a);
  const objections = [...objectionsAt(a.player, b, rest), ...objectionsAt(b.player, a, rest)];
  move(a.player, b, a);
  move(b.player, a, b);
  return objections;
}

function move(player: Player | undefined, from: Seat, to: Seat): void {
  if (!player) return;
  player.roleIn[from.turn] = null;
  player.roleIn[to.turn] = to.role;
}

function objectionsAt(player: Player | undefined, seat: Seat, rest: RestRules): Objection[] {
  if (!player) return [];
  const broken = brokenRules(player, seat.turn, seat.role, rest);
  return broken.map((rule) => ({ memberId: player.id, rule }));
}
